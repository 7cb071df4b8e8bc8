import { clockTicked } from "@/state/actions";
import { createRandom } from "@/utils/createRandom";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/utils/time";

import { createRingModel } from "./createRingModel";
import { createSuspendedDevice } from "./createSuspendedDevice";
import { IDLE_OPERATIONS, RINGING_OPERATIONS, editAlarm } from "./operations";

const ALARM_IDS = ["a", "b", "c", "d"];
// The scheduler delays an entry that is under 2 s ahead, so operations keep a larger distance.
const TIME_STEP_MS = 5000;

const createPicker = (seed) => {
    const getRandom = createRandom(seed);
    const pickInteger = (minimum, maximum) =>
        minimum + Math.floor(getRandom() * (maximum - minimum + 1));

    return {
        pickInteger,
        pickItem: (items) => items[pickInteger(0, items.length - 1)],
        pickDelay: (maxDelayMs) =>
            pickInteger(1, maxDelayMs / TIME_STEP_MS) * TIME_STEP_MS
    };
};

const getRingingAlarmIds = async (device) => {
    await device.dispatch(clockTicked());
    const { ringEvents } = device.store.getState().schedule;
    return ringEvents
        .filter(({ state }) => state === "ringing")
        .map(({ alarmId }) => alarmId)
        .sort();
};

/** Returns a description of how the device differs from the model, or null. */
const findMismatch = async ({ device, model }, startedRingCount) => {
    const expectedIds = model
        .getRingingAlarms()
        .map(({ id }) => id)
        .sort();
    const expected = {
        ringInstants: startedRingCount > 0 ? [Date.now()] : [],
        alarmIds: expectedIds
    };
    const actual = {
        ringInstants: device.ringInstants.splice(0),
        alarmIds: device.store ? await getRingingAlarmIds(device) : expectedIds
    };

    return JSON.stringify(actual) === JSON.stringify(expected)
        ? null
        : { time: new Date().toISOString(), expected, actual };
};

/** Resolves to `{ ringCount, mismatch }`. It stops at the first lost, late or doubled ring. */
export const runSimulation = async ({
    seed,
    platform,
    timeZone,
    dayCount,
    configureDevice
}) => {
    const device = createSuspendedDevice({
        platform,
        timeZone,
        time: "2027-01-01T12:00"
    });
    const model = createRingModel(device.services.clock);
    const random = createPicker(seed);
    const context = { device, model, random, homeZone: timeZone };
    const endAt = Date.now() + dayCount * DAY_MS;
    const operationLog = [];
    let ringCount = 0;

    configureDevice?.(device);
    for (const alarmId of ALARM_IDS) await editAlarm({ ...context, alarmId });

    while (Date.now() < endAt) {
        const isRinging = model.getRingingAlarms().length > 0;
        const operationAt =
            Date.now() + random.pickDelay(isRinging ? 12 * MINUTE_MS : 16 * HOUR_MS);
        await device.suspendUntil(Math.min(operationAt, model.getNextEventAt()));

        model.expirePastDates();
        const startedRingCount = model.applyDueEvents();
        const mismatch = await findMismatch(context, startedRingCount);
        if (mismatch)
            return {
                ringCount,
                mismatch: { ...mismatch, lastOperations: operationLog.slice(-6) }
            };
        ringCount += startedRingCount;

        if (Date.now() === operationAt) {
            const runOperation = random.pickItem(
                isRinging ? RINGING_OPERATIONS : IDLE_OPERATIONS
            );
            const alarmId = random.pickItem(ALARM_IDS);
            await runOperation({ ...context, alarmId });
            operationLog.push(
                `${new Date().toISOString()} ${runOperation.name} ${alarmId} ${device.timeZone}`
            );
        }
    }
    return { ringCount, mismatch: null };
};
