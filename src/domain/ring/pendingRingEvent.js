import { DAY_MS } from "@/utils/time";

import { getFireAt, getNextOccurrences } from "../occurrences";
import { isRingDate } from "../repeatRules";
import {
    applyTimedTransition,
    createRingEvent,
    dismissRingEvent,
    getRingEventId
} from "./ringEvent";

// Bounds the catch-up loop when the system time jumps by years.
const MAX_CATCH_UP_MS = 7 * DAY_MS;

/** Creates the RingEvent of the first occurrence after `now` that is not dismissed, or null. */
export const createNextRingEvent = ({
    alarm,
    adjustPlan,
    dismissedIds,
    now,
    timeZone
}) => {
    const [occurrence] = getNextOccurrences({
        alarm,
        adjustPlan,
        now,
        timeZone,
        occurrenceCount: 1
    });
    if (!occurrence) return null;

    const ringEvent = createRingEvent({ alarm, ...occurrence, timeZone });
    if (!dismissedIds.has(ringEvent.id)) return ringEvent;
    return createNextRingEvent({
        alarm,
        adjustPlan,
        dismissedIds,
        now: occurrence.fireAt,
        timeZone
    });
};

const hasRung = ({ state, snoozeCount }) => state === "ringing" || snoozeCount > 0;

/** Returns the history that a RingEvent leaves when its alarm is edited, disabled or deleted. */
export const cancelRingEvent = (ringEvent, now) =>
    hasRung(ringEvent) ? [dismissRingEvent(ringEvent, now)] : [];

const matchesAlarm = (ringEvent, alarm) => {
    if (!alarm.enabled || ringEvent.id !== getRingEventId(alarm, ringEvent.date))
        return false;
    if (hasRung(ringEvent)) return true;
    return (
        isRingDate(alarm.repeat, ringEvent.date) && ringEvent.date !== alarm.skipNextDate
    );
};

/** Applies a change of zone or plan, unless that would move the ring back into the past. */
const moveRingEvent = (ringEvent, { alarm, adjustPlan, now, timeZone }) => {
    const fireAt = getFireAt({ alarm, adjustPlan, date: ringEvent.date, timeZone });
    if (fireAt === ringEvent.scheduledAt) return ringEvent;
    if (fireAt < ringEvent.scheduledAt && fireAt <= now) return ringEvent;
    return createRingEvent({ alarm, date: ringEvent.date, fireAt, timeZone });
};

/** Returns the stored RingEvent or the rule's next one, whichever is earlier. */
const chooseRingEvent = (storedEvent, context) => {
    if (!context.alarm.enabled) return null;

    const nextEvent = createNextRingEvent(context);
    if (!storedEvent) return nextEvent;

    const isInProgress = hasRung(storedEvent) && storedEvent.scheduledAt <= context.now;
    const currentEvent = isInProgress ? storedEvent : moveRingEvent(storedEvent, context);
    return nextEvent && nextEvent.scheduledAt < currentEvent.scheduledAt
        ? nextEvent
        : { ...currentEvent, label: context.alarm.label, timeZone: context.timeZone };
};

/** Returns the ring that the OS held after `missedEvent`, which was planned in that event's zone. */
const createFollowingEvent = (missedEvent, context) => {
    const followingEvent = createNextRingEvent({
        ...context,
        now: Math.max(missedEvent.scheduledAt, context.now - MAX_CATCH_UP_MS),
        timeZone: missedEvent.timeZone
    });
    return chooseRingEvent(followingEvent, context);
};

/**
 * Advances one alarm to `now`. `context` is `{ alarm, adjustPlan, dismissedIds, now, timeZone }`.
 * Returns its unfinished RingEvent (or null) and the RingEvents that finished on the way.
 */
export const advancePendingEvent = (storedEvent, context) => {
    const { alarm, now } = context;
    const isStale = storedEvent && !matchesAlarm(storedEvent, alarm);
    const finishedEvents = isStale ? cancelRingEvent(storedEvent, now) : [];

    let ringEvent = chooseRingEvent(isStale ? null : storedEvent, context);
    while (ringEvent) {
        ringEvent = applyTimedTransition({ alarm, ringEvent }, now);
        if (ringEvent.state !== "missed") break;

        finishedEvents.push(ringEvent);
        ringEvent = createFollowingEvent(ringEvent, context);
    }
    return { pendingEvent: ringEvent, finishedEvents };
};
