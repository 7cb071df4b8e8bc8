const { createGranularLoop } = require("../dsp/createGranularLoop");
const { addReverb, mixLayers } = require("../dsp/mixing");
const { createNoiseLoop } = require("../dsp/noise");
const {
    pickInteger,
    pickItem,
    pickNumber,
    pickStartTimes
} = require("../dsp/randomValues");
const {
    addClip,
    changePlaybackRate,
    createSilence,
    fadeEdges,
    getDuration,
    sliceSignal
} = require("../dsp/signal");
const { loadRecording } = require("./recordings");

// The recordings are 20 and 35 dB below the wake loudness, so their noise must be removed.
const CHORUS_FILTER = [
    "volume=15dB,highpass=2000,highpass=2000,afftdn=nr=30:nf=-28",
    "acompressor=threshold=-30dB:ratio=2.5:attack=2:release=60"
].join(",");
const SONG_FILTER = [
    "volume=30dB,highpass=1800,highpass=1800,afftdn=nr=30:nf=-23",
    "lowpass=4000,lowpass=4000,pan=mono|c0<c0+c1"
].join(",");

// A song is a run of falling whistles and then a run of rising ones.
const SYLLABLE_TYPES = [
    {
        rangesSeconds: [
            [7.8, 8.36],
            [8.36, 8.9]
        ],
        gain: 1,
        maxCount: 3
    },
    {
        rangesSeconds: [
            [5.48, 5.82],
            [5.82, 6.18]
        ],
        gain: 2.2,
        maxCount: 5
    }
];
const SINGERS = [
    { playbackRate: 1, intervalSeconds: 7, pan: -0.4, gain: 1 },
    { playbackRate: 0.84, intervalSeconds: 10, pan: 0.6, gain: 0.6 },
    { playbackRate: 1.14, intervalSeconds: 13, pan: 0.1, gain: 0.3 }
];

const composeSong = (syllableTypes, random) =>
    syllableTypes.flatMap(({ clips, gain, maxCount }) =>
        Array.from({ length: pickInteger(random, 1, maxCount) }, () => ({
            clip: pickItem(random, clips),
            gain: gain * pickNumber(random, 0.65, 1)
        }))
    );

const createSongLoop = ({ durationSeconds, random }) => {
    const loop = createSilence(durationSeconds);
    const recording = loadRecording("birds-twitter.ogg", SONG_FILTER);

    for (const { playbackRate, intervalSeconds, pan, gain: singerGain } of SINGERS) {
        const cutSyllable = (range) =>
            changePlaybackRate(
                fadeEdges(sliceSignal(recording, ...range), 0.04),
                playbackRate
            );
        const syllableTypes = SYLLABLE_TYPES.map((type) => ({
            ...type,
            clips: type.rangesSeconds.map(cutSyllable)
        }));
        const startTimes = pickStartTimes({
            intervalSeconds,
            jitter: 0.45,
            durationSeconds,
            random
        });

        for (let startSeconds of startTimes) {
            for (const { clip, gain } of composeSong(syllableTypes, random)) {
                addClip(loop, clip, { startSeconds, gain: gain * singerGain, pan });
                startSeconds += getDuration(clip) + pickNumber(random, 0, 0.05);
            }
        }
    }
    return loop;
};

const createMorningBirds = (context) => {
    const chorus = createGranularLoop({
        ...context,
        clips: [loadRecording("birds.ogg", CHORUS_FILTER)],
        grainSeconds: 5,
        // Lower rates move the 5-8 kHz calls to where they are softer and easier to hear.
        playbackRates: [0.64, 0.72, 0.8, 0.9, 1],
        pans: [-0.7, 0.7]
    });
    const birds = mixLayers([
        { loop: createSongLoop(context), levelDb: 0 },
        { loop: chorus, levelDb: -4 }
    ]);
    const breeze = createNoiseLoop({ ...context, color: "pink", bandHz: [150, 900] });

    return mixLayers([
        {
            loop: addReverb(birds, { ...context, decaySeconds: 1.3, levelDb: -10 }),
            levelDb: 0
        },
        { loop: breeze, levelDb: -28 }
    ]);
};

module.exports = { createMorningBirds };
