const { spawnSync } = require("node:child_process");

const { RAW_INPUT } = require("../pcm");

// The ebur128 filter reports only to stderr, which runFfmpeg does not return.
const readSummaryValue = ({ signal, peakMode, label }) => {
    const filter = `ebur128=framelog=verbose:peak=${peakMode}`;
    const { error, stderr } = spawnSync(
        "ffmpeg",
        [...RAW_INPUT, "-nostats", "-af", filter, "-f", "null", "-"],
        { input: signal, encoding: "utf8" }
    );
    if (error) throw error;

    const [, value] = stderr.match(new RegExp(` ${label}: +(\\S+)`));
    return Number(value.replace("inf", "Infinity"));
};

/** Returns the integrated loudness in LUFS. */
const measureLoudness = (signal) =>
    readSummaryValue({ signal, peakMode: "none", label: "I" });

/** Returns the true peak in dBTP. */
const measureTruePeak = (signal) =>
    readSummaryValue({ signal, peakMode: "true", label: "Peak" });

module.exports = { measureLoudness, measureTruePeak };
