const path = require("node:path");

const AUDIO_DIRECTORY = path.join(__dirname, "../../assets/audio");
const NOTIFICATION_DIRECTORY = path.join(AUDIO_DIRECTORY, "notifications");

const getLoopPath = (soundId) => path.join(AUDIO_DIRECTORY, "sounds", `${soundId}.m4a`);

module.exports = { AUDIO_DIRECTORY, NOTIFICATION_DIRECTORY, getLoopPath };
