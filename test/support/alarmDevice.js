import { ringAnswered } from "@/state/reducers/scheduleReducer";
import { selectAlarm } from "@/state/selectors/alarmSelectors";
import { selectActiveRings } from "@/state/selectors/ringSelectors";
import { saveAlarm } from "@/state/thunks/alarmThunks";

import { launchDevice } from "./createDevice";
import { createAlarmFixture } from "./fixtures";

/** Launches the store at `time` with one alarm, "alarm-1", and returns functions that edit it. */
export const launchWithAlarm = async (time, alarmFields) => {
    const device = await launchDevice({
        time,
        collections: { alarms: [createAlarmFixture(alarmFields)] }
    });
    const getAlarm = () => selectAlarm(device.store.getState(), "alarm-1");

    return {
        device,
        getAlarm,

        saveChanges: (changes, adjustPlan = null) =>
            device.dispatch(
                saveAlarm({ alarm: { ...getAlarm(), ...changes }, adjustPlan })
            ),

        answerRing: async (actionId, answerTime) => {
            await device.resumeAt(answerTime);
            const [{ ringEvent }] = selectActiveRings(device.store.getState());
            await device.dispatch(
                ringAnswered({ actionId, ringEventIds: [ringEvent.id] })
            );
        }
    };
};
