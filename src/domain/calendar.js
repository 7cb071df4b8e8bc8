import moment from "moment-timezone";

import { DAY_MS, MINUTE_MS } from "@/utils/time";

// A date is a "YYYY-MM-DD" string. An epoch day is the number of days since 1970-01-01.

export const toEpochDay = (date) => Date.parse(date) / DAY_MS;

export const toDate = (epochDay) =>
    new Date(epochDay * DAY_MS).toISOString().slice(0, 10);

export const addDays = (date, dayCount) => toDate(toEpochDay(date) + dayCount);

/** Returns 1 for Monday through 7 for Sunday. */
export const getIsoWeekday = (epochDay) => new Date(epochDay * DAY_MS).getUTCDay() || 7;

/** Returns the minutes that `timeZone` is ahead of UTC at `instant`. */
export const getUtcOffsetMin = (instant, timeZone) =>
    0 - moment.tz.zone(timeZone).utcOffset(instant);

export const getLocalEpochDay = (instant, timeZone) =>
    Math.floor((instant + getUtcOffsetMin(instant, timeZone) * MINUTE_MS) / DAY_MS);

export const getLocalDate = (instant, timeZone) =>
    toDate(getLocalEpochDay(instant, timeZone));

export const getLocalHour = (instant, timeZone) => moment.tz(instant, timeZone).hour();

/**
 * Converts a wall-clock time to an instant; `timeMinutes` may lie outside 0..1439.
 * A time in a daylight-saving gap moves forward by the gap, and a repeated time
 * resolves to its first instant.
 */
export const toInstant = ({ date, timeMinutes, timeZone }) => {
    const wallClockMs = Date.parse(date) + timeMinutes * MINUTE_MS;
    const zone = moment.tz.zone(timeZone);
    // zone.parse scans every transition, so it is called only within a day of one.
    const earlierOffset = zone.utcOffset(wallClockMs - DAY_MS);
    const isNearTransition = earlierOffset !== zone.utcOffset(wallClockMs + DAY_MS);
    return (
        wallClockMs +
        (isNearTransition ? zone.parse(wallClockMs) : earlierOffset) * MINUTE_MS
    );
};
