const { addReverb, mixLayers } = require("../dsp/mixing");
const {
    createRandomEnvelope,
    pickItem,
    pickNumber,
    pickStartTimes
} = require("../dsp/randomValues");
const { addClip, createSilence } = require("../dsp/signal");
const { synthesizeBell } = require("../dsp/synthesizeBell");
const { createWind } = require("./wind");

// A pentatonic scale from D5.
const TUBE_FREQUENCIES_HZ = [587.3, 659.3, 740, 880, 987.8, 1174.7];
// The modes of a free tube. The detuned fundamental makes it beat slowly.
const TUBE_PARTIALS = [
    { ratio: 1, gain: 0.2, decayRate: 0.8 },
    { ratio: 1.002, gain: 0.06, decayRate: 0.8 },
    { ratio: 2.756, gain: 0.09, decayRate: 1.8 },
    { ratio: 5.404, gain: 0.03, decayRate: 4.5 },
    { ratio: 8.933, gain: 0.012, decayRate: 10 }
];

const createWindChimes = (context) => {
    const { durationSeconds, random } = context;
    const tubes = TUBE_FREQUENCIES_HZ.map((frequencyHz, index) => ({
        clip: synthesizeBell({
            frequencyHz,
            partials: TUBE_PARTIALS,
            durationSeconds: 10
        }),
        pan: index / (TUBE_FREQUENCIES_HZ.length - 1) - 0.5
    }));
    const getGust = createRandomEnvelope({ ...context, intervalSeconds: 3 });
    const startTimes = pickStartTimes({ ...context, intervalSeconds: 0.3, jitter: 0.8 });
    const strikes = createSilence(durationSeconds);

    for (const startSeconds of startTimes) {
        const strikeProbability = 0.25 + 0.65 * getGust(startSeconds) ** 2;
        if (random() < strikeProbability) {
            const { clip, pan } = pickItem(random, tubes);
            addClip(strikes, clip, {
                startSeconds,
                gain: pickNumber(random, 0.35, 1),
                pan
            });
        }
    }

    return mixLayers([
        {
            loop: addReverb(strikes, { decaySeconds: 2, levelDb: -10, random }),
            levelDb: 0
        },
        { loop: createWind(context), levelDb: -24 }
    ]);
};

module.exports = { createWindChimes };
