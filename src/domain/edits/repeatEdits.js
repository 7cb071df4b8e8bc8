import isEqual from "fast-deep-equal";

import { DEFAULT_ALARM } from "../alarm";
import { getIsoWeekday, toEpochDay } from "../calendar";

const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];

// The fields that the user chooses for each type. A once rule's anchorDate is computed.
const REPEAT_FIELDS = {
    once: [],
    weekdays: ["weekdays"],
    everyNDays: ["intervalN", "anchorDate"],
    everyNthWeekday: ["weekdays", "anchorDate"],
    dates: ["dates"]
};

export const hasRepeatField = ({ type }, fieldName) =>
    REPEAT_FIELDS[type].includes(fieldName);

/** True if both alarms have the same time and repeat rule. */
export const hasSameTiming = (first, second) =>
    first.timeMinutes === second.timeMinutes &&
    ["type", ...REPEAT_FIELDS[first.repeat.type]].every((fieldName) =>
        isEqual(first.repeat[fieldName], second.repeat[fieldName])
    );

/** Creates the rule that the editor proposes for `type`, starting on `firstDate`. */
export const createRepeat = (type, firstDate) => {
    const proposedFields = {
        weekdays: { weekdays: WORKING_WEEKDAYS },
        everyNDays: { anchorDate: firstDate },
        everyNthWeekday: {
            anchorDate: firstDate,
            weekdays: [getIsoWeekday(toEpochDay(firstDate))]
        }
    };
    return { ...DEFAULT_ALARM.repeat, type, ...proposedFields[type] };
};

/** Adds `value` to the sorted `values`, or removes it. */
export const toggleValue = (values, value) =>
    values.includes(value)
        ? values.filter((other) => other !== value)
        : [...values, value].sort();
