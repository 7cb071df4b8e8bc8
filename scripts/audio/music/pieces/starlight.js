const { INSTRUMENTS } = require("../instruments");
const { createChordPart, playMelody } = require("../notation");

const ANTECEDENT = [
    ["Dmaj7", "A4 E5 F#5:2"],
    ["E/D", "G#5:2 E5:2"],
    ["F#m7", "A4 C#5 E5:2"],
    ["Bm7", "D5:4"],
    ["Gmaj7", "B4 D5 A5:2"],
    ["D/F#", "F#5:3 D5"],
    ["Em7", "E5:2 B4:2"],
    ["Asus4", "A4:4"]
];
const BRIDGE = [
    ["Gmaj7", "- B5 A5 F#5"],
    ["A", "E5:4"],
    ["F#m7", "~ A5 F#5 E5"],
    ["Bm7", "D5:4"],
    ["Cmaj7", "~ G5 E5 D5"],
    ["Gmaj7", "B4:3 D5"],
    ["Asus4", "E5:4"],
    ["A", "~:2 C#5:2"]
];
const CONSEQUENT = [
    ["Dmaj7", "A4 E5 F#5:2"],
    ["E/D", "G#5:2 B5:2"],
    ["F#m7", "A5:2 E5:2"],
    ["Bm7", "F#5:4"],
    ["Gmaj7", "B4 D5 F#5:2"],
    ["Asus4", "E5:3 A4"],
    ["Dadd9", "D5:4"],
    ["Gmaj7", "~:4"]
];

const PARTS = {
    melody: playMelody,
    arpeggio: createChordPart("0 - - 2 - 3 - 1"),
    pad: createChordPart("0+1+2+3")
};
const BRIDGE_PARTS = { ...PARTS, arpeggio: createChordPart("0 1 - 2 - 3 2 1") };

// An ambient piece in D major, with a Lydian second chord.
module.exports = {
    tempoBpm: 50,
    beatsPerBar: 4,
    filter: "highpass=60,lowpass=4500",
    reverb: { decaySeconds: 5.5, levelDb: -3 },
    chords: {
        Dmaj7: "D3 A3 C#4 F#4",
        Dadd9: "D3 A3 E4 F#4",
        "E/D": "D3 G#3 B3 E4",
        Bm7: "B2 F#3 A3 D4",
        "F#m7": "F#2 E3 A3 C#4",
        Gmaj7: "G2 D3 B3 F#4",
        Em7: "E3 G3 B3 D4",
        Asus4: "A2 E3 A3 D4",
        "D/F#": "F#2 D3 A3 E4",
        Cmaj7: "C3 G3 B3 E4",
        A: "A2 E3 A3 C#4"
    },
    tracks: {
        melody: {
            instrument: INSTRUMENTS.vibraphone,
            velocity: 54,
            keyTracking: 2.5,
            levelDb: 0
        },
        arpeggio: { instrument: INSTRUMENTS.electricPiano, velocity: 44, levelDb: -6 },
        pad: { instrument: INSTRUMENTS.warmPad, velocity: 60, levelDb: -4 }
    },
    sections: [
        { bars: ANTECEDENT, parts: PARTS },
        { bars: BRIDGE, parts: BRIDGE_PARTS, velocityOffset: 2 },
        { bars: CONSEQUENT, parts: PARTS }
    ]
};
