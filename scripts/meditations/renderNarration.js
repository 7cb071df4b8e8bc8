const assert = require("node:assert/strict");
const { execFileSync } = require("node:child_process");

const {
    addClip,
    createSilence,
    filterSignal,
    getDuration
} = require("../audio/dsp/signal");
const { CHANNEL_COUNT, SAMPLE_RATE } = require("../audio/pcm");
const { synthesizeSpeech } = require("./synthesizeSpeech");

const INTRO_SECONDS = 5;
const MAX_PAUSE_DEVIATION = 0.2;
const VOICE_FILTER =
    "highpass=80,equalizer=f=3200:g=-2,deesser=i=0.3,acompressor=threshold=0.02:ratio=2:attack=5";
const SOX_FORMAT = `-t f32 -r ${SAMPLE_RATE} -c ${CHANNEL_COUNT} -`;
// Reverberance, damping, room scale and stereo depth in percent; pre-delay in ms; wet gain in dB.
const SOX_REVERB = "reverb 25 60 50 0 15 -6";

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/** Adds `startSeconds` to each cue, scaling the pauses so that the cues fill `spanSeconds`. */
const scheduleCues = (cues, spanSeconds) => {
    const speechSeconds = cues.map(({ speech }) => getDuration(speech));
    const pauseSeconds = cues.map((cue) => cue.pauseSeconds);
    const pauseScale = (spanSeconds - sumValues(speechSeconds)) / sumValues(pauseSeconds);
    assert.ok(
        Math.abs(pauseScale - 1) <= MAX_PAUSE_DEVIATION,
        `pauseScale must be within ${MAX_PAUSE_DEVIATION} of 1, received ${pauseScale}`
    );

    return cues.map((cue, index) => ({
        ...cue,
        // The app tracks the position in whole seconds.
        startSeconds: Math.round(
            INTRO_SECONDS +
                sumValues(speechSeconds.slice(0, index)) +
                sumValues(pauseSeconds.slice(0, index)) * pauseScale
        )
    }));
};

const applyVoiceEffects = (signal) => {
    const reverberated = execFileSync(
        "sox",
        `${SOX_FORMAT} ${SOX_FORMAT} ${SOX_REVERB}`.split(" "),
        {
            input: signal,
            maxBuffer: Infinity
        }
    );
    return filterSignal(reverberated, VOICE_FILTER);
};

/** Returns `{ signal, captions }`. The voice ends `outroSeconds` before `durationSeconds`. */
const renderNarration = ({ cues, durationSeconds, outroSeconds }) => {
    const scheduledCues = scheduleCues(
        cues.map((cue) => ({ ...cue, speech: synthesizeSpeech(cue.text) })),
        durationSeconds - INTRO_SECONDS - outroSeconds
    );
    const signal = createSilence(durationSeconds);
    for (const { speech, startSeconds } of scheduledCues)
        addClip(signal, speech, { startSeconds });

    return {
        signal: applyVoiceEffects(signal),
        captions: scheduledCues.map(({ startSeconds, text }) => ({ startSeconds, text }))
    };
};

module.exports = { renderNarration };
