import { NO_SOUND_ID, findBuiltinSound } from "@/domain/sounds/builtinSounds";

import { selectUserSounds } from "../reducers/soundsReducer";

export const selectUserSound = (state, soundId) =>
    selectUserSounds(state).find(({ id }) => id === soundId) ?? null;

const selectSound = (state, soundId) =>
    findBuiltinSound(soundId) ?? selectUserSound(state, soundId);

export const selectSoundName = (state, soundId) =>
    soundId === NO_SOUND_ID
        ? "None"
        : (selectSound(state, soundId)?.name ?? "Deleted sound");

/** True if the sound was deleted, or is an own file that is no longer in app storage. */
export const selectIsSoundMissing = (state, soundId) =>
    soundId !== NO_SOUND_ID &&
    (!selectSound(state, soundId) || state.sounds.missingSoundIds.includes(soundId));
