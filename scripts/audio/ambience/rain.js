const { createGranularLoop } = require("../dsp/createGranularLoop");
const { crossfadeLoop } = require("../dsp/loop");
const { addReverb, mixLayers } = require("../dsp/mixing");
const {
    addClip,
    changePlaybackRate,
    createSilence,
    fadeEdges
} = require("../dsp/signal");
const { buildTransientLimiter, loadRecording } = require("./recordings");

const createRain = ({ durationSeconds }) => {
    // The trim avoids an invalid packet at the end of the file.
    const filter = `atrim=0:58.5,highpass=60,lowpass=11000,${buildTransientLimiter(-17)}`;
    return crossfadeLoop(loadRecording("rain-steady.ogg", filter), durationSeconds);
};

const createThunderLoop = ({ durationSeconds, random }) => {
    const roll = loadRecording(
        "rain-heavy.ogg",
        "lowpass=450,lowpass=450,atrim=41:53,afade=out:st=47:d=6"
    );
    const clap = loadRecording("thunder-3.ogg", "highpass=150,lowpass=1400,volume=-19dB");
    const events = [
        { clip: roll, playbackRate: 1, startSeconds: 2, pan: -0.4 },
        { clip: clap, playbackRate: 0.45, startSeconds: 29, pan: 0.5 },
        { clip: roll, playbackRate: 0.72, startSeconds: 51, pan: 0.3, gain: 0.8 },
        { clip: clap, playbackRate: 0.34, startSeconds: 82, pan: -0.5, gain: 0.7 }
    ];
    const loop = createSilence(durationSeconds);

    for (const { clip, playbackRate, ...options } of events) {
        // The fade removes the attack, which would wake the listener.
        addClip(loop, fadeEdges(changePlaybackRate(clip, playbackRate), 2.5), options);
    }
    return addReverb(loop, { decaySeconds: 5, levelDb: -2, random });
};

const createThunderstorm = (context) => {
    // The recording's thunder starts at 42 s.
    const filter = `atrim=1:41,highpass=60,${buildTransientLimiter(-22)}`;
    const rain = createGranularLoop({
        ...context,
        clips: [loadRecording("rain-heavy.ogg", filter)],
        grainSeconds: 3,
        playbackRates: [1]
    });

    return mixLayers([
        { loop: rain, levelDb: 0 },
        { loop: createThunderLoop(context), levelDb: 3 }
    ]);
};

module.exports = { createRain, createThunderstorm };
