const { filterLoop } = require("../dsp/loop");
const { addReverb, mixLayers } = require("../dsp/mixing");
const { addClip, createSilence } = require("../dsp/signal");
const { scheduleTrackNotes } = require("./phrasing");
const { renderNotes } = require("./renderNotes");

// Puts the seam in the decay of the last chord instead of on the first attack.
const START_OFFSET_SECONDS = 0.3;

/**
 * Renders `piece` as a loop. A piece has:
 * - `tempoBpm`, `beatsPerBar`, an ffmpeg `filter` and `reverb` options
 * - `chords`: voicings by name, from the lowest pitch
 * - `tracks`: `{ instrument, velocity, keyTracking, levelDb, pan, transposition }` by name
 * - `sections`: `[{ bars, parts, velocityOffset }]`, with `parts` keyed by track name
 */
const renderPiece = ({ piece, durationSeconds, random }) => {
    const layers = Object.entries(piece.tracks).map(
        ([trackName, { instrument, levelDb, pan }]) => {
            const notes = scheduleTrackNotes({ piece, trackName, random });
            const loop = createSilence(durationSeconds);
            addClip(loop, renderNotes(notes, instrument), {
                startSeconds: START_OFFSET_SECONDS,
                pan
            });
            return { loop, levelDb };
        }
    );

    return addReverb(filterLoop(mixLayers(layers), piece.filter), {
        ...piece.reverb,
        random
    });
};

module.exports = { renderPiece };
