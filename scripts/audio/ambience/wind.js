const { crossfadeLoop, CROSSFADE_SECONDS } = require("../dsp/loop");
const { mixLayers } = require("../dsp/mixing");
const { createNoiseLoop } = require("../dsp/noise");
const { createRandomEnvelope } = require("../dsp/randomValues");
const { applyEnvelope, synthesizeSignal } = require("../dsp/signal");
const { SAMPLE_RATE } = require("../pcm");

// Higher bands follow the wind speed more steeply, so a gust is brighter as well as louder.
const BANDS = [
    { bandHz: [60, 300], exponent: 1, levelDb: -1 },
    { bandHz: [350, 800], exponent: 2, levelDb: 0 },
    { bandHz: [1200, 4000], exponent: 3, levelDb: -8 }
];
const MAX_RESONANCE_HZ = 720;
const RESONANCE_Q = 14;

/** Filters noise with a state-variable band-pass whose frequency follows `getSpeed`. */
const createResonanceLoop = ({ getSpeed, durationSeconds, random }) => {
    let lowPass = 0;
    let bandPass = 0;
    const signal = synthesizeSignal(durationSeconds + CROSSFADE_SECONDS, (seconds) => {
        const speed = getSpeed(seconds);
        const coefficient = (2 * Math.PI * MAX_RESONANCE_HZ * speed) / SAMPLE_RATE;
        lowPass += coefficient * bandPass;
        bandPass += coefficient * (random() - 0.5 - lowPass - bandPass / RESONANCE_Q);
        return bandPass * speed ** 2;
    });
    return crossfadeLoop(signal, durationSeconds);
};

const createWind = (context) => {
    const getGust = createRandomEnvelope({ ...context, intervalSeconds: 4.5 });
    const getTurbulence = createRandomEnvelope({ ...context, intervalSeconds: 0.7 });
    const getSpeed = (seconds) =>
        0.45 + 0.47 * getGust(seconds) + 0.08 * getTurbulence(seconds);
    const bandLayers = BANDS.map(({ bandHz, exponent, levelDb }) => ({
        loop: applyEnvelope(
            createNoiseLoop({ ...context, color: "pink", bandHz }),
            (seconds) => getSpeed(seconds) ** exponent
        ),
        levelDb
    }));

    return mixLayers([
        ...bandLayers,
        { loop: createResonanceLoop({ ...context, getSpeed }), levelDb: -3 }
    ]);
};

module.exports = { createWind };
