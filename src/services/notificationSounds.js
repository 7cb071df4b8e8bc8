/** Maps a payload's `soundLevel` to a file that app.json bundles. */
export const SOUND_FILES = {
    normal: "chime_normal.wav",
    attenuated: "chime_attenuated.wav",
    silent: "chime_silent.wav"
};
