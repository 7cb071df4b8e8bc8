const { createGranularLoop } = require("../dsp/createGranularLoop");
const { mixLayers } = require("../dsp/mixing");
const { createNoiseLoop } = require("../dsp/noise");
const { loadRecording } = require("./recordings");

const createStream = (context) =>
    createGranularLoop({
        ...context,
        // The trim removes each recording's own fades.
        clips: [1, 2, 3, 4].map((number) =>
            loadRecording(
                `stream-${number}.ogg`,
                "highpass=120,lowpass=9000,atrim=1.3:4.7"
            )
        ),
        grainSeconds: 1.6,
        pans: [-0.9, 0, 0.9]
    });

const createRiver = (context) =>
    createGranularLoop({
        ...context,
        clips: [loadRecording("river.ogg", "highpass=80")],
        grainSeconds: 3
    });

const createWaterfall = (context) => {
    const water = createGranularLoop({
        ...context,
        clips: [loadRecording("waterfall.ogg", "highpass=60,highshelf=f=2500:g=-8")],
        grainSeconds: 1.5,
        playbackRates: [1]
    });
    const rumble = createNoiseLoop({ ...context, color: "pink", bandHz: [60, 500] });

    return mixLayers([
        { loop: water, levelDb: 0 },
        { loop: rumble, levelDb: -5 }
    ]);
};

module.exports = { createRiver, createStream, createWaterfall };
