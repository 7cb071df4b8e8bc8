import { MINUTE_MS } from "@/utils/time";

// A pace is in breaths per minute. A phase counts breaths since the start: each inhale
// begins at an integer phase and each exhale 0.5 later.

export const START_PACE_RANGE = { minimum: 6, maximum: 20 };
export const TARGET_PACE_RANGE = { minimum: 4, maximum: 10 };
export const BREATHING_DURATION_RANGE = { minimum: 2, maximum: 30 };

export const DEFAULT_BREATHING_SETTINGS = {
    startPace: 12,
    targetPace: 6,
    durationMin: 8,
    hapticCue: false
};

export const getTargetPaceRange = (startPace) => ({
    minimum: TARGET_PACE_RANGE.minimum,
    maximum: Math.min(TARGET_PACE_RANGE.maximum, startPace - 1)
});

/** Returns `settings` with `targetPace` limited to below `startPace`. */
export const limitTargetPace = (settings) => ({
    ...settings,
    targetPace: Math.min(
        settings.targetPace,
        getTargetPaceRange(settings.startPace).maximum
    )
});

/** Falls linearly over `durationMin`, then stays at `targetPace`. */
export const getPace = ({ startPace, targetPace, durationMin }, elapsedMs) => {
    "worklet";
    const progress = Math.min(elapsedMs / MINUTE_MS / durationMin, 1);
    return startPace - (startPace - targetPace) * progress;
};

/** Returns the integral of the pace over `0..elapsedMs`. */
const getPhase = (settings, elapsedMs) => {
    "worklet";
    const elapsedMin = elapsedMs / MINUTE_MS;
    const rampMin = Math.min(elapsedMin, settings.durationMin);
    const meanRampPace = (settings.startPace + getPace(settings, elapsedMs)) / 2;
    return meanRampPace * rampMin + settings.targetPace * (elapsedMin - rampMin);
};

/** Returns 0 at the start of an inhale and 1 at its end, along a cosine. */
export const getExpansion = (settings, elapsedMs) => {
    "worklet";
    return (1 - Math.cos(2 * Math.PI * getPhase(settings, elapsedMs))) / 2;
};

const getRampEndPhase = (settings) =>
    getPhase(settings, settings.durationMin * MINUTE_MS);

/** The inverse of getPhase. */
const getElapsedMs = (settings, phase) => {
    const { startPace, targetPace, durationMin } = settings;
    const rampPhase = Math.min(phase, getRampEndPhase(settings));
    const deceleration = (startPace - targetPace) / durationMin;
    const pace = Math.sqrt(startPace ** 2 - 2 * deceleration * rampPhase);
    const meanRampPace = (startPace + pace) / 2;
    return (rampPhase / meanRampPace + (phase - rampPhase) / targetPace) * MINUTE_MS;
};

/** Includes the breath that is in progress when `durationMin` ends. */
export const getBreathCount = (settings) => Math.ceil(getRampEndPhase(settings));

export const getExerciseDurationMs = (settings) =>
    Math.round(getElapsedMs(settings, getBreathCount(settings)));

/** Returns the stage at `elapsedMs`: `name` is "inhale", "exhale" or "finished". */
export const getBreathStage = (settings, elapsedMs) => {
    if (elapsedMs >= getExerciseDurationMs(settings))
        return { name: "finished", endMs: null };

    const stageIndex = Math.floor(getPhase(settings, elapsedMs) * 2);
    return {
        name: stageIndex % 2 === 0 ? "inhale" : "exhale",
        // The added millisecond keeps a rounding error from ending inside the same stage.
        endMs: Math.round(getElapsedMs(settings, (stageIndex + 1) / 2)) + 1
    };
};
