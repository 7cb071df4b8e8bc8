const { INSTRUMENTS } = require("../instruments");
const { createChordPart, playMelody } = require("../notation");

const ANTECEDENT = [
    ["F", "C5:2 F5 A5:2 G5"],
    ["Bb", "F5:2 D5 F5:3"],
    ["F/A", "C5:2 F5 A5 Bb5 C6"],
    ["C", "G5:5 -"],
    ["Dm", "A5:2 G5 F5:2 A5"],
    ["Bb", "Bb5:2 A5 F5:2 D5"],
    ["Gm7", "D5 F5 G5 Bb5:2 A5"],
    ["C", "G5:5 -"]
];
const CONSEQUENT = [
    ["F", "C5:2 F5 A5:2 G5"],
    ["Bb", "F5:2 D5 F5:3"],
    ["F/A", "C5 F5 A5 C6:2 A5"],
    ["Bb", "D6:5 -"],
    ["F/A", "C6:2 A5 F5:2 A5"],
    ["Gm7", "Bb5:2 G5 D5:2 F5"],
    ["C", "E5:2 G5 A5:2 G5"],
    ["F", "F5:5 -"]
];
const BRIDGE = [
    ["Dm", "D5 E5 F5 A5:3"],
    ["Am", "G5:2 E5 C5:3"],
    ["Bb", "D5 F5 G5 Bb5:3"],
    ["F", "A5:5 -"],
    ["Gm7", "Bb5:2 A5 G5:2 Bb5"],
    ["F/A", "C6:2 A5 F5:3"],
    ["G7/B", "D5 F5 G5 B5:2 G5"],
    ["C", "C6:5 -"]
];

const playArpeggio = createChordPart("0 1 2 3 2 1");
const playBass = createChordPart("0 1");
const DUET_PARTS = { flute: playMelody, harp: playArpeggio };
const TRIO_PARTS = { ...DUET_PARTS, bass: playBass };
const FULL_PARTS = { ...TRIO_PARTS, strings: createChordPart("1+2+3") };
const CLARINET_PARTS = { clarinet: playMelody, harp: playArpeggio, bass: playBass };

// A pastorale in F major and 6/8 time. One beat is an eighth note.
module.exports = {
    tempoBpm: 180,
    beatsPerBar: 6,
    filter: "highpass=70",
    reverb: { decaySeconds: 2.2, levelDb: -8 },
    chords: {
        F: "F3 A3 C4 F4",
        Bb: "Bb2 F3 Bb3 D4",
        "F/A": "A2 F3 C4 F4",
        C: "C3 G3 C4 E4",
        Dm: "D3 A3 D4 F4",
        Gm7: "G2 F3 Bb3 D4",
        Am: "A2 E3 A3 C4",
        "G7/B": "B2 G3 D4 F4"
    },
    tracks: {
        flute: { instrument: INSTRUMENTS.flute, velocity: 68, levelDb: 0, pan: 0.15 },
        clarinet: {
            instrument: INSTRUMENTS.clarinet,
            velocity: 68,
            levelDb: -1,
            transposition: -12
        },
        harp: { instrument: INSTRUMENTS.harp, velocity: 66, levelDb: -4, pan: -0.4 },
        bass: { instrument: INSTRUMENTS.pizzicatoStrings, velocity: 60, levelDb: -12 },
        strings: { instrument: INSTRUMENTS.slowStrings, velocity: 60, levelDb: -10 }
    },
    sections: [
        { bars: ANTECEDENT, parts: DUET_PARTS },
        { bars: CONSEQUENT, parts: TRIO_PARTS },
        { bars: BRIDGE, parts: CLARINET_PARTS },
        { bars: ANTECEDENT, parts: TRIO_PARTS },
        { bars: BRIDGE, parts: FULL_PARTS, velocityOffset: 3 },
        { bars: CONSEQUENT, parts: FULL_PARTS }
    ]
};
