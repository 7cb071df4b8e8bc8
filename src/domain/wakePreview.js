import { getProgress, interpolateLinear } from "@/utils/math";
import { MINUTE_MS, SECOND_MS } from "@/utils/time";

import { getRampStartAt } from "./ring/ringEvent";
import { getRingOutput } from "./ring/ringOutput";

export const PREVIEW_DURATION_MS = 20 * SECOND_MS;
// The remaining seconds show the ring itself, with its vibration and pulsed light.
const PREVIEW_RAMP_MS = 16 * SECOND_MS;

/** Returns the simulated `timeMinutes` and the ring `output` at `elapsedMs` into the preview. */
export const getPreviewFrame = (alarm, elapsedMs) => {
    const scheduledAt = alarm.timeMinutes * MINUTE_MS;
    const ring = { alarm, ringEvent: { scheduledAt, resumeAt: null } };
    const progress = getProgress({ startAt: 0, endAt: PREVIEW_RAMP_MS, now: elapsedMs });
    const simulatedAt = interpolateLinear(getRampStartAt(ring), scheduledAt, progress);

    return {
        timeMinutes: simulatedAt / MINUTE_MS,
        output: getRingOutput([ring], simulatedAt)
    };
};
