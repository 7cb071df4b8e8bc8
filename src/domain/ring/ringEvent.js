import { MINUTE_MS } from "@/utils/time";

import { getSunriseLeadMin, hasSound } from "../alarm";

// A "ring" is the pair { alarm, ringEvent } of an unfinished RingEvent.

export const RING_TIMEOUT_MS = 10 * MINUTE_MS;

export const getRingEventId = (alarm, date) => `${alarm.id}/${date}/${alarm.timeMinutes}`;

export const createRingEvent = ({ alarm, date, fireAt, timeZone }) => ({
    id: getRingEventId(alarm, date),
    alarmId: alarm.id,
    kind: alarm.kind,
    label: alarm.label,
    date,
    timeZone,
    scheduledAt: fireAt,
    resumeAt: null,
    finishedAt: null,
    state: "scheduled",
    snoozeCount: 0,
    fallbackReason: null,
    isMissAcknowledged: false
});

export const isFinished = ({ state }) => state === "dismissed" || state === "missed";

/** A dismissed occurrence never rings again. A missed one does, if a zone change puts its time ahead. */
export const getDismissedIds = (ringEvents) =>
    new Set(ringEvents.filter(({ state }) => state === "dismissed").map(({ id }) => id));

export const isActive = ({ state }) => state === "ramping" || state === "ringing";

export const isPaused = ({ state, snoozeCount }) =>
    state === "snoozed" && snoozeCount === 0;

export const getRingAt = ({ resumeAt, scheduledAt }) => resumeAt ?? scheduledAt;

/** Returns the start of light or sound, whichever is first. */
export const getRampStartAt = ({ alarm, ringEvent }) => {
    // A test alarm has no ramp, so that the user can lock the phone before it rings.
    if (alarm.kind === "test") return getRingAt(ringEvent);

    const leadMin = Math.max(
        getSunriseLeadMin(alarm),
        hasSound(alarm) ? alarm.rampMin : 0
    );
    return ringEvent.resumeAt ?? ringEvent.scheduledAt - leadMin * MINUTE_MS;
};

export const getRemainingSnoozeCount = ({ alarm, ringEvent }) =>
    alarm.maxSnoozes - ringEvent.snoozeCount;

export const canSnooze = (ring) => getRemainingSnoozeCount(ring) > 0;

export const dismissRingEvent = (ringEvent, now) => ({
    ...ringEvent,
    state: "dismissed",
    finishedAt: now
});

export const pauseRingEvent = (ringEvent) => ({
    ...ringEvent,
    state: "snoozed",
    resumeAt: ringEvent.scheduledAt
});

export const snoozeRingEvent = ({ alarm, ringEvent }, now) => ({
    ...ringEvent,
    state: "snoozed",
    resumeAt: now + alarm.snoozeMin * MINUTE_MS,
    snoozeCount: ringEvent.snoozeCount + 1
});

/** Returns the ring's RingEvent in the state that it has at `now`. */
export const applyTimedTransition = (ring, now) => {
    const { ringEvent } = ring;
    const timeoutAt = getRingAt(ringEvent) + RING_TIMEOUT_MS;

    if (now >= timeoutAt) return { ...ringEvent, state: "missed", finishedAt: timeoutAt };
    if (now >= getRingAt(ringEvent)) return { ...ringEvent, state: "ringing" };
    if (ringEvent.resumeAt !== null) return { ...ringEvent, state: "snoozed" };
    return { ...ringEvent, state: now >= getRampStartAt(ring) ? "ramping" : "scheduled" };
};

export const compareRings = (first, second) =>
    getRingAt(first.ringEvent) - getRingAt(second.ringEvent);

/** Returns the unfinished rings, earliest first. */
export const getRings = ({ alarms, ringEvents }) => {
    const alarmsById = new Map(alarms.map((alarm) => [alarm.id, alarm]));

    return ringEvents
        .filter((ringEvent) => !isFinished(ringEvent))
        .map((ringEvent) => ({ alarm: alarmsById.get(ringEvent.alarmId), ringEvent }))
        .sort(compareRings);
};
