import { getFireAt, getNextOccurrences } from "../occurrences";
import { findAdjustPlan } from "../planShift";
import { findAlarm, findPendingEvent, updateAlarm } from "./alarmEdits";

/** True until the skipped occurrence's time; `skipNextDate` itself lasts to the end of that date. */
export const isSkipPending = ({ alarm, adjustPlan }, { now, timeZone }) =>
    alarm.skipNextDate !== null &&
    getFireAt({ alarm, adjustPlan, date: alarm.skipNextDate, timeZone }) > now;

/** Returns the date that Skip next would skip, or null if that would leave nothing to ring. */
export const findSkippableDate = (schedule, alarmId, clock) => {
    const pendingEvent = findPendingEvent(schedule, alarmId);
    if (!pendingEvent) return null;

    const alarm = findAlarm(schedule, alarmId);
    const adjustPlan = findAdjustPlan(schedule.adjustPlans, alarm);
    if (isSkipPending({ alarm, adjustPlan }, clock)) return null;

    const laterOccurrences = getNextOccurrences({
        alarm,
        adjustPlan,
        now: pendingEvent.scheduledAt,
        timeZone: clock.timeZone,
        occurrenceCount: 2
    });
    const [nextOccurrence, followingOccurrence] =
        pendingEvent.scheduledAt > clock.now
            ? [pendingEvent, ...laterOccurrences]
            : laterOccurrences;
    return followingOccurrence ? nextOccurrence.date : null;
};

export const applySkip = (schedule, alarmId, clock) => {
    const skipNextDate = findSkippableDate(schedule, alarmId, clock);
    return skipNextDate ? updateAlarm(schedule, alarmId, { skipNextDate }) : {};
};

export const cancelSkip = (schedule, alarmId) =>
    updateAlarm(schedule, alarmId, { skipNextDate: null });
