import { nextRingSkipped } from "@/state/reducers/scheduleReducer";
import { saveAlarm, setAlarmEnabled } from "@/state/thunks/alarmThunks";
import { saveState } from "@/state/thunks/commitChanges";

import { answerRings } from "../support/ringDevice";
import { TIME_ZONES } from "../support/timeZones";
import { createRandomAlarm } from "./createRandomAlarm";

// Each operation is applied to both the device and the model.

export const editAlarm = async ({ device, model, random, alarmId }) => {
    const alarm = createRandomAlarm({
        id: alarmId,
        previousTimeMinutes: model.alarms.get(alarmId)?.timeMinutes,
        timeZone: device.timeZone,
        random
    });

    await device.openApp();
    await device.dispatch(saveAlarm({ alarm, adjustPlan: null }));
    model.saveAlarm(alarm);
};

const toggleAlarm = async ({ device, model, alarmId }) => {
    const alarm = model.alarms.get(alarmId);
    const enabled = alarm.ring === null;

    await device.openApp();
    await device.dispatch(setAlarmEnabled({ alarmId, enabled }));
    if (enabled) model.enableAlarm(alarm);
    else model.disableAlarm(alarm);
};

const skipNextRing = async ({ device, model, alarmId }) => {
    const alarm = model.alarms.get(alarmId);
    const isEndless = alarm.repeat.type !== "once" && alarm.repeat.type !== "dates";
    if (!alarm.ring || !isEndless || alarm.skippedDate || model.hasRung(alarm)) return;

    await device.openApp();
    await device.dispatch(nextRingSkipped(alarmId));
    model.skipNextRing(alarm);
};

const snoozeRings = async ({ device, model }) => {
    await device.openApp();
    await answerRings(device, "snooze");
    model.snoozeRings();
};

const dismissRings = async ({ device, model }) => {
    if (model.getRingingAlarms().length === 0) return;

    await device.openApp();
    await answerRings(device, "dismiss");
    model.dismissRings();
};

const failWrites = ({ device }) => {
    device.services.storage.isWriteFailing = true;
};

/** The user frees space and taps Retry first; an edit that was never written cannot outlive a kill. */
const killProcess = async ({ device }) => {
    device.services.storage.isWriteFailing = false;
    if (device.store?.getState().storage.hasWriteFailed)
        await device.dispatch(saveState());
    device.killProcess();
};

const rebootDevice = async ({ device }) => {
    await killProcess({ device });
    await device.services.notificationGateway.cancelAll();
    await device.openApp();
};

const changeZone = async ({ device, model, random, homeZone }) => {
    await device.openApp();
    device.timeZone =
        device.timeZone === homeZone ? random.pickItem(TIME_ZONES) : homeZone;
    await device.openApp();
    model.applyZoneChange();
};

const revokeAndGrantPermission = async ({ device }) => {
    const { notificationGateway, permissions } = device.services;

    permissions.statuses.notifications = "denied";
    await notificationGateway.cancelAll();
    await device.openApp();
    permissions.statuses.notifications = "granted";
    await device.openApp();
};

export const IDLE_OPERATIONS = [
    editAlarm,
    editAlarm,
    toggleAlarm,
    skipNextRing,
    failWrites,
    killProcess,
    killProcess,
    rebootDevice,
    changeZone,
    revokeAndGrantPermission
];

export const RINGING_OPERATIONS = [
    ...IDLE_OPERATIONS,
    ...Array(6).fill(snoozeRings),
    ...Array(10).fill(dismissRings)
];
