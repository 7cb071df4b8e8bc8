import { formatDuration, formatShortDate, formatTime } from "@/utils/format";
import { DAY_MS, getMinutesUntil } from "@/utils/time";

import { isPaused } from "./ringEvent";

const MAX_RELATIVE_TIME_MS = 6 * DAY_MS;

/** Returns "in 8 h 13 min", or "on Mon 1 Feb" for a distant `ringAt`. */
export const describeTimeUntil = (ringAt, now, timeFormat) =>
    ringAt - now > MAX_RELATIVE_TIME_MS
        ? `on ${formatShortDate(ringAt, timeFormat)}`
        : `in ${formatDuration(getMinutesUntil(ringAt, now))}`;

export const describeSnooze = (ringEvent, timeFormat) =>
    `${isPaused(ringEvent) ? "Paused" : "Snoozed"} until ${formatTime(ringEvent.resumeAt, timeFormat)}`;
