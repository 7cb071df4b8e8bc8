const { SAMPLE_RATE, renderSignal } = require("../pcm");
const { CROSSFADE_SECONDS, crossfadeLoop } = require("./loop");
const { pickInteger } = require("./randomValues");

/** Returns an ffmpeg source graph for noise with uncorrelated channels. */
const buildNoiseGraph = ({ color, durationSeconds, random }) => {
    const buildSource = () =>
        `anoisesrc=c=${color}:r=${SAMPLE_RATE}:d=${durationSeconds}:seed=${pickInteger(random, 1, 2 ** 30)}`;
    return `${buildSource()}[left];${buildSource()}[right];[left][right]join`;
};

/** `color` is "white", "pink" or "brown"; `bandHz` is `[low, high]`. */
const createNoiseLoop = ({ color, bandHz: [lowHz, highHz], durationSeconds, random }) => {
    const source = buildNoiseGraph({
        color,
        durationSeconds: durationSeconds + CROSSFADE_SECONDS,
        random
    });
    const noise = renderSignal([
        "-filter_complex",
        `${source},highpass=${lowHz},lowpass=${highHz}`
    ]);
    return crossfadeLoop(noise, durationSeconds);
};

module.exports = { buildNoiseGraph, createNoiseLoop };
