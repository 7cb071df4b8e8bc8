export const NO_SOUND_ID = "none";
export const FALLBACK_SOUND_ID = "morning-birds";

export const BUILTIN_SOUNDS = [
    {
        id: "morning-birds",
        name: "Morning birds",
        category: "nature",
        source: require("../../../assets/audio/sounds/morning-birds.m4a")
    },
    {
        id: "stream",
        name: "Stream",
        category: "nature",
        source: require("../../../assets/audio/sounds/stream.m4a")
    }
];

export const findBuiltinSound = (soundId) =>
    BUILTIN_SOUNDS.find(({ id }) => id === soundId) ?? null;
