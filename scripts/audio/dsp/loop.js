const { AAC_FRAME_LENGTH } = require("../encodeLoop");
const { SAMPLE_RATE } = require("../pcm");
const {
    addClip,
    createSilence,
    fadeEdges,
    filterSignal,
    getDuration,
    sliceSignal
} = require("./signal");

const CROSSFADE_SECONDS = 2;
// Exceeds the longest reverb decay.
const FILTER_PADDING_SECONDS = 8;

/** Rounds `seconds` to a whole number of AAC frames, which encodeLoop requires. */
const roundLoopDuration = (seconds) => {
    const frameSeconds = AAC_FRAME_LENGTH / SAMPLE_RATE;
    return Math.round(seconds / frameSeconds) * frameSeconds;
};

/** `signal` must last `durationSeconds` + CROSSFADE_SECONDS or longer. */
const crossfadeLoop = (signal, durationSeconds) => {
    const loop = createSilence(durationSeconds);
    const clip = sliceSignal(signal, 0, durationSeconds + CROSSFADE_SECONDS);
    addClip(loop, fadeEdges(clip, CROSSFADE_SECONDS));
    return loop;
};

/** Pads `loop` cyclically before filtering, so the filter state is continuous at the seam. */
const filterLoop = (loop, filter) => {
    const durationSeconds = getDuration(loop);
    const padded = createSilence(durationSeconds + 2 * FILTER_PADDING_SECONDS);
    const head = sliceSignal(loop, 0, FILTER_PADDING_SECONDS);
    padded.set(loop.subarray(-head.length));
    padded.set(loop, head.length);
    padded.set(head, head.length + loop.length);

    return filterSignal(padded, filter).subarray(head.length, head.length + loop.length);
};

module.exports = { CROSSFADE_SECONDS, crossfadeLoop, filterLoop, roundLoopDuration };
