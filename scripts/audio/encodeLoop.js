const { CHANNEL_COUNT, RAW_INPUT, SAMPLE_RATE, runFfmpeg } = require("./pcm");

const AAC_FRAME_LENGTH = 1024;

// "fast" has 15 dB less error on tonal sounds, but drops whole bands of noise-like ones.
// The optional coding tools are off because they add isolated clicks.
const buildEncoderOptions = (isTonal) => [
    ...["-c:a", "aac", "-b:a", "112k", "-aac_coder", isTonal ? "fast" : "twoloop"],
    ...["-aac_pns", "0", "-aac_tns", "0", "-aac_is", "0"]
];

const splitAdtsFrames = (stream) => {
    const frames = [];
    for (let offset = 0; offset < stream.length; offset += frames.at(-1).length) {
        const byteCount = (stream.readUIntBE(offset + 3, 3) >> 5) & 0x1fff;
        frames.push(stream.subarray(offset, offset + byteCount));
    }
    return frames;
};

/**
 * Encodes three periods and keeps the middle one, with its last frame as the priming
 * frame. The MDCT overlap then spans the seam, where plain AAC encoding leaves a click.
 */
const encodeLoop = ({ loop, isTonal, outputPath }) => {
    const sampleCount = loop.length / CHANNEL_COUNT;
    const frameCount = sampleCount / AAC_FRAME_LENGTH;
    const stream = runFfmpeg(
        [
            ...RAW_INPUT,
            ...["-af", `aloop=loop=2:size=${sampleCount}`],
            ...buildEncoderOptions(isTonal),
            ...["-bitexact", "-f", "adts", "-"]
        ],
        loop
    );
    const frames = splitAdtsFrames(stream).slice(frameCount + 1, 2 * frameCount + 1);

    runFfmpeg(
        [
            ...["-itsoffset", `${-AAC_FRAME_LENGTH / SAMPLE_RATE}`],
            ...["-f", "aac", "-i", "-", "-c", "copy", "-bitexact"],
            ...["-movie_timescale", `${SAMPLE_RATE}`, "-movflags", "+faststart"],
            outputPath
        ],
        Buffer.concat([frames.at(-1), ...frames])
    );
};

module.exports = { AAC_FRAME_LENGTH, encodeLoop };
