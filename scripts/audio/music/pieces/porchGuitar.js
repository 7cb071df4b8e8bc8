const { INSTRUMENTS } = require("../instruments");
const { createChordPart, playMelody } = require("../notation");

const ANTECEDENT = [
    ["C", "G4:0.5 C5 E5 D5:0.5 C5"],
    ["E7", "B4:1.5 G#4:0.5 B4:2"],
    ["Am7", "A4:0.5 C5 E5 G5:0.5 E5"],
    ["F", "D5:0.5 C5:3.5"],
    ["C", "G4:0.5 C5 E5 D5:0.5 C5"],
    ["Am7", "E5:1.5 C5:0.5 A4:2"],
    ["D7/F#", "A4:0.5 C5 D5 E5:0.5 C5"],
    ["G", "D5:4"]
];
const CONSEQUENT = [
    ["C", "G4:0.5 C5 E5 D5:0.5 C5"],
    ["E7", "B4:1.5 D5:0.5 E5:2"],
    ["Am7", "A5:1.5 G5:0.5 E5 C5"],
    ["F", "D5:0.5 C5:3.5"],
    ["C", "E5:0.5 G5 E5 D5:0.5 C5"],
    ["G", "D5:1.5 B4:0.5 G4 B4"],
    ["C", "C5:4"],
    ["C", "~:4"]
];
const BRIDGE = [
    ["F", "A5:1.5 G5:0.5 F5 C5"],
    ["G", "D5 G5:3"],
    ["Em", "G5:1.5 F5:0.5 E5 B4"],
    ["Am7", "C5 E5:3"],
    ["Dm7", "F5:1.5 E5:0.5 D5 A4"],
    ["Fm", "Ab4 C5 F5:2"],
    ["C", "E5:1.5 D5:0.5 C5 E5"],
    ["G", "D5:4"]
];

const playPicking = createChordPart("0+4 - 1 3 0 2 1 3");
const playBass = createChordPart("0 0");
const DUET_PARTS = { melody: playMelody, picking: playPicking };
const TRIO_PARTS = { ...DUET_PARTS, bass: playBass };
const MARIMBA_PARTS = { marimba: playMelody, picking: playPicking, bass: playBass };

// A syncopated folk tune in C major over fingerpicked chords.
module.exports = {
    tempoBpm: 100,
    beatsPerBar: 4,
    filter: "highpass=60",
    reverb: { decaySeconds: 1.6, levelDb: -9 },
    chords: {
        C: "C3 E3 G3 C4 E4",
        E7: "E2 D3 G#3 B3 E4",
        Am7: "A2 E3 G3 C4 E4",
        F: "F2 F3 A3 C4 F4",
        "D7/F#": "F#2 D3 A3 C4 D4",
        G: "G2 D3 G3 B3 D4",
        Em: "E2 E3 G3 B3 E4",
        Dm7: "D3 F3 A3 C4 F4",
        Fm: "F2 F3 Ab3 C4 F4"
    },
    tracks: {
        melody: {
            instrument: INSTRUMENTS.nylonGuitar,
            velocity: 76,
            levelDb: -1,
            pan: 0.3
        },
        picking: {
            instrument: INSTRUMENTS.steelGuitar,
            velocity: 58,
            levelDb: -3,
            pan: -0.4
        },
        bass: { instrument: INSTRUMENTS.acousticBass, velocity: 70, levelDb: -10 },
        marimba: { instrument: INSTRUMENTS.marimba, velocity: 70, levelDb: -2, pan: 0.3 }
    },
    sections: [
        { bars: ANTECEDENT, parts: DUET_PARTS },
        { bars: CONSEQUENT, parts: TRIO_PARTS },
        { bars: BRIDGE, parts: TRIO_PARTS, velocityOffset: 3 },
        { bars: ANTECEDENT, parts: MARIMBA_PARTS },
        { bars: CONSEQUENT, parts: TRIO_PARTS }
    ]
};
