const { createMorningBirds } = require("./ambience/birds");
const { createClock } = require("./ambience/clock");
const { createCrickets } = require("./ambience/crickets");
const { createFan, createFireplace, createRecordHiss } = require("./ambience/home");
const { createRain, createThunderstorm } = require("./ambience/rain");
const { createRiver, createStream, createWaterfall } = require("./ambience/water");
const { createWaves } = require("./ambience/waves");
const { createWind } = require("./ambience/wind");
const { createWindChimes } = require("./ambience/windChimes");
const { createNoiseLoop } = require("./dsp/noise");
const { getPieceDuration } = require("./music/phrasing");
const { renderPiece } = require("./music/renderPiece");

const defineNoise = (color, bandHz) => ({
    createLoop: (context) => createNoiseLoop({ ...context, color, bandHz }),
    durationSeconds: 48
});

const definePiece = (piece) => ({
    createLoop: (context) => renderPiece({ ...context, piece }),
    durationSeconds: getPieceDuration(piece),
    isTonal: true
});

// Keyed by catalogue id. `createLoop` takes the context `{ durationSeconds, random }`.
const LOOP_DEFINITIONS = {
    "morning-birds": { createLoop: createMorningBirds, durationSeconds: 90 },
    rain: { createLoop: createRain, durationSeconds: 56 },
    waves: { createLoop: createWaves, durationSeconds: 85 },
    stream: { createLoop: createStream, durationSeconds: 60 },
    river: { createLoop: createRiver, durationSeconds: 60 },
    waterfall: { createLoop: createWaterfall, durationSeconds: 48 },
    thunderstorm: { createLoop: createThunderstorm, durationSeconds: 110 },
    wind: { createLoop: createWind, durationSeconds: 80 },
    crickets: { createLoop: createCrickets, durationSeconds: 60, isTonal: true },
    fireplace: { createLoop: createFireplace, durationSeconds: 70 },
    "wind-chimes": { createLoop: createWindChimes, durationSeconds: 70, isTonal: true },
    fan: { createLoop: createFan, durationSeconds: 48 },
    clock: { createLoop: createClock, durationSeconds: 48, isTonal: true },
    "record-hiss": { createLoop: createRecordHiss, durationSeconds: 54 },
    "white-noise": defineNoise("white", [40, 12000]),
    "pink-noise": defineNoise("pink", [40, 14000]),
    "brown-noise": defineNoise("brown", [40, 14000]),
    "sunrise-piano": definePiece(require("./music/pieces/sunrisePiano")),
    "porch-guitar": definePiece(require("./music/pieces/porchGuitar")),
    "meadow-flute": definePiece(require("./music/pieces/meadowFlute")),
    "night-piano": definePiece(require("./music/pieces/nightPiano")),
    "moonlit-harp": definePiece(require("./music/pieces/moonlitHarp")),
    starlight: definePiece(require("./music/pieces/starlight"))
};

module.exports = { LOOP_DEFINITIONS };
