const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

const { renderSignal } = require("../audio/pcm");

// The location of the voice in Debian's festvox-us-slt-hts package.
const VOICE_PATH =
    "/usr/share/festival/voices/us/cmu_us_slt_arctic_hts/hts/cmu_us_slt_arctic_hts.htsvoice";
// 85% speed, one semitone lower, a light post-filter and 3 dB of headroom.
const ENGINE_ARGUMENTS = ["-m", VOICE_PATH, ..."-r 0.85 -fm -1 -b 0.1 -g -3".split(" ")];
const SENTENCE_GAP_SECONDS = 0.8;

// Festival writes only the phonetic labels, because speed and pitch are hts_engine options.
const synthesizeSentence = (sentence, temporaryDirectory) => {
    const labelPath = path.join(temporaryDirectory, "sentence.lab");
    const wavePath = path.join(temporaryDirectory, "sentence.wav");

    execFileSync("festival", [
        "--batch",
        "(voice_cmu_us_slt_arctic_hts)",
        `(hts_dump_feats (SynthText ${JSON.stringify(sentence)}) hts_feats_list "${labelPath}")`
    ]);
    execFileSync("hts_engine", [...ENGINE_ARGUMENTS, "-ow", wavePath, labelPath]);
    return renderSignal(["-i", wavePath, "-af", `apad=pad_dur=${SENTENCE_GAP_SECONDS}`]);
};

/** Returns `text` as a signal, with a short gap after each sentence. */
const synthesizeSpeech = (text) => {
    const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "speech-"));
    try {
        const sentences = text.split(/(?<=[.?]) /);
        return Float32Array.from(
            sentences.flatMap((sentence) => [
                ...synthesizeSentence(sentence, temporaryDirectory)
            ])
        );
    } finally {
        fs.rmSync(temporaryDirectory, { recursive: true });
    }
};

module.exports = { synthesizeSpeech };
