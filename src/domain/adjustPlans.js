import moment from "moment-timezone";

import { DAY_MS, MINUTE_MS } from "@/utils/time";

import { addDays, getUtcOffsetMin, toDate, toEpochDay, toInstant } from "./calendar";
import { getFireAt } from "./occurrences";
import { getPlanShiftMin } from "./planShift";
import { isRingDate } from "./repeatRules";
import { getRingEventId, isFinished } from "./ring/ringEvent";

const DAY_MIN = 24 * 60;
const HALF_DAY_MIN = DAY_MIN / 2;
const STEP_MIN = { jetLag: 60, timeChange: 10 };

const createPlan = (fields) => {
    const stepMin = STEP_MIN[fields.kind];
    const stepCount = Math.ceil(Math.abs(fields.targetOffsetMin) / stepMin);
    return { ...fields, stepMin, startDate: addDays(fields.departureDate, -stepCount) };
};

/** Maps `offsetMin` into -720..719, the shorter way round the clock. */
const wrapOffset = (offsetMin) =>
    ((offsetMin + HALF_DAY_MIN + DAY_MIN) % DAY_MIN) - HALF_DAY_MIN;

/** `fields` is `{ id, alarmId, placeName, targetZone, departureDate }`. Returns null for equal offsets. */
export const createJetLagPlan = (fields, { timeZone }) => {
    const noonAt = toInstant({
        date: fields.departureDate,
        timeMinutes: HALF_DAY_MIN,
        timeZone
    });
    const targetOffsetMin = wrapOffset(
        getUtcOffsetMin(noonAt, fields.targetZone) - getUtcOffsetMin(noonAt, timeZone)
    );
    return targetOffsetMin === 0
        ? null
        : createPlan({ ...fields, kind: "jetLag", targetOffsetMin });
};

/** `fields` is `{ id, alarmId }`. Returns null if `timeZone` has no transition after `now`. */
export const createClockChangePlan = (fields, { now, timeZone }) => {
    const getChangeMin = (instant) =>
        getUtcOffsetMin(instant, timeZone) - getUtcOffsetMin(instant - 1, timeZone);
    const changeAt = moment.tz
        .zone(timeZone)
        .untils.find(
            (until) => until > now && Number.isFinite(until) && getChangeMin(until) !== 0
        );
    if (!changeAt) return null;

    // The later of the two clock readings dates a change at midnight to the morning after it.
    const laterOffsetMin = Math.max(
        getUtcOffsetMin(changeAt, timeZone),
        getUtcOffsetMin(changeAt - 1, timeZone)
    );
    return createPlan({
        ...fields,
        kind: "timeChange",
        targetZone: timeZone,
        departureDate: toDate(
            Math.floor((changeAt + laterOffsetMin * MINUTE_MS) / DAY_MS)
        ),
        targetOffsetMin: getChangeMin(changeAt)
    });
};

const getPlanDates = ({ startDate, departureDate }) =>
    Array.from(
        { length: toEpochDay(departureDate) - toEpochDay(startDate) + 1 },
        (_, index) => addDays(startDate, index)
    );

/** Returns how many minutes of `targetOffsetMin` the plan reaches. */
export const getCoveredMin = (adjustPlan) =>
    Math.max(
        ...getPlanDates(adjustPlan).map((date) =>
            Math.abs(getPlanShiftMin(adjustPlan, date))
        )
    );

/**
 * Starts a new plan on the first date whose shifted time is still ahead and has not rung.
 * Returns null if no date is left to shift.
 */
export const delayPlanStart = ({ alarm, adjustPlan, ringEvents }, { now, timeZone }) => {
    const hasRung = (date) =>
        ringEvents.some(
            (event) =>
                event.id === getRingEventId(alarm, date) &&
                (isFinished(event) || event.scheduledAt <= now)
        );
    const isAhead = (date) =>
        getFireAt({
            alarm,
            adjustPlan: { ...adjustPlan, startDate: date },
            date,
            timeZone
        }) > now;

    const startDate = getPlanDates(adjustPlan).find(
        (date) => isAhead(date) && !hasRung(date)
    );
    if (!startDate) return null;

    const delayedPlan = { ...adjustPlan, startDate };
    return getCoveredMin(delayedPlan) > 0 ? delayedPlan : null;
};

/** Returns `{ date, fireAt, shiftMin, hasRing }` for each date from the start to the departure. */
export const getPlanDays = ({ alarm, adjustPlan, timeZone }) =>
    getPlanDates(adjustPlan).map((date) => ({
        date,
        fireAt: getFireAt({ alarm, adjustPlan, date, timeZone }),
        shiftMin: getPlanShiftMin(adjustPlan, date),
        hasRing: isRingDate(alarm.repeat, date) && date !== alarm.skipNextDate
    }));
