const { INSTRUMENTS } = require("../instruments");
const { createChordPart, playMelody } = require("../notation");

const ANTECEDENT = [
    ["G", "B4:0.5 D5:0.5 G5:1.5 A5:0.5 B5"],
    ["Cadd9", "A5:1.5 G5:0.5 E5:2"],
    ["G/B", "B4:0.5 D5:0.5 G5:1.5 A5:0.5 B5"],
    ["D", "A5:4"],
    ["Em7", "B5 D6 B5 G5"],
    ["Cadd9", "A5:1.5 G5:0.5 E5 G5"],
    ["Am7", "C5 E5 A5 G5"],
    ["D", "F#5:2 D5:2"]
];
const CONSEQUENT = [
    ["G", "B4:0.5 D5:0.5 G5:1.5 A5:0.5 B5"],
    ["Cadd9", "A5:1.5 G5:0.5 E5:2"],
    ["G/B", "B4:0.5 D5:0.5 G5 B5 D6"],
    ["Cadd9", "E6:3 D6:0.5 C6:0.5"],
    ["G/B", "B5:1.5 A5:0.5 G5 D5"],
    ["Am7", "E5 G5 C6 B5"],
    ["D", "A5:2 F#5 A5"],
    ["G", "G5:4"]
];
const BRIDGE = [
    ["Em7", "-:0.5 E5:0.5 F#5:0.5 G5:0.5 B5:2"],
    ["Bm7", "A5:1.5 F#5:0.5 D5:2"],
    ["Cadd9", "-:0.5 E5:0.5 F#5:0.5 G5:0.5 C6:2"],
    ["G/B", "B5:1.5 G5:0.5 D5:2"],
    ["Am7", "-:0.5 A5:0.5 B5:0.5 C6:0.5 E6:2"],
    ["G/B", "D6:1.5 B5:0.5 G5:2"],
    ["A7/C#", "E5 G5 A5 B5"],
    ["D", "A5:4"]
];

const SOLO_PARTS = { melody: playMelody, arpeggio: createChordPart("0 1 2 3 4 3 2 1") };
const STRING_PARTS = { ...SOLO_PARTS, strings: createChordPart("1+3+4") };
const FULL_PARTS = { ...STRING_PARTS, celesta: playMelody };

// A rising theme in G major that gains instruments as it goes.
module.exports = {
    tempoBpm: 82,
    beatsPerBar: 4,
    filter: "highpass=70",
    reverb: { decaySeconds: 2.4, levelDb: -7 },
    chords: {
        G: "G2 D3 G3 B3 D4",
        Cadd9: "C3 G3 C4 D4 E4",
        "G/B": "B2 G3 B3 D4 G4",
        D: "D3 F#3 A3 D4 F#4",
        Em7: "E2 E3 G3 B3 D4",
        Am7: "A2 E3 G3 C4 E4",
        Bm7: "B2 F#3 A3 D4 F#4",
        "A7/C#": "C#3 A3 C#4 E4 G4"
    },
    tracks: {
        melody: {
            instrument: INSTRUMENTS.grandPiano,
            velocity: 59,
            keyTracking: 1,
            levelDb: 0
        },
        arpeggio: { instrument: INSTRUMENTS.grandPiano, velocity: 52, levelDb: -3 },
        strings: { instrument: INSTRUMENTS.slowStrings, velocity: 60, levelDb: -8 },
        celesta: {
            instrument: INSTRUMENTS.celesta,
            velocity: 60,
            levelDb: -9,
            pan: 0.4,
            transposition: 12
        }
    },
    sections: [
        { bars: ANTECEDENT, parts: SOLO_PARTS },
        { bars: CONSEQUENT, parts: STRING_PARTS },
        { bars: BRIDGE, parts: STRING_PARTS, velocityOffset: 3 },
        { bars: CONSEQUENT, parts: FULL_PARTS }
    ]
};
