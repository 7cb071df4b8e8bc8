// Usage: npm run generate:sounds [-- ID...], where an ID is a catalogue id or "chimes".
// Needs ffmpeg, and for music FluidSynth with the MuseScore General soundfont.
const { crc32 } = require("node:zlib");

const catalogue = require("../../assets/audio/catalogue.json");
const { getTargetLoudness } = require("../../src/domain/sounds/loudness.js");
const { createRandom } = require("../../src/utils/createRandom.js");
const { getLoopPath } = require("./audioPaths");
const { roundLoopDuration } = require("./dsp/loop");
const { normalizeLoop } = require("./dsp/mixing");
const { encodeLoop } = require("./encodeLoop");
const { generateChimes } = require("./generateChimes");
const { LOOP_DEFINITIONS } = require("./loopDefinitions");

const generateLoop = (sound) => {
    const { createLoop, durationSeconds, isTonal } = LOOP_DEFINITIONS[sound.id];
    const loop = createLoop({
        durationSeconds: roundLoopDuration(durationSeconds),
        random: createRandom(crc32(sound.id))
    });

    encodeLoop({
        loop: normalizeLoop(loop, getTargetLoudness(sound)),
        isTonal,
        outputPath: getLoopPath(sound.id)
    });
};

const generators = new Map([
    ...catalogue.map((sound) => [sound.id, () => generateLoop(sound)]),
    ["chimes", generateChimes]
]);
const validIds = [...generators.keys()];
const requestedIds = process.argv.length > 2 ? process.argv.slice(2) : validIds;
const invalidIds = requestedIds.filter((id) => !generators.has(id));

if (invalidIds.length > 0) {
    console.error(
        `ID must be one of ${validIds.join(", ")}; received ${invalidIds.join(", ")}`
    );
    process.exit(1);
}

for (const id of requestedIds) {
    generators.get(id)();
    console.log(`Generated ${id}`);
}
