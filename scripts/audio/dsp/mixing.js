const { convertDbToGain } = require("../../../src/domain/sounds/loudness.js");
const { filterLoop } = require("./loop");
const { measureLoudness } = require("./measureLoudness");
const { buildNoiseGraph } = require("./noise");
const { addClip } = require("./signal");

const REFERENCE_LUFS = -23;
// Leaves headroom for the overshoot of AAC encoding.
const LIMITER_CEILING_DB = -3;

const getNormalizationGain = (signal, loudnessLufs) =>
    convertDbToGain(loudnessLufs - measureLoudness(signal));

/** Sums `[{ loop, levelDb }]`, where `levelDb` is a loudness relative to the other layers. */
const mixLayers = (layers) => {
    const mix = new Float32Array(layers[0].loop.length);
    for (const { loop, levelDb } of layers) {
        addClip(mix, loop, {
            gain: getNormalizationGain(loop, REFERENCE_LUFS + levelDb)
        });
    }
    return mix;
};

/** Convolves with noise that decays by 60 dB in `decaySeconds`. The tail wraps around. */
const addReverb = (loop, { decaySeconds, levelDb, random }) => {
    const impulseResponse = [
        buildNoiseGraph({ color: "white", durationSeconds: decaySeconds, random }),
        `aeval='val(ch)*min(t/0.03,1)*pow(0.001,t/${decaySeconds})':c=same`,
        "lowpass=4500:poles=1"
    ].join(",");
    const reverb = filterLoop(
        loop,
        `${impulseResponse}[response];[0][response]afir=gtype=gn`
    );

    return mixLayers([
        { loop, levelDb: 0 },
        { loop: reverb, levelDb }
    ]);
};

/** Scales `loop` to `loudnessLufs` and limits its peaks. */
const normalizeLoop = (loop, loudnessLufs) => {
    const gain = getNormalizationGain(loop, loudnessLufs);
    const limit = convertDbToGain(LIMITER_CEILING_DB);
    return filterLoop(
        loop,
        `volume=${gain},alimiter=limit=${limit}:attack=2:release=20:level=false`
    );
};

module.exports = { addReverb, mixLayers, normalizeLoop };
