const path = require("node:path");

const { CHANNEL_COUNT, RAW_FORMAT, SAMPLE_RATE, runFfmpeg } = require("./pcm");

const OUTPUT_DIRECTORY = path.join(__dirname, "../../assets/audio/notifications");
// iOS replaces a notification sound of 30 s or more with its default.
const DURATION_SECONDS = 28;
const NOTE_INTERVAL_SECONDS = 0.4;
const NOTE_DURATION_SECONDS = 2.4;
const MELODY_PITCHES = [
    72,
    76,
    79,
    84,
    79,
    86,
    84,
    null,
    74,
    77,
    81,
    86,
    84,
    79,
    76,
    null
];
const PARTIAL_GAINS = [0.42, 0.12, 0.04];

const addNote = (signal, pitch, startSeconds) => {
    const frequency = 440 * 2 ** ((pitch - 69) / 12);
    const startIndex = Math.round(startSeconds * SAMPLE_RATE) * CHANNEL_COUNT;

    for (
        let index = 0;
        index < NOTE_DURATION_SECONDS * SAMPLE_RATE * CHANNEL_COUNT;
        index++
    ) {
        const seconds = Math.floor(index / CHANNEL_COUNT) / SAMPLE_RATE;
        const attack = Math.min(seconds / 0.006, 1);
        PARTIAL_GAINS.forEach((gain, partialIndex) => {
            const harmonic = partialIndex + 1;
            signal[startIndex + index] +=
                gain *
                attack *
                Math.exp(-3 * harmonic * seconds) *
                Math.sin(2 * Math.PI * frequency * harmonic * seconds);
        });
    }
};

const signal = new Float32Array(DURATION_SECONDS * SAMPLE_RATE * CHANNEL_COUNT);
const noteCount = Math.floor(
    (DURATION_SECONDS - NOTE_DURATION_SECONDS) / NOTE_INTERVAL_SECONDS
);

for (let noteIndex = 0; noteIndex < noteCount; noteIndex++) {
    const pitch = MELODY_PITCHES[noteIndex % MELODY_PITCHES.length];
    if (pitch) addNote(signal, pitch, noteIndex * NOTE_INTERVAL_SECONDS);
}

const variants = {
    normal: signal,
    attenuated: signal.map((sample) => sample * 0.15),
    silent: new Float32Array(SAMPLE_RATE * CHANNEL_COUNT)
};

for (const [name, variantSignal] of Object.entries(variants)) {
    const outputPath = path.join(OUTPUT_DIRECTORY, `chime_${name}.wav`);
    const filter = "pan=mono|c0=c0,aresample=22050";
    runFfmpeg(
        [...RAW_FORMAT, "-i", "-", "-af", filter, "-bitexact", outputPath],
        variantSignal
    );
}
