const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

const { writeMidi } = require("midi-file");

const { SAMPLE_RATE, decodeFile } = require("../pcm");

// The default is the path in Debian's musescore-general-soundfont-lossless package.
const SOUNDFONT_PATH =
    process.env.SOUNDFONT_PATH ?? "/usr/share/sounds/sf2/MuseScore_General_Full.sf2";
// At the MIDI default of 120 bpm, one tick is one millisecond.
const TICKS_PER_BEAT = 500;
const TICKS_PER_SECOND = 1000;
const BANK_SELECT_CONTROLLER = 0;
const RELEASE_SECONDS = 6;

const encodeMidi = (notes, { bank, program }) => {
    const noteEvents = notes
        .flatMap(({ pitch, velocity, startSeconds, endSeconds }) => [
            { type: "noteOn", noteNumber: pitch, velocity, seconds: startSeconds },
            { type: "noteOff", noteNumber: pitch, velocity, seconds: endSeconds }
        ])
        .sort((first, second) => first.seconds - second.seconds);
    const events = [
        {
            type: "controller",
            controllerType: BANK_SELECT_CONTROLLER,
            value: bank,
            seconds: 0
        },
        { type: "programChange", programNumber: program, seconds: 0 },
        ...noteEvents,
        { type: "endOfTrack", seconds: noteEvents.at(-1).seconds + RELEASE_SECONDS }
    ];
    const ticks = events.map(({ seconds }) => Math.round(seconds * TICKS_PER_SECOND));
    const track = events.map((event, index) => ({
        ...event,
        channel: 0,
        deltaTime: ticks[index] - (ticks[index - 1] ?? 0)
    }));

    return Buffer.from(
        writeMidi({
            header: { format: 0, ticksPerBeat: TICKS_PER_BEAT },
            tracks: [track]
        })
    );
};

/** Renders `notes` on one `instrument` with FluidSynth, without effects. */
const renderNotes = (notes, instrument) => {
    // FluidSynth substitutes its default soundfont for a missing one.
    fs.accessSync(SOUNDFONT_PATH);

    const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "slowdawn-"));
    const midiPath = path.join(temporaryDirectory, "track.mid");
    const wavPath = path.join(temporaryDirectory, "track.wav");

    try {
        fs.writeFileSync(midiPath, encodeMidi(notes, instrument));
        execFileSync("fluidsynth", [
            ...["--no-midi-in", "--no-shell", "--reverb=0", "--chorus=0", "--gain=2"],
            ...["-o", "synth.dynamic-sample-loading=1", "-o", "synth.lock-memory=0"],
            ...[`--sample-rate=${SAMPLE_RATE}`, "--audio-file-format=float"],
            ...[`--fast-render=${wavPath}`, SOUNDFONT_PATH, midiPath]
        ]);
        return decodeFile(wavPath);
    } finally {
        fs.rmSync(temporaryDirectory, { recursive: true });
    }
};

module.exports = { renderNotes };
