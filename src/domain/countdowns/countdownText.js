import moment from "moment-timezone";

import { formatTime } from "@/utils/format";

import { getRemainingCount, getStatus, getTargetAt } from "./remainingTime";

const STATUS_TEXTS = { today: "Today", passed: "Passed" };
const SINGULAR_UNITS = { days: "day", weeks: "week", minutes: "minute" };
const COUNT_FORMAT = new Intl.NumberFormat("en");

/** Returns `{ value, unit }`, such as "10" and "days". A `value` in words has no `unit`. */
export const formatRemainingParts = (countdown, clock) => {
    const status = getStatus(countdown, clock);
    if (status !== "upcoming") return { value: STATUS_TEXTS[status] };

    const count = getRemainingCount(countdown, clock);
    const singularUnit = SINGULAR_UNITS[countdown.unit];
    if (count === 0) return { value: `Less than a ${singularUnit}` };

    return {
        value: COUNT_FORMAT.format(count),
        unit: count === 1 ? singularUnit : countdown.unit
    };
};

export const formatRemaining = (countdown, clock) => {
    const { value, unit } = formatRemainingParts(countdown, clock);
    return unit ? `${value} ${unit}` : value;
};

/** The date is absolute, because a shared image may be read on a later day. */
export const formatTarget = (countdown, timeFormat) => {
    const targetAt = getTargetAt(countdown, timeFormat.timeZone);
    const date = moment.tz(targetAt, timeFormat.timeZone).format("D MMMM YYYY");
    return countdown.allDay ? date : `${date}, ${formatTime(targetAt, timeFormat)}`;
};
