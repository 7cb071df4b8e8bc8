// Usage: npm run generate:meditations [-- ID...], where an ID is a key of TRACKS.
// Needs ffmpeg, sox, hts_engine and Festival with the slt HTS voice.
const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");

const { AUDIO_DIRECTORY, getLoopPath } = require("../audio/audioPaths");
const { mixLayers } = require("../audio/dsp/mixing");
const { filterSignal } = require("../audio/dsp/signal");
const { CHANNEL_COUNT, RAW_INPUT, decodeFile, runFfmpeg } = require("../audio/pcm");
const { readTranscript } = require("./readTranscript");
const { renderNarration } = require("./renderNarration");

// Relative to the voice, which mixLayers levels to -23 LUFS.
const MUSIC_LEVEL_DB = -13;
const MUSIC_FILTER = "aformat=channel_layouts=mono,lowpass=2000,afade=t=in:d=3";
const LIMITER_FILTER = "alimiter=limit=0.4:level=false";
// On this material the fast coder without TNS has 4 to 9 dB less error than the default.
const ENCODER_ARGUMENTS = [
    ..."-ac 1 -ar 32000 -c:a aac -b:a 40k -cutoff 11000".split(" "),
    ..."-aac_coder fast -aac_tns 0 -bitexact -movflags +faststart".split(" ")
];

// A sleep track's fade includes its last sentences, so the voice recedes with the music.
const SLEEP_ENDING = { outroSeconds: 40, fadeOutSeconds: 100 };
const SHORT_ENDING = { outroSeconds: 8, fadeOutSeconds: 7 };

const TRACKS = {
    "body-scan": { durationMin: 12, musicId: "starlight", ...SLEEP_ENDING },
    "quiet-forest": { durationMin: 10, musicId: "moonlit-harp", ...SLEEP_ENDING },
    "let-the-day-go": { durationMin: 8, musicId: "night-piano", ...SHORT_ENDING },
    "soften-and-release": { durationMin: 6, musicId: "starlight", ...SHORT_ENDING },
    "first-light": { durationMin: 4, musicId: "sunrise-piano", ...SHORT_ENDING },
    "clear-start": { durationMin: 5, musicId: "moonlit-harp", ...SHORT_ENDING }
};

const renderMusic = (musicId, durationSeconds) => {
    const loop = decodeFile(getLoopPath(musicId));
    const repeatFilter = `aloop=loop=-1:size=${loop.length / CHANNEL_COUNT}`;
    return filterSignal(
        loop,
        `${repeatFilter},atrim=end=${durationSeconds},${MUSIC_FILTER}`
    );
};

const generateTrack = (id) => {
    assert.ok(id in TRACKS, `ID must be one of ${Object.keys(TRACKS)}; received ${id}`);

    const { durationMin, musicId, outroSeconds, fadeOutSeconds } = TRACKS[id];
    const durationSeconds = durationMin * 60;
    const { signal, captions } = renderNarration({
        cues: readTranscript(id),
        durationSeconds,
        outroSeconds
    });
    const mix = mixLayers([
        { loop: signal, levelDb: 0 },
        { loop: renderMusic(musicId, durationSeconds), levelDb: MUSIC_LEVEL_DB }
    ]);
    const filter = `${LIMITER_FILTER},afade=t=out:st=${durationSeconds - fadeOutSeconds}:d=${fadeOutSeconds}`;
    const basePath = path.join(AUDIO_DIRECTORY, "meditations", id);

    runFfmpeg(
        [...RAW_INPUT, "-af", filter, ...ENCODER_ARGUMENTS, `${basePath}.m4a`],
        mix
    );
    fs.writeFileSync(
        `${basePath}.json`,
        `${JSON.stringify({ durationMin, captions })}\n`
    );
    console.log(`Generated ${id}`);
};

const requestedIds =
    process.argv.length > 2 ? process.argv.slice(2) : Object.keys(TRACKS);
requestedIds.forEach(generateTrack);
