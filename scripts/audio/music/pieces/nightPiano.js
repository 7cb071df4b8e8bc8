const { INSTRUMENTS } = require("../instruments");
const { createChordPart, playMelody } = require("../notation");

const ANTECEDENT = [
    ["Db", "F5:1.5 Eb5:0.5 Ab4"],
    ["Ab/C", "Eb5:3"],
    ["Bbm7", "Db5:1.5 C5:0.5 F4"],
    ["Gbmaj7", "Bb4:3"],
    ["Db/F", "Ab4 Db5 F5"],
    ["Ebm7", "Gb5:1.5 F5:0.5 Db5"],
    ["Absus4", "Eb5:3"],
    ["Ab", "~:2 Ab4"]
];
const CONSEQUENT = [
    ["Db", "F5:1.5 Eb5:0.5 Ab4"],
    ["Ab/C", "Eb5:2 Ab5"],
    ["Bbm7", "F5:1.5 Eb5:0.5 Db5"],
    ["Gbmaj7", "Bb4:3"],
    ["Ebm7", "Bb4 Db5 F5"],
    ["Ab", "Eb5:2 C5"],
    ["Db", "Db5:3"],
    ["Db", "~:3"]
];
const BRIDGE = [
    ["Bbm7", "- Db5 F5"],
    ["Fm7", "Ab5:2 Eb5"],
    ["Gbmaj7", "F5 Gb5 Bb5"],
    ["Db/F", "Ab5:3"],
    ["Ebm7", "Gb5:1.5 F5:0.5 Eb5"],
    ["Db/F", "F5:2 Db5"],
    ["Gbm6", "Eb5:2 Db5"],
    ["Ab", "C5:3"]
];

const QUARTER_NOTE_PARTS = { melody: playMelody, arpeggio: createChordPart("0 1 2+3") };
const EIGHTH_NOTE_PARTS = {
    melody: playMelody,
    arpeggio: createChordPart("0 1 2 3 2 -")
};
const FULL_PARTS = { ...EIGHTH_NOTE_PARTS, strings: createChordPart("1+2+3") };

// A slow waltz in D flat major.
module.exports = {
    tempoBpm: 56,
    beatsPerBar: 3,
    filter: "highpass=50,lowpass=6000",
    reverb: { decaySeconds: 3.2, levelDb: -6 },
    chords: {
        Db: "Db3 Ab3 Eb4 F4",
        "Ab/C": "C3 Ab3 C4 Eb4",
        Bbm7: "Bb2 F3 Ab3 Db4",
        Gbmaj7: "Gb2 Db3 Bb3 F4",
        "Db/F": "F2 Db3 Ab3 Db4",
        Ebm7: "Eb2 Bb2 Gb3 Db4",
        Absus4: "Ab2 Eb3 Ab3 Db4",
        Ab: "Ab2 Eb3 Ab3 C4",
        Fm7: "F2 C3 Ab3 Eb4",
        Gbm6: "Gb2 Db3 A3 Eb4"
    },
    tracks: {
        melody: {
            instrument: INSTRUMENTS.mellowPiano,
            velocity: 50,
            keyTracking: 1,
            levelDb: 0
        },
        arpeggio: { instrument: INSTRUMENTS.mellowPiano, velocity: 42, levelDb: -3 },
        strings: { instrument: INSTRUMENTS.slowStrings, velocity: 45, levelDb: -14 }
    },
    sections: [
        { bars: ANTECEDENT, parts: QUARTER_NOTE_PARTS },
        { bars: CONSEQUENT, parts: EIGHTH_NOTE_PARTS },
        { bars: BRIDGE, parts: FULL_PARTS, velocityOffset: 2 },
        { bars: ANTECEDENT, parts: FULL_PARTS },
        { bars: CONSEQUENT, parts: QUARTER_NOTE_PARTS, velocityOffset: -2 }
    ]
};
