const { CHANNEL_COUNT, SAMPLE_RATE } = require("../pcm");
const { computeResidual } = require("./computeResidual");

// Lengths are in samples.
const CLICK_LENGTH = 4;
const CLICK_CONTEXT_LENGTH = 4096;
const LEVEL_WINDOW_LENGTH = SAMPLE_RATE / 4;
const GAP_WINDOW_LENGTH = 110;
const GAP_CONTEXT_LENGTH = 24 * GAP_WINDOW_LENGTH;

// -80 dBFS a channel. Every AAC frame boundary in quiet music can have a smaller step.
const MIN_CLICK_AMPLITUDE = 2e-4;

const mixToMono = (signal) =>
    new Float64Array(signal.length / CHANNEL_COUNT).map(
        (_, index) => signal[CHANNEL_COUNT * index] + signal[CHANNEL_COUNT * index + 1]
    );

const getQuantile = (values, fraction) =>
    Float64Array.from(values).sort()[Math.round(fraction * (values.length - 1))];

/** Returns the RMS level in dB of each consecutive window. */
const measureLevels = (samples, windowLength) =>
    Array.from({ length: Math.floor(samples.length / windowLength) }, (_, index) => {
        const energy = samples
            .slice(index * windowLength, (index + 1) * windowLength)
            .reduce((sum, sample) => sum + sample ** 2, 0);
        return 10 * Math.log10(energy / windowLength + 1e-12);
    });

/** Returns the last `length` samples followed by the first `length` samples. */
const extractSeam = (samples, length) => [
    ...samples.slice(-length),
    ...samples.slice(0, length)
];

/** The prediction error at the seam is twice the 99th percentile of its surroundings. */
const hasClick = (samples) => {
    const residual = computeResidual(extractSeam(samples, CLICK_CONTEXT_LENGTH));
    const seamResidual = residual.slice(
        CLICK_CONTEXT_LENGTH,
        CLICK_CONTEXT_LENGTH + CLICK_LENGTH
    );
    const threshold = Math.max(2 * getQuantile(residual, 0.99), MIN_CLICK_AMPLITUDE);
    return Math.max(...seamResidual) > threshold;
};

/** The level change at the seam is 1 dB above the loop's 99th percentile. */
const hasLevelStep = (samples) => {
    const levels = measureLevels(samples, LEVEL_WINDOW_LENGTH);
    const steps = levels.slice(1).map((level, index) => Math.abs(level - levels[index]));
    const [endLevel, startLevel] = measureLevels(
        extractSeam(samples, LEVEL_WINDOW_LENGTH),
        LEVEL_WINDOW_LENGTH
    );
    return Math.abs(startLevel - endLevel) > getQuantile(steps, 0.99) + 1;
};

/** A window near the seam is 6 dB below the 0.1th percentile of the loop's interior. */
const hasGap = (samples) => {
    const interior = samples.subarray(LEVEL_WINDOW_LENGTH, -LEVEL_WINDOW_LENGTH);
    const floorLevel = getQuantile(measureLevels(interior, GAP_WINDOW_LENGTH), 0.001);
    const seamLevels = measureLevels(
        extractSeam(samples, GAP_CONTEXT_LENGTH),
        GAP_WINDOW_LENGTH
    );
    return Math.min(...seamLevels) < floorLevel - 6;
};

const DETECTORS = { click: hasClick, "level step": hasLevelStep, gap: hasGap };

/** Returns the names of the defects where the end of `loop` joins its start. */
const findSeamDefects = (loop) => {
    const samples = mixToMono(loop);
    return Object.keys(DETECTORS).filter((name) => DETECTORS[name](samples));
};

module.exports = { findSeamDefects };
