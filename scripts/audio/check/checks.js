const fs = require("node:fs");
const path = require("node:path");

const { getTargetLoudness } = require("../../../src/domain/sounds/loudness.js");
const { measureLoudness, measureTruePeak } = require("../dsp/measureLoudness");
const { getDuration } = require("../dsp/signal");
const { decodeFile } = require("../pcm");
const { findSeamDefects } = require("./findSeamDefects");

const MIN_AMBIENCE_SECONDS = 45;
const MIN_MUSIC_SECONDS = 90;
const LOUDNESS_TOLERANCE_LU = 2;
const MAX_TRUE_PEAK_DBTP = -1;
// iOS replaces a longer notification sound with its default.
const MAX_NOTIFICATION_SECONDS = 30;
const MAX_TOTAL_MEGABYTES = 45;

// Each check returns `[{ actual, expected, isValid }]`.

const compareToMaximum = (value, maximum, unit) => ({
    actual: `${value.toFixed(1)} ${unit}`,
    expected: `under ${maximum} ${unit}`,
    isValid: value < maximum
});

const checkLoop = (filePath, sound) => {
    const loop = decodeFile(filePath);
    const seconds = getDuration(loop);
    const minSeconds =
        sound.category === "music" ? MIN_MUSIC_SECONDS : MIN_AMBIENCE_SECONDS;
    const loudness = measureLoudness(loop);
    const targetLoudness = getTargetLoudness(sound);
    const seamDefects = findSeamDefects(loop);

    return [
        {
            actual: `${seconds.toFixed(1)} s`,
            expected: `at least ${minSeconds} s`,
            isValid: seconds >= minSeconds
        },
        {
            actual: `${loudness.toFixed(1)} LUFS`,
            expected: `${targetLoudness} ± ${LOUDNESS_TOLERANCE_LU} LUFS`,
            isValid: Math.abs(loudness - targetLoudness) <= LOUDNESS_TOLERANCE_LU
        },
        compareToMaximum(measureTruePeak(loop), MAX_TRUE_PEAK_DBTP, "dBTP"),
        {
            actual: `${seamDefects.join(" and ") || "no defect"} at the seam`,
            expected: "a continuous seam",
            isValid: seamDefects.length === 0
        }
    ];
};

const checkNotificationSound = (filePath) => [
    compareToMaximum(getDuration(decodeFile(filePath)), MAX_NOTIFICATION_SECONDS, "s")
];

const checkTotalSize = (directory) => {
    const byteCount = fs
        .readdirSync(directory, { recursive: true })
        .map((relativePath) => fs.statSync(path.join(directory, relativePath)))
        .filter((stats) => stats.isFile())
        .reduce((sum, { size }) => sum + size, 0);

    return [compareToMaximum(byteCount / 1e6, MAX_TOTAL_MEGABYTES, "MB")];
};

module.exports = { checkLoop, checkNotificationSound, checkTotalSize };
