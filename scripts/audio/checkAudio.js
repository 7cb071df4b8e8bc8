// Usage: npm run check:audio. Needs ffmpeg.
const fs = require("node:fs");
const path = require("node:path");

const catalogue = require("../../assets/audio/catalogue.json");
const { AUDIO_DIRECTORY, NOTIFICATION_DIRECTORY, getLoopPath } = require("./audioPaths");
const { checkLoop, checkNotificationSound, checkTotalSize } = require("./check/checks");

const reportResults = (name, results) => {
    const failures = results.filter(({ isValid }) => !isValid);

    if (failures.length === 0) {
        console.log(`PASS ${name}: ${results.map(({ actual }) => actual).join(", ")}`);
    }
    for (const { actual, expected } of failures) {
        console.error(`FAIL ${name}: expected ${expected}, measured ${actual}`);
        process.exitCode = 1;
    }
};

for (const sound of catalogue) {
    reportResults(sound.id, checkLoop(getLoopPath(sound.id), sound));
}
for (const fileName of fs.readdirSync(NOTIFICATION_DIRECTORY)) {
    reportResults(
        fileName,
        checkNotificationSound(path.join(NOTIFICATION_DIRECTORY, fileName))
    );
}
reportResults("total size", checkTotalSize(AUDIO_DIRECTORY));
