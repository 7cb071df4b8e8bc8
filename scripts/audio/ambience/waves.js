const { createGranularLoop } = require("../dsp/createGranularLoop");
const { mixLayers } = require("../dsp/mixing");
const { createNoiseLoop } = require("../dsp/noise");
const { pickNumber, pickStartTimes } = require("../dsp/randomValues");
const { addClip, createSilence, synthesizeSignal } = require("../dsp/signal");
const { loadRecording } = require("./recordings");

const SWELL_SECONDS = 24;
const BANDS = [
    { bandHz: [60, 350], delaySeconds: 0, minimumGain: 0.3, levelDb: -3 },
    { bandHz: [300, 1600], delaySeconds: 0.4, minimumGain: 0.12, levelDb: 0 },
    { bandHz: [1500, 6500], delaySeconds: 1, minimumGain: 0.05, levelDb: -4 }
];
const BACKWASH = { delaySeconds: 2.4, minimumGain: 0.15 };

const getSwellGain = (seconds, { riseSeconds, decaySeconds }) =>
    seconds < riseSeconds
        ? Math.sin(((Math.PI / 2) * seconds) / riseSeconds) ** 3
        : 1 / Math.cosh((seconds - riseSeconds) / decaySeconds);

const createSwells = ({ durationSeconds, random }) => {
    const startTimes = pickStartTimes({
        intervalSeconds: 8.5,
        jitter: 0.3,
        durationSeconds,
        random
    });

    return startTimes.map((startSeconds) => {
        const shape = {
            riseSeconds: pickNumber(random, 1.8, 2.8),
            decaySeconds: pickNumber(random, 1.3, 2)
        };
        return {
            envelope: synthesizeSignal(SWELL_SECONDS, (seconds) =>
                getSwellGain(seconds, shape)
            ),
            startSeconds,
            gain: pickNumber(random, 0.6, 1),
            pan: pickNumber(random, -0.35, 0.35)
        };
    });
};

const createWaves = (context) => {
    const swells = createSwells(context);
    const applySwells = (loop, { delaySeconds, minimumGain }) => {
        const gains = createSilence(context.durationSeconds).fill(minimumGain);
        for (const { envelope, startSeconds, gain, pan } of swells) {
            addClip(gains, envelope, {
                startSeconds: startSeconds + delaySeconds,
                gain,
                pan
            });
        }
        return loop.map((sample, index) => sample * gains[index]);
    };
    const surfLayers = BANDS.map(({ bandHz, levelDb, ...response }) => ({
        loop: applySwells(
            createNoiseLoop({ ...context, color: "pink", bandHz }),
            response
        ),
        levelDb
    }));
    const backwash = createGranularLoop({
        ...context,
        clips: [loadRecording("river.ogg", "highpass=500")],
        grainSeconds: 3
    });

    return mixLayers([
        ...surfLayers,
        { loop: applySwells(backwash, BACKWASH), levelDb: -8 }
    ]);
};

module.exports = { createWaves };
