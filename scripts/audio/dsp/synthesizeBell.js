const { fadeEdges, synthesizeSignal } = require("./signal");

const ATTACK_SECONDS = 0.006;

/** Sums decaying sines. `partials` is `[{ ratio, gain, decayRate }]`, with `decayRate` in 1/s. */
const synthesizeBell = ({ frequencyHz, partials, durationSeconds }) => {
    const signal = synthesizeSignal(durationSeconds, (seconds) =>
        partials.reduce((sum, { ratio, gain, decayRate }) => {
            const phase = 2 * Math.PI * frequencyHz * ratio * seconds;
            return sum + gain * Math.exp(-decayRate * seconds) * Math.sin(phase);
        }, 0)
    );
    return fadeEdges(signal, ATTACK_SECONDS);
};

module.exports = { synthesizeBell };
