const { createGranularLoop } = require("../dsp/createGranularLoop");
const { mixLayers } = require("../dsp/mixing");
const { createNoiseLoop } = require("../dsp/noise");
const { buildTransientLimiter, loadRecording } = require("./recordings");

const createFireplace = (context) => {
    const flames = createGranularLoop({
        ...context,
        clips: [loadRecording("furnace.ogg", "highpass=70,highshelf=f=3500:g=-6")],
        grainSeconds: 3
    });
    const crackle = createGranularLoop({
        ...context,
        clips: [
            loadRecording(
                "fire-small.ogg",
                `highpass=300,lowpass=9000,${buildTransientLimiter(-9)}`
            )
        ],
        grainSeconds: 1,
        playbackRates: [0.7, 0.8, 0.9, 1, 1.1],
        pans: [-0.6, 0.6]
    });

    return mixLayers([
        { loop: flames, levelDb: 0 },
        { loop: crackle, levelDb: -5 }
    ]);
};

const createFan = (context) => {
    const motor = createGranularLoop({
        ...context,
        clips: [loadRecording("fan.ogg", "highpass=70")],
        grainSeconds: 0.4,
        playbackRates: [1]
    });
    const airflow = createNoiseLoop({ ...context, color: "pink", bandHz: [90, 1400] });

    return mixLayers([
        { loop: motor, levelDb: -2 },
        { loop: airflow, levelDb: 0 }
    ]);
};

const createRecordHiss = (context) => {
    const crackle = createGranularLoop({
        ...context,
        clips: [
            loadRecording(
                "vinyl-hiss.flac",
                `highpass=200,volume=12dB,${buildTransientLimiter(-14)}`
            )
        ],
        grainSeconds: 1.5,
        pans: [-0.5, 0.5]
    });
    const hiss = createNoiseLoop({ ...context, color: "pink", bandHz: [200, 6000] });

    return mixLayers([
        { loop: crackle, levelDb: 0 },
        { loop: hiss, levelDb: -12 }
    ]);
};

module.exports = { createFan, createFireplace, createRecordHiss };
