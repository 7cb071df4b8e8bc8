const { INSTRUMENTS } = require("../instruments");
const { createChordPart, playMelody } = require("../notation");

const ANTECEDENT = [
    ["Am", "E5:2 A4 B4:0.5 C5:0.5"],
    ["Fmaj7", "A4:3 C5"],
    ["C", "G5:2 E5 D5:0.5 C5:0.5"],
    ["G", "D5:4"],
    ["Dm7", "F5:2 E5 D5"],
    ["Am", "E5:1.5 C5:0.5 A4:2"],
    ["Fmaj7", "A4 C5 E5 C5"],
    ["Em7", "B4:4"]
];
const CONSEQUENT = [
    ["Am", "E5:2 A4 B4:0.5 C5:0.5"],
    ["Fmaj7", "A5:3 G5"],
    ["C", "G5 E5:2 C5"],
    ["G", "D5:4"],
    ["Dm7", "F5:1.5 E5:0.5 D5 A4"],
    ["Em7", "B4:2 G4 B4"],
    ["Am", "A4:4"],
    ["Am", "~:4"]
];
const BRIDGE = [
    ["Fmaj7", "A5:1.5 G5:0.5 A5 C6"],
    ["C/E", "G5:3 E5"],
    ["Dm7", "F5:1.5 E5:0.5 F5 A5"],
    ["C", "E5:4"],
    ["Bbmaj7", "D5:1.5 C5:0.5 D5 F5"],
    ["Fmaj7", "E5:2 C5:2"],
    ["Gsus4", "D5:3 C5"],
    ["G", "B4:4"]
];

const SOLO_PARTS = { melody: playMelody, arpeggio: createChordPart("0 1 2 3 4 - 3 -") };
const FULL_PARTS = { ...SOLO_PARTS, strings: createChordPart("1+2+3") };
const BRIDGE_PARTS = { ...FULL_PARTS, arpeggio: createChordPart("0 1 2 3 4 3 2 1") };

// A lullaby in A minor, with a bridge in the relative major.
module.exports = {
    tempoBpm: 60,
    beatsPerBar: 4,
    filter: "highpass=50,lowpass=5000",
    reverb: { decaySeconds: 3.6, levelDb: -5 },
    chords: {
        Am: "A2 E3 A3 C4 E4",
        Fmaj7: "F2 C3 A3 C4 E4",
        C: "C3 G3 C4 E4 G4",
        G: "G2 D3 G3 B3 D4",
        Dm7: "D3 A3 C4 D4 F4",
        Em7: "E2 B2 G3 B3 D4",
        "C/E": "E2 C3 G3 C4 E4",
        Bbmaj7: "Bb2 F3 A3 D4 F4",
        Gsus4: "G2 D3 G3 C4 D4"
    },
    tracks: {
        melody: {
            instrument: INSTRUMENTS.harp,
            velocity: 56,
            keyTracking: 2.5,
            levelDb: 0,
            pan: 0.2
        },
        arpeggio: { instrument: INSTRUMENTS.harp, velocity: 48, levelDb: -3, pan: -0.3 },
        strings: { instrument: INSTRUMENTS.slowStrings, velocity: 45, levelDb: -10 }
    },
    sections: [
        { bars: ANTECEDENT, parts: SOLO_PARTS },
        { bars: CONSEQUENT, parts: FULL_PARTS },
        { bars: BRIDGE, parts: BRIDGE_PARTS, velocityOffset: 2 },
        { bars: CONSEQUENT, parts: FULL_PARTS, velocityOffset: -3 }
    ]
};
