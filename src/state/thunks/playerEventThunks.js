import { shouldYieldToRings } from "@/domain/sleep/ringTakeover";
import { DEFAULT_SLEEP_SOUND_ID } from "@/domain/sleep/sleepTimer";
import { findBuiltinSound } from "@/domain/sounds/builtinSounds";

import { selectIsAppActive } from "../reducers/deviceReducer";
import {
    loopsChanged,
    playbackCancelled,
    playbackFailed,
    playbackFinished,
    playbackPaused,
    playbackResumed,
    selectActivePlaybackKind,
    selectPlayback,
    trackProgressed
} from "../reducers/playbackReducer";
import { toastShown } from "../reducers/toastReducer";
import { selectActiveRings } from "../selectors/ringSelectors";

// Players report twice a second, so these thunks dispatch only when something changes.

/**
 * Ends the playback if a ring needs the audio output or the stop time has passed. In the
 * background it is cancelled, so that the app does not open on the night clock next day.
 */
export const endPlaybackIfDue =
    () =>
    (dispatch, getState, { services }) => {
        const state = getState();
        if (!selectActivePlaybackKind(state)) return;

        const now = services.clock.getNow();
        const { fadeOut } = selectPlayback(state);
        if (shouldYieldToRings(selectActiveRings(state), now))
            dispatch(playbackCancelled());
        else if (fadeOut && now >= fadeOut.endAt)
            dispatch(selectIsAppActive(state) ? playbackFinished() : playbackCancelled());
    };

export const handlePlayingChange = (isPlaying) => (dispatch, getState) => {
    const { status } = selectPlayback(getState());
    if (isPlaying && status === "paused") dispatch(playbackResumed());
    if (!isPlaying && status === "playing") dispatch(playbackPaused());
};

export const handleTrackPosition = (position) => (dispatch, getState) => {
    const { status, positionSeconds } = selectPlayback(getState());
    // A paused player sends no further event, so its position is kept in the background too.
    const isNeeded = selectIsAppActive(getState()) || status === "paused";

    if (isNeeded && Math.floor(position) !== positionSeconds)
        dispatch(trackProgressed(Math.floor(position)));
    dispatch(endPlaybackIfDue());
};

/** Replaces an own file or a station with the default sound. A built-in sound has no fallback. */
export const handleLoopError = (soundId) => (dispatch, getState) => {
    const builtinSound = findBuiltinSound(soundId);
    if (builtinSound) {
        dispatch(playbackFailed());
        dispatch(
            toastShown({ message: `${builtinSound.name} couldn’t be played. Try again.` })
        );
        return;
    }

    const [{ volume }] = selectPlayback(getState()).layers;
    const { id, name } = findBuiltinSound(DEFAULT_SLEEP_SOUND_ID);
    dispatch(loopsChanged({ layers: [{ soundId: id, volume }] }));
    dispatch(
        toastShown({ message: `Your sound isn’t available. Playing ${name} instead.` })
    );
};
