import { MINUTE_MS } from "@/utils/time";

const OFFSET_STEP_POINTS = 4;

/** A triangle wave around 0 that spans `stepCount` steps and moves one step per index. */
const sampleTriangleWave = (index, stepCount) =>
    Math.abs((index % (2 * stepCount)) - stepCount) - stepCount / 2;

/** Returns the dimmed clock's `{ x, y }` offset in points. Both change each minute. */
export const getBurnInOffset = (now) => {
    const minuteIndex = Math.floor(now / MINUTE_MS);

    // Coprime step counts cover a rectangle instead of one diagonal.
    return {
        x: sampleTriangleWave(minuteIndex, 7) * OFFSET_STEP_POINTS,
        y: sampleTriangleWave(minuteIndex, 10) * OFFSET_STEP_POINTS
    };
};
