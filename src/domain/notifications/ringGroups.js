import { findAdjustPlan } from "../planShift";
import { createNextRingEvent } from "../ring/pendingRingEvent";
import { getDismissedIds, getRingAt, getRings } from "../ring/ringEvent";

/**
 * Returns the nearest `groupCount` ring instants as `{ ringAt, rings }`, ascending.
 * An alarm's first ring is its stored RingEvent; later ones come from its repeat rule.
 */
export const getRingGroups = (
    { alarms, adjustPlans, ringEvents, timeZone },
    groupCount
) => {
    const dismissedIds = getDismissedIds(ringEvents);
    const ringsByInstant = new Map();
    const groups = [];

    const addRing = (ring) => {
        const ringAt = getRingAt(ring.ringEvent);
        if (!ringsByInstant.has(ringAt)) ringsByInstant.set(ringAt, []);
        ringsByInstant.get(ringAt).push(ring);
    };

    const addFollowingRing = ({ alarm, ringEvent }) => {
        const adjustPlan = findAdjustPlan(adjustPlans, alarm);
        const followingEvent = createNextRingEvent({
            alarm,
            adjustPlan,
            dismissedIds,
            now: ringEvent.scheduledAt,
            timeZone
        });
        if (followingEvent) addRing({ alarm, ringEvent: followingEvent });
    };

    getRings({ alarms, ringEvents }).forEach(addRing);
    while (groups.length < groupCount && ringsByInstant.size > 0) {
        const ringAt = Math.min(...ringsByInstant.keys());
        const rings = ringsByInstant.get(ringAt);

        ringsByInstant.delete(ringAt);
        groups.push({ ringAt, rings });
        rings.forEach(addFollowingRing);
    }
    return groups;
};
