import {
    BatteryState,
    addBatteryStateListener,
    getBatteryStateAsync
} from "expo-battery";

import { battery } from "@/services/battery";

jest.mock("expo-battery", () => ({
    BatteryState: jest.requireActual("expo-battery").BatteryState,
    addBatteryStateListener: jest.fn(),
    getBatteryStateAsync: jest.fn()
}));

test.each([
    ["CHARGING", true],
    ["FULL", true],
    ["NOT_CHARGING", true],
    ["UNPLUGGED", false],
    ["UNKNOWN", false]
])("in state %s getIsPluggedIn resolves to %s", async (stateName, expected) => {
    getBatteryStateAsync.mockResolvedValue(BatteryState[stateName]);

    expect(await battery.getIsPluggedIn()).toBe(expected);
});

test("a listener receives isPluggedIn for each state change", () => {
    const listener = jest.fn();
    battery.addListener(listener);
    const [emitEvent] = addBatteryStateListener.mock.lastCall;

    emitEvent({ batteryState: BatteryState.FULL });
    emitEvent({ batteryState: BatteryState.UNPLUGGED });

    expect(listener.mock.calls).toEqual([[true], [false]]);
});

test("addListener returns a function that removes the subscription", () => {
    const subscription = { remove: jest.fn() };
    addBatteryStateListener.mockReturnValue(subscription);
    const removeListener = battery.addListener(jest.fn());

    removeListener();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
});
