import { createSelector } from "@reduxjs/toolkit";

import { NO_SOUND_ID, findBuiltinSound } from "@/domain/sounds/builtinSounds";
import { describeSoundUsage } from "@/domain/sounds/userSounds";

import { selectNapSettings } from "../reducers/napSettingsReducer";
import { selectTimeFormat } from "../reducers/settingsReducer";
import { selectUserSounds } from "../reducers/soundsReducer";
import { selectActiveRings, selectSchedule } from "./ringSelectors";

/** Returns the built-in sound, own file or station with `soundId`, or null. */
export const selectSound = (state, soundId) =>
    findBuiltinSound(soundId) ??
    selectUserSounds(state).find(({ id }) => id === soundId) ??
    null;

export const selectSoundsOfKind = createSelector(
    [selectUserSounds, (state, kind) => kind],
    (sounds, kind) =>
        sounds
            .filter((sound) => sound.kind === kind)
            .sort((first, second) => first.name.localeCompare(second.name))
);

export const selectSoundName = (state, soundId) =>
    soundId === NO_SOUND_ID
        ? "None"
        : (selectSound(state, soundId)?.name ?? "Deleted sound");

/** True if the sound was deleted, or is an own file that is no longer in app storage. */
export const selectIsSoundMissing = (state, soundId) =>
    soundId !== NO_SOUND_ID &&
    (!selectSound(state, soundId) || state.sounds.missingSoundIds.includes(soundId));

export const selectSoundUsage = (state, soundId) =>
    describeSoundUsage({
        soundId,
        alarms: selectSchedule(state).alarms,
        napSettings: selectNapSettings(state),
        timeFormat: selectTimeFormat(state)
    });

/**
 * Returns why the fallback sound is playing now, or null. A RingEvent keeps its
 * fallbackReason over a snooze, but the ring after it tries the chosen sound again.
 */
export const selectActiveFallbackReason = (state) => {
    const { lastFallback } = state.sounds;
    const ring = selectActiveRings(state).find(
        ({ ringEvent: { id, resumeAt } }) =>
            id === lastFallback?.ringEventId && lastFallback.failedAt >= (resumeAt ?? 0)
    );
    return ring?.ringEvent.fallbackReason ?? null;
};
