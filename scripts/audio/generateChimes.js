const path = require("node:path");

const { NOTIFICATION_DIRECTORY } = require("./audioPaths");
const { addClip, createSilence } = require("./dsp/signal");
const { synthesizeBell } = require("./dsp/synthesizeBell");
const { parseMelody } = require("./music/notation");
const { RAW_INPUT, runFfmpeg } = require("./pcm");

// iOS replaces a notification sound of 30 s or more with its default.
const DURATION_SECONDS = 28;
const MELODY = "C5 E5 G5 C6 G5 D6 C6:2 D5 F5 A5 D6 C6 G5 E5:2";
const REPETITION_COUNT = 4;
const BEAT_SECONDS = 0.4;
const PARTIALS = [
    { ratio: 1, gain: 0.42, decayRate: 3 },
    { ratio: 2, gain: 0.12, decayRate: 6 },
    { ratio: 3, gain: 0.04, decayRate: 9 }
];

const synthesizeChime = () => {
    const chime = createSilence(DURATION_SECONDS);
    const { notes } = parseMelody(Array(REPETITION_COUNT).fill(MELODY).join(" "));

    for (const { pitch, startBeat } of notes) {
        const frequencyHz = 440 * 2 ** ((pitch - 69) / 12);
        const bell = synthesizeBell({
            frequencyHz,
            partials: PARTIALS,
            durationSeconds: 2.4
        });
        addClip(chime, bell, { startSeconds: startBeat * BEAT_SECONDS });
    }
    return chime;
};

/** Writes the sounds that the operating system plays with a notification. */
const generateChimes = () => {
    const chime = synthesizeChime();
    const variants = {
        normal: chime,
        attenuated: chime.map((sample) => sample * 0.15),
        silent: createSilence(1)
    };

    for (const [name, signal] of Object.entries(variants)) {
        const outputPath = path.join(NOTIFICATION_DIRECTORY, `chime_${name}.wav`);
        const filter = "pan=mono|c0=c0,aresample=22050";
        runFfmpeg([...RAW_INPUT, "-af", filter, "-bitexact", outputPath], signal);
    }
};

module.exports = { generateChimes };
