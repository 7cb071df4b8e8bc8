export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the first multiple of `intervalMs` that is greater than `now`. */
export const getNextBoundary = (now, intervalMs) => now - (now % intervalMs) + intervalMs;

/** Counts minute boundaries, so the result agrees with two displayed clock times. */
export const getMinutesUntil = (instant, now) =>
    Math.floor(instant / MINUTE_MS) - Math.floor(now / MINUTE_MS);
