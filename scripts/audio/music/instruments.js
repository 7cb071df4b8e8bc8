// Presets of the MuseScore General soundfont.
const INSTRUMENTS = {
    grandPiano: { bank: 0, program: 0 },
    mellowPiano: { bank: 8, program: 0 },
    electricPiano: { bank: 0, program: 4 },
    celesta: { bank: 0, program: 8 },
    vibraphone: { bank: 0, program: 11 },
    marimba: { bank: 0, program: 12 },
    nylonGuitar: { bank: 0, program: 24 },
    steelGuitar: { bank: 0, program: 25 },
    acousticBass: { bank: 0, program: 32 },
    pizzicatoStrings: { bank: 0, program: 45 },
    harp: { bank: 0, program: 46 },
    slowStrings: { bank: 0, program: 49 },
    clarinet: { bank: 0, program: 71 },
    flute: { bank: 0, program: 73 },
    warmPad: { bank: 0, program: 89 }
};

module.exports = { INSTRUMENTS };
