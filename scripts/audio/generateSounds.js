const path = require("node:path");

const { AAC_FRAME_LENGTH, encodeLoop } = require("./encodeLoop");
const { CHANNEL_COUNT, decodeFile } = require("./pcm");

const OUTPUT_DIRECTORY = path.join(__dirname, "../../assets/audio/sounds");
const LOOP_SAMPLE_COUNT = 2400 * AAC_FRAME_LENGTH;

const SOUNDS = [
    { id: "morning-birds", recordings: ["birds"], layerCount: 7, gainDb: 20 },
    {
        id: "stream",
        recordings: ["stream-1", "stream-2", "stream-3", "stream-4"],
        layerCount: 31,
        gainDb: 7
    }
];

/** Overlaps windowed recordings at uneven offsets, wrapping around the loop's end. */
const layerRecordings = ({ recordings, layerCount }) => {
    const clips = recordings.map((name) =>
        decodeFile(path.join(__dirname, "recordings", `${name}.ogg`))
    );
    const signal = new Float32Array(LOOP_SAMPLE_COUNT * CHANNEL_COUNT);

    for (let layerIndex = 0; layerIndex < layerCount; layerIndex++) {
        const clip = clips[layerIndex % clips.length];
        const position = (layerIndex + 0.4 * Math.sin(layerIndex) ** 2) / layerCount;
        const offset = Math.floor(position * LOOP_SAMPLE_COUNT) * CHANNEL_COUNT;
        clip.forEach((sample, index) => {
            signal[(offset + index) % signal.length] +=
                sample * Math.sin((Math.PI * index) / clip.length);
        });
    }
    return signal;
};

for (const sound of SOUNDS) {
    encodeLoop({
        signal: layerRecordings(sound),
        filter: `highpass=120,volume=${sound.gainDb}dB,alimiter=limit=0.7:level=false`,
        outputPath: path.join(OUTPUT_DIRECTORY, `${sound.id}.m4a`)
    });
}
