const { execFileSync } = require("node:child_process");

// A signal is a Float32Array of interleaved stereo samples.
const SAMPLE_RATE = 44100;
const CHANNEL_COUNT = 2;
const RAW_FORMAT = ["-f", "f32le", "-ar", `${SAMPLE_RATE}`, "-ac", `${CHANNEL_COUNT}`];

const runFfmpeg = (ffmpegArguments, input) =>
    execFileSync("ffmpeg", ["-v", "error", "-y", ...ffmpegArguments], {
        input,
        maxBuffer: 2 ** 30
    });

const toSignal = (bytes) => new Float32Array(Uint8Array.from(bytes).buffer);

const decodeFile = (filePath) =>
    toSignal(runFfmpeg(["-i", filePath, ...RAW_FORMAT, "-"]));

module.exports = { CHANNEL_COUNT, RAW_FORMAT, SAMPLE_RATE, decodeFile, runFfmpeg };
