import moment from "moment-timezone";

import { addDays, getLocalDate, toInstant } from "../calendar";
import { countdownSchema } from "../schemas/countdownSchema";
import { validateInput } from "../schemas/fields";
import { DESIGNS } from "./designs";
import { getStatus, getTargetAt } from "./remainingTime";

// A draft is the editor's form of a countdown: `date` and `timeMinutes` replace `targetAt`.

export const MAX_COUNTDOWN_COUNT = 500;

const DEFAULT_TIME_MINUTES = 12 * 60;

export const createDraft = (id, { now, timeZone }) => ({
    id,
    title: "",
    date: addDays(getLocalDate(now, timeZone), 1),
    timeMinutes: DEFAULT_TIME_MINUTES,
    allDay: true,
    unit: "days",
    designId: DESIGNS[0].id
});

export const toDraft = (countdown, timeZone) => {
    const { id, title, allDay, unit, designId } = countdown;
    const target = moment.tz(getTargetAt(countdown, timeZone), timeZone);
    const date = target.format("YYYY-MM-DD");
    const timeMinutes = allDay
        ? DEFAULT_TIME_MINUTES
        : target.hour() * 60 + target.minute();

    return { id, title, date, timeMinutes, allDay, unit, designId };
};

export const toCountdown = ({ date, timeMinutes, ...fields }, timeZone) => ({
    ...fields,
    targetAt: toInstant({ date, timeMinutes: fields.allDay ? 0 : timeMinutes, timeZone }),
    timeZone
});

/**
 * Returns `{ output }`, the countdown, or `{ errors }` by field. A passed target is
 * accepted only when it is the target of `initialDraft`.
 */
export const validateDraft = ({ draft, initialDraft, clock }) => {
    const countdown = toCountdown(draft, clock.timeZone);
    const result = validateInput(countdownSchema, countdown);
    const isSameTarget =
        countdown.targetAt === toCountdown(initialDraft, clock.timeZone).targetAt;
    if (isSameTarget || getStatus(countdown, clock) !== "passed") return result;

    return {
        errors: {
            ...result.errors,
            targetAt: "That has already passed. Choose a later date or time."
        }
    };
};
