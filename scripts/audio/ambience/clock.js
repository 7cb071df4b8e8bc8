const { addReverb, mixLayers } = require("../dsp/mixing");
const { createNoiseLoop } = require("../dsp/noise");
const { pickInteger } = require("../dsp/randomValues");
const { addClip, createSilence, fadeEdges, sliceSignal } = require("../dsp/signal");
const { loadRecording } = require("./recordings");

const RECORDED_TICK_SECONDS = 0.3752;
const RECORDED_PAIR_COUNT = 9;

const cutTick = (recording, tickIndex) => {
    const startSeconds = tickIndex * RECORDED_TICK_SECONDS;
    return fadeEdges(sliceSignal(recording, startSeconds, startSeconds + 0.3), 0.02);
};

/** Slows the recorded clock to one tick a second, keeping its tick-tock alternation. */
const createClock = (context) => {
    const { durationSeconds, random } = context;
    const recording = loadRecording(
        "clock.ogg",
        "highpass=200,highpass=200,lowpass=7000"
    );
    const tickCount = 2 * Math.round(durationSeconds / 2);
    const ticks = createSilence(durationSeconds);

    for (let index = 0; index < tickCount; index++) {
        const pairIndex = pickInteger(random, 0, RECORDED_PAIR_COUNT - 1);
        addClip(ticks, cutTick(recording, 2 * pairIndex + (index % 2)), {
            startSeconds: ((index + 0.25) * durationSeconds) / tickCount
        });
    }
    const roomTone = createNoiseLoop({ ...context, color: "brown", bandHz: [60, 500] });

    return mixLayers([
        {
            loop: addReverb(ticks, { decaySeconds: 0.6, levelDb: -9, random }),
            levelDb: 0
        },
        { loop: roomTone, levelDb: -24 }
    ]);
};

module.exports = { createClock };
