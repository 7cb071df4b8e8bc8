import {
    RING_TIMEOUT_MS,
    canSnooze,
    compareRings,
    dismissRingEvent,
    getRampStartAt,
    getRingAt,
    getRings,
    pauseRingEvent,
    snoozeRingEvent
} from "./ringEvent";

export const isRinging = ({ ringEvent }) => ringEvent.state === "ringing";

/**
 * Returns the rings that the ringing screen names and dismisses: all that are ringing, or
 * else the earliest that ramp. A later alarm is never dismissed with an earlier sunrise.
 */
export const getPresentedRings = (activeRings) => {
    const ringingRings = activeRings.filter(isRinging);
    return ringingRings.length > 0
        ? ringingRings
        : activeRings.filter((ring) => compareRings(ring, activeRings[0]) === 0);
};

const RING_ACTIONS = {
    snooze: (ring, now) =>
        isRinging(ring) && canSnooze(ring) ? snoozeRingEvent(ring, now) : ring.ringEvent,
    pause: ({ ringEvent }) =>
        ringEvent.state === "ramping" ? pauseRingEvent(ringEvent) : ringEvent,
    dismiss: ({ ringEvent }, now) => dismissRingEvent(ringEvent, now)
};

/** Applies `actionId` ("snooze", "pause" or "dismiss") and returns the new `ringEvents`. */
export const applyRingAction = ({ alarms, ringEvents, actionId, ringEventIds, now }) => {
    const updatedEvents = new Map(
        getRings({ alarms, ringEvents })
            .filter(({ ringEvent }) => ringEventIds.includes(ringEvent.id))
            .map((ring) => [ring.ringEvent.id, RING_ACTIONS[actionId](ring, now)])
    );
    return ringEvents.map((ringEvent) => updatedEvents.get(ringEvent.id) ?? ringEvent);
};

/** Returns the next instant at which a ring changes state, or Infinity. */
export const getNextTransitionAt = (rings, now) => {
    const instants = rings.flatMap((ring) => {
        const ringAt = getRingAt(ring.ringEvent);
        return [getRampStartAt(ring), ringAt, ringAt + RING_TIMEOUT_MS];
    });
    return Math.min(...instants.filter((instant) => instant > now));
};
