import { getPresentedRings } from "@/domain/ring/ringActions";
import { ringAnswered } from "@/state/reducers/scheduleReducer";
import { selectActiveRings } from "@/state/selectors/ringSelectors";

import { launchDevice } from "./createDevice";
import { createAlarmFixture } from "./fixtures";

/** Launches a device with one daily 07:00 alarm per element of `alarmFields`. */
export const launchWithAlarms = ({
    alarmFields = [{}],
    time = "2027-01-11T06:00",
    ...options
} = {}) => {
    const alarms = alarmFields.map((fields, index) =>
        createAlarmFixture({ id: `alarm-${index}`, ...fields })
    );
    return launchDevice({ time, collections: { alarms }, ...options });
};

/** Answers as the ringing screen does. */
export const answerRings = (device, actionId) => {
    const rings = getPresentedRings(selectActiveRings(device.store.getState()));
    return device.dispatch(
        ringAnswered({
            actionId,
            ringEventIds: rings.map(({ ringEvent }) => ringEvent.id)
        })
    );
};

export const relaunchAt = async (device, time) => {
    device.killProcess();
    await device.advanceTo(time);
    await device.launchProcess();
};

export const getNextFireAts = ({ store }) =>
    store.getState().schedule.alarms.map(({ nextFireAt }) => nextFireAt);

export const getRingStates = ({ store }) =>
    store.getState().schedule.ringEvents.map(({ state }) => state);
