import { DAY_MS, MINUTE_MS, getMinutesUntil } from "@/utils/time";

import { getLocalDate, getLocalEpochDay, getUtcOffsetMin, toInstant } from "../calendar";

/** An all-day countdown keeps its date in every zone; a timed one keeps its instant. */
export const getTargetAt = (countdown, timeZone) => {
    if (!countdown.allDay) return countdown.targetAt;

    const date = getLocalDate(countdown.targetAt, countdown.timeZone);
    return toInstant({ date, timeMinutes: 0, timeZone });
};

/** Counts wall-clock days, so a day of 23 or 25 hours counts as one. */
const getDayCount = (countdown, { now, timeZone }) => {
    const { allDay, targetAt } = countdown;
    if (allDay)
        return (
            getLocalEpochDay(targetAt, countdown.timeZone) -
            getLocalEpochDay(now, timeZone)
        );

    const offsetChangeMin =
        getUtcOffsetMin(targetAt, timeZone) - getUtcOffsetMin(now, timeZone);
    const wallClockMin = getMinutesUntil(targetAt, now) + offsetChangeMin;
    return Math.max(Math.floor((wallClockMin * MINUTE_MS) / DAY_MS), 0);
};

/** Returns "upcoming", "today" (all-day countdowns only) or "passed". `clock` is `{ now, timeZone }`. */
export const getStatus = (countdown, clock) => {
    if (getTargetAt(countdown, clock.timeZone) > clock.now) return "upcoming";
    return countdown.allDay && getDayCount(countdown, clock) === 0 ? "today" : "passed";
};

/** Returns the whole units that remain of an upcoming `countdown`. */
export const getRemainingCount = (countdown, clock) => {
    if (countdown.unit === "minutes")
        return getMinutesUntil(getTargetAt(countdown, clock.timeZone), clock.now);

    const dayCount = getDayCount(countdown, clock);
    return countdown.unit === "weeks" ? Math.floor(dayCount / 7) : dayCount;
};

/** Sorts by nearest target, followed by the passed countdowns, most recent first. */
export const sortCountdowns = (countdowns, clock) => {
    const hasPassed = (countdown) => getStatus(countdown, clock) === "passed";
    const ascending = countdowns
        .map((countdown) => ({
            countdown,
            targetAt: getTargetAt(countdown, clock.timeZone)
        }))
        .sort((first, second) => first.targetAt - second.targetAt)
        .map(({ countdown }) => countdown);

    return [
        ...ascending.filter((countdown) => !hasPassed(countdown)),
        ...ascending.filter(hasPassed).reverse()
    ];
};
