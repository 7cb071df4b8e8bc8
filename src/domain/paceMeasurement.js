import { clamp } from "@/utils/math";
import { MINUTE_MS } from "@/utils/time";

import { START_PACE_RANGE } from "./breathing";

export const MEASUREMENT_TAP_COUNT = 5;

const PLAUSIBLE_PACE_RANGE = { minimum: 3, maximum: 40 };

/**
 * Returns `{ measuredPace, startPace }` for one tap per breath, or null if no resting
 * breath has that pace. `startPace` is `measuredPace` limited to START_PACE_RANGE.
 */
export const measurePace = (tapInstants) => {
    // Dropping the shortest and the longest interval tolerates a double tap and a missed tap.
    const intervalsMs = tapInstants
        .slice(1)
        .map((instant, index) => instant - tapInstants[index])
        .sort((first, second) => first - second)
        .slice(1, -1);
    const totalMs = intervalsMs.reduce((sum, intervalMs) => sum + intervalMs);
    const measuredPace = Math.round((intervalsMs.length * MINUTE_MS) / totalMs);

    if (
        measuredPace < PLAUSIBLE_PACE_RANGE.minimum ||
        measuredPace > PLAUSIBLE_PACE_RANGE.maximum
    )
        return null;
    return {
        measuredPace,
        startPace: clamp(measuredPace, START_PACE_RANGE.minimum, START_PACE_RANGE.maximum)
    };
};
