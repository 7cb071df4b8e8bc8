import { SOUND_MISSING, createCodedError } from "@/domain/errors";
import { findBuiltinSound } from "@/domain/sounds/builtinSounds";

/** Resolves to the player source of `soundId`. Rejects with a `code` that names the reason. */
export const resolveSoundSource = (soundId) => async () => {
    const sound = findBuiltinSound(soundId);
    if (!sound)
        throw createCodedError(SOUND_MISSING, `soundId ${soundId} does not exist`);
    return sound.source;
};
