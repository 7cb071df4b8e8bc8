import { findBuiltinSound } from "@/domain/sounds/builtinSounds";

export const selectSoundName = (state, soundId) =>
    findBuiltinSound(soundId)?.name ?? "None";
