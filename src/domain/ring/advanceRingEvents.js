import isEqual from "fast-deep-equal";

import { MINUTE_MS } from "@/utils/time";

import { getLocalDate } from "../calendar";
import { getFireAt } from "../occurrences";
import { findAdjustPlan } from "../planShift";
import { advancePendingEvent, cancelRingEvent } from "./pendingRingEvent";
import { getDismissedIds, getRingAt, isFinished } from "./ringEvent";

const MAX_FINISHED_EVENT_COUNT = 200;
const CLOCK_CORRECTION_TOLERANCE_MS = MINUTE_MS;

// Unchanged values keep their identity, so an idle tick causes no write, sync or render.
const reuseIfEqual = (previous, next) => (isEqual(previous, next) ? previous : next);

/** True if the system time was set back before the RingEvent, which must then ring again. */
const isRewound = ({ scheduledAt, finishedAt }, now) =>
    Math.min(scheduledAt, finishedAt) > now + CLOCK_CORRECTION_TOLERANCE_MS;

/** Drops the alarm's past dates, skip and plan, and disables it after its last ring. */
const expireAlarmFields = ({ alarm, adjustPlan, now, timeZone }, pendingEvent) => {
    const today = getLocalDate(now, timeZone);
    const isPast = (date) =>
        date < today &&
        date !== pendingEvent?.date &&
        getFireAt({ alarm, adjustPlan, date, timeZone }) <= now;
    const { repeat, skipNextDate } = alarm;

    return reuseIfEqual(alarm, {
        ...alarm,
        enabled: pendingEvent !== null,
        repeat: { ...repeat, dates: repeat.dates.filter((date) => !isPast(date)) },
        skipNextDate: skipNextDate && !isPast(skipNextDate) ? skipNextDate : null,
        adjustPlanId:
            adjustPlan && !isPast(adjustPlan.departureDate) ? adjustPlan.id : null,
        nextFireAt: pendingEvent && getRingAt(pendingEvent)
    });
};

/** Keeps the newest finished RingEvents, and only the latest RingEvent of each id. */
const mergeRingEvents = (finishedEvents, pendingEvents) => {
    const newestEvents = [...finishedEvents]
        .sort((first, second) => first.finishedAt - second.finishedAt)
        .slice(-MAX_FINISHED_EVENT_COUNT);
    const eventsById = new Map(
        [...newestEvents, ...pendingEvents].map((event) => [event.id, event])
    );
    return [...eventsById.values()];
};

/**
 * Makes every timed transition up to `now` and returns `{ alarms, adjustPlans, ringEvents }`.
 * Afterwards each enabled alarm has exactly one unfinished RingEvent.
 */
export const advanceRingEvents = ({ alarms, adjustPlans, ringEvents, now, timeZone }) => {
    const history = ringEvents.filter(
        (event) => isFinished(event) && !isRewound(event, now)
    );
    const dismissedIds = getDismissedIds(history);
    const storedEvents = new Map(
        ringEvents
            .filter((event) => !isFinished(event))
            .map((event) => [event.alarmId, event])
    );
    const nextAlarms = [];
    const pendingEvents = [];

    for (const alarm of alarms) {
        const adjustPlan = findAdjustPlan(adjustPlans, alarm);
        const context = { alarm, adjustPlan, dismissedIds, now, timeZone };
        const storedEvent = storedEvents.get(alarm.id);
        const { pendingEvent, finishedEvents } = advancePendingEvent(
            storedEvent,
            context
        );

        storedEvents.delete(alarm.id);
        history.push(...finishedEvents);
        if (pendingEvent) pendingEvents.push(reuseIfEqual(storedEvent, pendingEvent));
        // A nap or test alarm is deleted with its only ring.
        if (pendingEvent || alarm.kind === "alarm")
            nextAlarms.push(expireAlarmFields(context, pendingEvent));
    }

    for (const orphanedEvent of storedEvents.values()) {
        history.push(...cancelRingEvent(orphanedEvent, now));
    }

    const usedPlanIds = new Set(nextAlarms.map(({ adjustPlanId }) => adjustPlanId));
    return {
        alarms: reuseIfEqual(alarms, nextAlarms),
        adjustPlans: reuseIfEqual(
            adjustPlans,
            adjustPlans.filter(({ id }) => usedPlanIds.has(id))
        ),
        ringEvents: reuseIfEqual(ringEvents, mergeRingEvents(history, pendingEvents))
    };
};
