const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");

// Each line is one caption, followed by the pause after it in seconds: "Breathe in. [4]".
const CUE_PATTERN = /^(.+) \[(\d+)\]$/;

const parseCue = (line) => {
    assert.match(line, CUE_PATTERN);
    const [, text, pauseSeconds] = line.match(CUE_PATTERN);
    return { text, pauseSeconds: Number(pauseSeconds) };
};

/** Returns the cues of a meditation, each `{ text, pauseSeconds }`. */
const readTranscript = (meditationId) =>
    fs
        .readFileSync(path.join(__dirname, "transcripts", `${meditationId}.txt`), "utf8")
        .match(/.+/g)
        .map(parseCue);

module.exports = { readTranscript };
