const { addReverb, mixLayers } = require("../dsp/mixing");
const { createNoiseLoop } = require("../dsp/noise");
const {
    createRandomEnvelope,
    pickNumber,
    pickStartTimes
} = require("../dsp/randomValues");
const { addClip, createSilence, synthesizeSignal } = require("../dsp/signal");

const PULSES_PER_CHIRP = 4;
// The frequency falls by this fraction during each pulse.
const PULSE_GLIDE = 0.04;
const CRICKETS = [
    { frequencyHz: 3900, pulseSeconds: 0.036, intervalSeconds: 0.61, pan: -0.6, gain: 1 },
    {
        frequencyHz: 4250,
        pulseSeconds: 0.032,
        intervalSeconds: 0.52,
        pan: 0.7,
        gain: 0.7
    },
    {
        frequencyHz: 4550,
        pulseSeconds: 0.029,
        intervalSeconds: 0.47,
        pan: 0.1,
        gain: 0.4
    },
    {
        frequencyHz: 4900,
        pulseSeconds: 0.027,
        intervalSeconds: 0.41,
        pan: -0.9,
        gain: 0.3
    }
];

const synthesizeChirp = (frequencyHz, pulseSeconds) =>
    synthesizeSignal(PULSES_PER_CHIRP * pulseSeconds, (seconds) => {
        const progress = (seconds / pulseSeconds) % 1;
        const cycleCount =
            frequencyHz * pulseSeconds * progress * (1 - (PULSE_GLIDE * progress) / 2);
        return Math.sin(Math.PI * progress) ** 3 * Math.sin(2 * Math.PI * cycleCount);
    });

const createCrickets = (context) => {
    const chirps = createSilence(context.durationSeconds);

    for (const { frequencyHz, pulseSeconds, intervalSeconds, pan, gain } of CRICKETS) {
        const getLevel = createRandomEnvelope({ ...context, intervalSeconds: 6 });
        const getDrift = createRandomEnvelope({ ...context, intervalSeconds: 5 });

        for (const seconds of pickStartTimes({
            ...context,
            intervalSeconds,
            jitter: 0.08
        })) {
            const detune = pickNumber(context.random, 0.994, 1.006);
            addClip(chirps, synthesizeChirp(frequencyHz * detune, pulseSeconds), {
                startSeconds: seconds + 0.4 * getDrift(seconds),
                gain: gain * (0.3 + 0.7 * getLevel(seconds)),
                pan
            });
        }
    }
    const breeze = createNoiseLoop({ ...context, color: "pink", bandHz: [80, 600] });

    return mixLayers([
        {
            loop: addReverb(chirps, { ...context, decaySeconds: 1.1, levelDb: -6 }),
            levelDb: 0
        },
        { loop: breeze, levelDb: -14 }
    ]);
};

module.exports = { createCrickets };
