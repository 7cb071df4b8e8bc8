const path = require("node:path");

const { renderSignal } = require("../pcm");

/** The credit for each `fileName` is in assets/audio/licences/credits.json. */
const loadRecording = (fileName, filter) =>
    renderSignal(["-i", path.join(__dirname, "../recordings", fileName), "-af", filter]);

/** Returns a limiter for drops and pops, fast enough not to modulate the background. */
const buildTransientLimiter = (ceilingDb) =>
    `alimiter=limit=${ceilingDb}dB:attack=0.3:release=2:level=false`;

module.exports = { buildTransientLimiter, loadRecording };
