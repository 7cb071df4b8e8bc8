import moment from "moment-timezone";

import { MINUTE_MS } from "./time";

const MINUTES_PER_DAY = 24 * 60;

/** Returns `{ digits, period }`; `period` is "AM", "PM" or, with `use24h`, null. */
export const formatTimeParts = (instant, { timeZone, use24h }) => {
    const time = moment.tz(instant, timeZone);
    return use24h
        ? { digits: time.format("HH:mm"), period: null }
        : { digits: time.format("h:mm"), period: time.format("A") };
};

export const joinTimeParts = ({ digits, period }) =>
    period ? `${digits} ${period}` : digits;

export const formatTime = (instant, timeFormat) =>
    joinTimeParts(formatTimeParts(instant, timeFormat));

export const formatTimeOfDayParts = (timeMinutes, { use24h }) =>
    formatTimeParts(timeMinutes * MINUTE_MS, { timeZone: "UTC", use24h });

export const formatTimeOfDay = (timeMinutes, timeFormat) =>
    joinTimeParts(formatTimeOfDayParts(timeMinutes, timeFormat));

export const formatLongDate = (instant, { timeZone }) =>
    moment.tz(instant, timeZone).format("dddd D MMMM");

export const formatShortDate = (instant, { timeZone }) =>
    moment.tz(instant, timeZone).format("ddd D MMM");

/** Formats the two most significant units: "45 min", "8 h 13 min", "2 d 3 h". */
export const formatDuration = (durationMin) => {
    const days = Math.floor(durationMin / MINUTES_PER_DAY);
    const hours = Math.floor((durationMin % MINUTES_PER_DAY) / 60);
    const minutes = durationMin % 60;

    if (days > 0) return hours > 0 ? `${days} d ${hours} h` : `${days} d`;
    if (hours > 0) return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
    return `${minutes} min`;
};

export const formatCount = (count, singularNoun) =>
    `${count} ${singularNoun}${count === 1 ? "" : "s"}`;

export const formatPercent = (fraction) => `${Math.round(fraction * 100)}%`;
