import catalogue from "../../../assets/audio/catalogue.json";
import { BUILTIN_SOUND_SOURCES } from "./builtinSoundSources";
import {
    SLEEP_LOUDNESS_LUFS,
    WAKE_LOUDNESS_LUFS,
    convertDbToGain,
    getTargetLoudness
} from "./loudness";
import { describeSoundCredit } from "./soundCredits";

export const NO_SOUND_ID = "none";
export const FALLBACK_SOUND_ID = "morning-birds";

export const SOUND_CATEGORIES = [
    { value: "nature", label: "Nature" },
    { value: "home", label: "Home" },
    { value: "noise", label: "Noise" },
    { value: "music", label: "Music" }
];

/** `{ id, name, category, icon, color, purposes, credit, source }` in display order. */
export const BUILTIN_SOUNDS = catalogue.map((sound) => ({
    ...sound,
    credit: describeSoundCredit(sound),
    source: BUILTIN_SOUND_SOURCES[sound.id]
}));

export const findBuiltinSound = (soundId) =>
    BUILTIN_SOUNDS.find(({ id }) => id === soundId) ?? null;

/**
 * Returns the volume factor that plays `soundId` at the sleep loudness. User files and
 * radio streams are assumed to have the wake loudness.
 */
export const getSleepGain = (soundId) => {
    const sound = findBuiltinSound(soundId);
    const loudness = sound ? getTargetLoudness(sound) : WAKE_LOUDNESS_LUFS;
    return convertDbToGain(SLEEP_LOUDNESS_LUFS - loudness);
};
