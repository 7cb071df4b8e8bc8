import { getLocalEpochDay, toDate, toInstant } from "./calendar";
import { getPlanShiftMin } from "./planShift";
import { findRingDay } from "./repeatRules";

/** Returns the instant of the occurrence that belongs to `date`. */
export const getFireAt = ({ alarm, adjustPlan, date, timeZone }) =>
    alarm.fixedFireAt ??
    toInstant({
        date,
        timeMinutes: alarm.timeMinutes + getPlanShiftMin(adjustPlan, date),
        timeZone
    });

/**
 * Returns up to `occurrenceCount` `{ date, fireAt }` pairs with `fireAt > now`, ascending.
 * `skipNextDate` is excluded; `enabled` is not consulted.
 */
export const getNextOccurrences = ({
    alarm,
    adjustPlan,
    now,
    timeZone,
    occurrenceCount
}) => {
    if (alarm.fixedFireAt) {
        const occurrence = { date: alarm.repeat.anchorDate, fireAt: alarm.fixedFireAt };
        return occurrence.fireAt > now ? [occurrence] : [];
    }

    const occurrences = [];
    // A plan or a daylight-saving gap can move yesterday's occurrence past midnight.
    let startDay = getLocalEpochDay(now, timeZone) - 1;

    while (occurrences.length < occurrenceCount) {
        const ringDay = findRingDay(alarm.repeat, startDay);
        if (ringDay === null) break;

        const date = toDate(ringDay);
        const fireAt = getFireAt({ alarm, adjustPlan, date, timeZone });
        if (fireAt > now && date !== alarm.skipNextDate)
            occurrences.push({ date, fireAt });
        startDay = ringDay + 1;
    }
    return occurrences;
};
