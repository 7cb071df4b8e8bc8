import {
    BatteryState,
    addBatteryStateListener,
    getBatteryStateAsync
} from "expo-battery";

// Android reports NOT_CHARGING for a phone that is plugged in at its charge limit.
const PLUGGED_IN_STATES = [
    BatteryState.CHARGING,
    BatteryState.FULL,
    BatteryState.NOT_CHARGING
];

export const battery = {
    getIsPluggedIn: async () => PLUGGED_IN_STATES.includes(await getBatteryStateAsync()),

    /** Calls `listener(isPluggedIn)`, in the foreground only. Returns a function that removes it. */
    addListener: (listener) => {
        const subscription = addBatteryStateListener(({ batteryState }) =>
            listener(PLUGGED_IN_STATES.includes(batteryState))
        );
        return () => subscription.remove();
    }
};
