const SEMITONES_BY_LETTER = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
const SEMITONES_BY_ACCIDENTAL = { "": 0, "#": 1, b: -1 };
const REST = "-";
const TIE = "~";

/** Converts a name such as "F#4" to a MIDI note number. */
const parsePitch = (name) => {
    const match = /^([A-G])([#b]?)(\d)$/.exec(name);
    if (!match) throw new Error(`name must be a pitch such as F#4, received "${name}"`);

    const [, letter, accidental, octave] = match;
    return (
        12 * (Number(octave) + 1) +
        SEMITONES_BY_LETTER[letter] +
        SEMITONES_BY_ACCIDENTAL[accidental]
    );
};

/**
 * Parses tokens of the form `symbol:beats`, such as "F5:1.5 Eb5:0.5 Ab4". A symbol is a
 * pitch, REST or TIE, and `beats` defaults to 1.
 */
const parseMelody = (melody) => {
    const notes = [];
    let beatCount = 0;

    for (const token of melody.split(" ")) {
        const [symbol, beats = 1] = token.split(":");
        const endBeat = beatCount + Number(beats);
        if (symbol === TIE) {
            notes.at(-1).endBeat = endBeat;
        } else if (symbol !== REST) {
            notes.push({ pitch: parsePitch(symbol), startBeat: beatCount, endBeat });
        }
        beatCount = endBeat;
    }
    return { notes, beatCount };
};

// A part maps a section's `bars`, each `[chordName, melody]`, to the notes of one track.

const playMelody = ({ bars, beatsPerBar }) => {
    const melody = bars.map(([, barMelody]) => barMelody).join(" ");
    const { notes, beatCount } = parseMelody(melody);
    const expectedBeatCount = bars.length * beatsPerBar;
    if (beatCount !== expectedBeatCount) {
        throw new Error(
            `melody must have ${expectedBeatCount} beats, received ${beatCount}: ${melody}`
        );
    }
    return notes;
};

/**
 * Returns a part that plays each bar's chord. The steps of `pattern` divide the bar
 * evenly. Each is REST or chord indexes joined by "+", held to the end of the bar.
 */
const createChordPart =
    (pattern) =>
    ({ bars, beatsPerBar, chords }) =>
        bars.flatMap(([chordName], barIndex) => {
            const pitches = chords[chordName].split(" ").map(parsePitch);

            return pattern.split(" ").flatMap((step, stepIndex, steps) => {
                if (step === REST) return [];
                return step.split("+").map((pitchIndex) => ({
                    pitch: pitches[pitchIndex],
                    startBeat: (barIndex + stepIndex / steps.length) * beatsPerBar,
                    endBeat: (barIndex + 1) * beatsPerBar
                }));
            });
        });

module.exports = { createChordPart, parseMelody, playMelody };
