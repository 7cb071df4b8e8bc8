import { ISO_WEEKDAYS } from "@/utils/formatDate";

import { findAdjustPlan } from "../planShift";
import { createNextRingEvent } from "../ring/pendingRingEvent";
import { getDismissedIds, isFinished } from "../ring/ringEvent";
import { hasSameTiming } from "./repeatEdits";

// A `schedule` is { alarms, adjustPlans, ringEvents }, and a `clock` is { now, timeZone }.
// An edit returns the collections that it changes.

const DAILY_REPEAT = { type: "weekdays", weekdays: ISO_WEEKDAYS };

export const findAlarm = ({ alarms }, alarmId) =>
    alarms.find(({ id }) => id === alarmId) ?? null;

export const findPendingEvent = ({ ringEvents }, alarmId) =>
    ringEvents.find((event) => event.alarmId === alarmId && !isFinished(event)) ?? null;

export const updateAlarm = ({ alarms }, alarmId, fields) => ({
    alarms: alarms.map((alarm) =>
        alarm.id === alarmId ? { ...alarm, ...fields } : alarm
    )
});

/** Stores `alarm` and its `adjustPlan` (or null) as they are. */
export const upsertAlarm = (schedule, { alarm, adjustPlan }) => {
    const otherPlans = schedule.adjustPlans.filter(({ alarmId }) => alarmId !== alarm.id);

    return {
        alarms: findAlarm(schedule, alarm.id)
            ? updateAlarm(schedule, alarm.id, alarm).alarms
            : [...schedule.alarms, alarm],
        adjustPlans: adjustPlan ? [...otherPlans, adjustPlan] : otherPlans
    };
};

/** Returns the first date on which the alarm's time is still ahead and unanswered, whatever its rule. */
export const getFirstAvailableDate = ({ alarm, adjustPlan, ringEvents }, clock) =>
    createNextRingEvent({
        alarm: { ...alarm, repeat: DAILY_REPEAT, skipNextDate: null },
        adjustPlan,
        dismissedIds: getDismissedIds(ringEvents),
        ...clock
    }).date;

const dropEarlyDismissals = (ringEvents, alarmId, now) =>
    ringEvents.filter(
        (event) =>
            !(event.alarmId === alarmId && isFinished(event) && event.scheduledAt > now)
    );

/**
 * Returns the `{ alarm, adjustPlan, ringEvents }` that saving `draft` stores. A switch-on
 * or a new time or rule resets the alarm: neither a skip nor an early dismissal silences it.
 */
export const resolveDraft = (schedule, draft, clock) => {
    const { adjustPlan } = draft;
    const { id, repeat } = draft.alarm;
    const storedAlarm = findAlarm(schedule, id);
    const isReset = !storedAlarm?.enabled || !hasSameTiming(storedAlarm, draft.alarm);
    const ringEvents = isReset
        ? dropEarlyDismissals(schedule.ringEvents, id, clock.now)
        : schedule.ringEvents;

    const getOnceDate = () => {
        const isRingInProgress =
            !isReset && findPendingEvent(schedule, id).state !== "scheduled";
        return isRingInProgress
            ? storedAlarm.repeat.anchorDate
            : getFirstAvailableDate({ ...draft, ringEvents }, clock);
    };

    const alarm = {
        ...draft.alarm,
        repeat:
            repeat.type === "once" ? { ...repeat, anchorDate: getOnceDate() } : repeat,
        skipNextDate: isReset ? null : storedAlarm.skipNextDate,
        adjustPlanId: adjustPlan?.id ?? null
    };
    return { alarm, adjustPlan, ringEvents };
};

/** `draft` is `{ alarm, adjustPlan }`. */
export const applyAlarmSave = (schedule, draft, clock) => {
    const { ringEvents, ...resolvedDraft } = resolveDraft(schedule, draft, clock);
    return { ...upsertAlarm(schedule, resolvedDraft), ringEvents };
};

export const applyAlarmSwitch = (schedule, { alarmId, enabled }, clock) => {
    const alarm = findAlarm(schedule, alarmId);
    // The alarm can be deleted while the switch waits for the permission status.
    if (!alarm) return {};
    if (!enabled) return updateAlarm(schedule, alarmId, { enabled, skipNextDate: null });

    const adjustPlan = findAdjustPlan(schedule.adjustPlans, alarm);
    return applyAlarmSave(schedule, { alarm: { ...alarm, enabled }, adjustPlan }, clock);
};
