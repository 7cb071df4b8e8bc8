const { CHANNEL_COUNT, RAW_FORMAT, SAMPLE_RATE, runFfmpeg } = require("./pcm");

const AAC_FRAME_LENGTH = 1024;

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
const encodeLoop = ({ signal, filter, outputPath }) => {
    const sampleCount = signal.length / CHANNEL_COUNT;
    const frameCount = sampleCount / AAC_FRAME_LENGTH;
    const stream = runFfmpeg(
        [
            ...RAW_FORMAT,
            "-i",
            "-",
            "-af",
            `aloop=loop=2:size=${sampleCount},${filter}`,
            ..."-c:a aac -aac_pns 0 -b:a 96k -f adts -".split(" ")
        ],
        signal
    );
    const frames = splitAdtsFrames(stream).slice(frameCount + 1, 2 * frameCount + 1);

    runFfmpeg(
        [
            ...`-itsoffset ${-AAC_FRAME_LENGTH / SAMPLE_RATE} -f aac -i - -c copy -movie_timescale ${SAMPLE_RATE} -movflags +faststart`.split(
                " "
            ),
            outputPath
        ],
        Buffer.concat([frames.at(-1), ...frames])
    );
};

module.exports = { AAC_FRAME_LENGTH, encodeLoop };
