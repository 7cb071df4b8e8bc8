const { execFileSync } = require("node:child_process");

// A signal is a Float32Array of interleaved stereo samples. A loop is a cyclic signal.
const SAMPLE_RATE = 44100;
const CHANNEL_COUNT = 2;
const RAW_FORMAT = ["-f", "f32le", "-ar", `${SAMPLE_RATE}`, "-ac", `${CHANNEL_COUNT}`];
const RAW_INPUT = [...RAW_FORMAT, "-i", "-"];

const runFfmpeg = (ffmpegArguments, input) =>
    execFileSync("ffmpeg", ["-v", "error", "-y", ...ffmpegArguments], {
        input,
        maxBuffer: 2 ** 30
    });

/** Runs ffmpeg and returns its output as a signal. */
const renderSignal = (ffmpegArguments, input) => {
    const bytes = runFfmpeg([...ffmpegArguments, ...RAW_FORMAT, "-"], input);
    return new Float32Array(new Uint8Array(bytes).buffer);
};

const decodeFile = (filePath) => renderSignal(["-i", filePath]);

module.exports = {
    CHANNEL_COUNT,
    RAW_INPUT,
    SAMPLE_RATE,
    decodeFile,
    renderSignal,
    runFfmpeg
};
