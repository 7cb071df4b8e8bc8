const { pickNumber } = require("../dsp/randomValues");

const BARS_PER_PHRASE = 4;
const RUBATO_DEPTH = 0.05;
const PHRASE_VELOCITY_RANGE = 10;
const DOWNBEAT_VELOCITY_OFFSET = 4;
const KEY_TRACKING_CENTER_PITCH = 72;
const MAX_VELOCITY_JITTER = 3;
const MAX_DELAY_SECONDS = 0.014;

const countBeats = (sections, beatsPerBar) =>
    sections.reduce((sum, { bars }) => sum + bars.length * beatsPerBar, 0);

/** Converts `beat` to seconds. The tempo is fastest in the middle of each phrase. */
const getBeatSeconds = ({ tempoBpm, beatsPerBar }, beat) => {
    const radiansPerBeat = (2 * Math.PI) / (BARS_PER_PHRASE * beatsPerBar);
    const offsetBeats = (RUBATO_DEPTH * Math.sin(beat * radiansPerBeat)) / radiansPerBeat;
    return ((beat + offsetBeats) * 60) / tempoBpm;
};

/**
 * Each phrase has a crescendo and a diminuendo, and each downbeat an accent.
 * `keyTracking` (velocity per semitone) compensates for presets whose high notes are weak.
 */
const getNoteVelocity = ({ note, track: { velocity, keyTracking = 0 }, beatsPerBar }) => {
    const phraseProgress = (note.startBeat / (BARS_PER_PHRASE * beatsPerBar)) % 1;
    return (
        velocity +
        keyTracking * (note.pitch - KEY_TRACKING_CENTER_PITCH) +
        PHRASE_VELOCITY_RANGE * Math.sin(Math.PI * phraseProgress) +
        (note.startBeat % beatsPerBar === 0 ? DOWNBEAT_VELOCITY_OFFSET : 0)
    );
};

const getPieceDuration = (piece) =>
    getBeatSeconds(piece, countBeats(piece.sections, piece.beatsPerBar));

/** Returns `[{ pitch, velocity, startSeconds, endSeconds }]` for one track of `piece`. */
const scheduleTrackNotes = ({ piece, trackName, random }) => {
    const { beatsPerBar, chords, sections } = piece;
    const track = piece.tracks[trackName];

    return sections.flatMap(({ bars, parts, velocityOffset = 0 }, sectionIndex) => {
        const firstBeat = countBeats(sections.slice(0, sectionIndex), beatsPerBar);
        const notes = parts[trackName]?.({ bars, beatsPerBar, chords }) ?? [];

        return notes.map((note) => {
            const velocity = getNoteVelocity({ note, track, beatsPerBar });
            const jitter = pickNumber(random, -MAX_VELOCITY_JITTER, MAX_VELOCITY_JITTER);
            const delaySeconds = pickNumber(random, 0, MAX_DELAY_SECONDS);
            return {
                pitch: note.pitch + (track.transposition ?? 0),
                velocity: Math.round(velocity + velocityOffset + jitter),
                startSeconds:
                    getBeatSeconds(piece, firstBeat + note.startBeat) + delaySeconds,
                endSeconds: getBeatSeconds(piece, firstBeat + note.endBeat)
            };
        });
    });
};

module.exports = { getPieceDuration, scheduleTrackNotes };
