import { isAnyOf } from "@reduxjs/toolkit";

import { clockTicked } from "../actions";
import { createLoopMixer } from "../audio/createLoopMixer";
import { createTrackPlayer } from "../audio/createTrackPlayer";
import {
    loopsStarted,
    playbackFailed,
    playbackFinished,
    playbackStopped,
    selectActivePlaybackKind,
    selectPlayback,
    trackSeeked,
    trackStarted
} from "../reducers/playbackReducer";
import { selectIsRingActive } from "../selectors/ringSelectors";
import {
    endPlaybackIfDue,
    handleLoopError,
    handlePlayingChange,
    handleTrackPosition
} from "../thunks/playerEventThunks";
import { resolveSoundSource } from "../thunks/resolveSoundSource";
import { createChangePredicate } from "./createChangePredicate";

const isStartAction = isAnyOf(loopsStarted, trackStarted);

/** Makes the media players match the playback state, with or without a screen. */
export const registerPlaybackListener = (startListening, services) => {
    let loopMixer = null;
    let trackPlayer = null;
    let stopTimeoutId;

    const createMixer = (dispatch) =>
        createLoopMixer({
            services,
            resolveSource: (soundId) => dispatch(resolveSoundSource(soundId)),
            onStatus: () => dispatch(endPlaybackIfDue()),
            onPlayingChange: (isPlaying) => dispatch(handlePlayingChange(isPlaying)),
            onError: (soundId) => dispatch(handleLoopError(soundId))
        });

    const loadTrack = ({ source, title }, dispatch) => {
        try {
            trackPlayer = createTrackPlayer({
                audio: services.audio,
                source,
                onPosition: (position) => dispatch(handleTrackPosition(position)),
                onPlayingChange: (isPlaying) => dispatch(handlePlayingChange(isPlaying)),
                onFinish: () => dispatch(playbackFinished()),
                onError: () => dispatch(playbackFailed())
            });
            trackPlayer.showLockScreenControls(title);
        } catch {
            dispatch(playbackFailed());
        }
    };

    const updatePlayers = (action, { dispatch, getState }) => {
        const playback = selectPlayback(getState());
        const isActive = selectActivePlaybackKind(getState()) !== null;
        const shouldFadeOut = playbackStopped.match(action);
        loopMixer ??= createMixer(dispatch);

        if (!isActive || isStartAction(action)) {
            trackPlayer?.release();
            trackPlayer = null;
            if (!shouldFadeOut) loopMixer.releasePlayers();
        }
        if (isActive || shouldFadeOut) loopMixer.updatePlayback(playback);

        if (trackStarted.match(action)) loadTrack(playback.track, dispatch);
        if (trackSeeked.match(action)) trackPlayer.seekTo(playback.positionSeconds);
        trackPlayer?.updatePlayback(playback.status === "playing");
    };

    startListening({
        predicate: createChangePredicate(selectPlayback),
        effect: updatePlayers
    });

    // A paused or silent playback gets no status events, so its end is also checked by a
    // timeout, on each tick, and on the actions that an active ring dispatches twice a second.
    startListening({
        predicate: createChangePredicate((state) => selectPlayback(state).fadeOut?.endAt),
        effect: (action, { dispatch, getState }) => {
            const { fadeOut } = selectPlayback(getState());
            clearTimeout(stopTimeoutId);
            if (fadeOut)
                stopTimeoutId = setTimeout(
                    () => dispatch(endPlaybackIfDue()),
                    fadeOut.endAt - action.meta.now
                );
        }
    });

    startListening({
        predicate: (action, state) =>
            selectActivePlaybackKind(state) !== null &&
            (clockTicked.match(action) || selectIsRingActive(state)),
        effect: (action, { dispatch }) => dispatch(endPlaybackIfDue())
    });
};
