const { CHANNEL_COUNT, RAW_INPUT, SAMPLE_RATE, renderSignal } = require("../pcm");

const getSampleIndex = (seconds) => Math.round(seconds * SAMPLE_RATE) * CHANNEL_COUNT;

const getSampleSeconds = (index) => Math.floor(index / CHANNEL_COUNT) / SAMPLE_RATE;

const getDuration = (signal) => getSampleSeconds(signal.length);

const createSilence = (durationSeconds) =>
    new Float32Array(getSampleIndex(durationSeconds));

/** `getSample` maps seconds to the sample of both channels. */
const synthesizeSignal = (durationSeconds, getSample) => {
    const signal = createSilence(durationSeconds);
    for (let index = 0; index < signal.length; index += CHANNEL_COUNT) {
        signal.fill(getSample(getSampleSeconds(index)), index, index + CHANNEL_COUNT);
    }
    return signal;
};

const sliceSignal = (signal, startSeconds, endSeconds) =>
    signal.subarray(getSampleIndex(startSeconds), getSampleIndex(endSeconds));

/** `getGain` maps seconds to a linear gain. */
const applyEnvelope = (signal, getGain) =>
    signal.map((sample, index) => sample * getGain(getSampleSeconds(index)));

/** The fades have equal power, so overlapping two of them keeps the level constant. */
const fadeEdges = (signal, fadeSeconds) =>
    applyEnvelope(signal, (seconds) => {
        const edgeSeconds = Math.min(seconds, getDuration(signal) - seconds);
        return Math.sin((Math.PI / 2) * Math.min(edgeSeconds / fadeSeconds, 1));
    });

/** `filter` is an ffmpeg filter graph. */
const filterSignal = (signal, filter) =>
    renderSignal([...RAW_INPUT, "-filter_complex", filter], signal);

/** Changes speed and pitch together. */
const changePlaybackRate = (signal, rate) =>
    filterSignal(signal, `asetrate=${Math.round(rate * SAMPLE_RATE)}`);

/** Adds `clip` to `target` in place, wrapping at its end. `pan` is in -1..1. */
const addClip = (target, clip, { startSeconds = 0, gain = 1, pan = 0 } = {}) => {
    const startIndex = getSampleIndex(startSeconds);
    const channelGains = [gain * Math.sqrt(1 - pan), gain * Math.sqrt(1 + pan)];

    for (let index = 0; index < clip.length; index++) {
        target[(startIndex + index) % target.length] +=
            clip[index] * channelGains[index % CHANNEL_COUNT];
    }
};

module.exports = {
    addClip,
    applyEnvelope,
    changePlaybackRate,
    createSilence,
    fadeEdges,
    filterSignal,
    getDuration,
    sliceSignal,
    synthesizeSignal
};
