import { formatCount, formatShortDate } from "@/utils/format";
import { formatShortWeekday, formatWeekday } from "@/utils/formatDate";

const MIN_RANGE_LENGTH = 3;

const joinWeekdays = (weekdays) => {
    const names = weekdays.map(formatShortWeekday);
    const isConsecutive = weekdays.every(
        (weekday, index) => weekday === weekdays[0] + index
    );
    return isConsecutive && names.length >= MIN_RANGE_LENGTH
        ? `${names[0]} to ${names.at(-1)}`
        : names.join(", ");
};

const REPEAT_DESCRIBERS = {
    once: () => "Once",
    weekdays: ({ weekdays }) =>
        weekdays.length === 7 ? "Every day" : joinWeekdays(weekdays),
    everyNDays: ({ intervalN }) =>
        intervalN === 1 ? "Every day" : `Every ${intervalN} days`,
    everyNthWeekday: ({ weekdays }) =>
        weekdays.length === 1
            ? `Every second ${formatWeekday(weekdays[0])}`
            : `${joinWeekdays(weekdays)}, every second week`,
    dates: ({ dates }) =>
        dates.length > 0 ? formatCount(dates.length, "chosen date") : "No dates left"
};

export const describeRepeat = (repeat) => REPEAT_DESCRIBERS[repeat.type](repeat);

/** Returns "Next: Mon 11 Jan, Mon 25 Jan". */
export const describeNextDates = (occurrences, timeFormat) =>
    `Next: ${occurrences.map(({ fireAt }) => formatShortDate(fireAt, timeFormat)).join(", ")}`;

export const describeSnoozeSettings = ({ snoozeMin, maxSnoozes }) =>
    maxSnoozes === 0 ? "Off" : `${snoozeMin} min, ${formatCount(maxSnoozes, "time")}`;

export const describeMinutes = (minuteCount) =>
    minuteCount === 0 ? "Off" : `${minuteCount} min`;
