import {
    MAX_LAYER_COUNT,
    addLayer,
    getMixFadeOut,
    getStopAt,
    hasLayer,
    removeLayer
} from "@/domain/sleep/mix";

import {
    loopsChanged,
    loopsStarted,
    playbackResumed,
    playbackStopped,
    selectActivePlaybackKind
} from "../reducers/playbackReducer";
import {
    selectSleepSettings,
    sleepSettingsChanged
} from "../reducers/sleepSettingsReducer";
import { toastShown } from "../reducers/toastReducer";

const LAYER_LIMIT_MESSAGE = `A mix holds ${MAX_LAYER_COUNT} sounds. Remove one first.`;

const selectIsMixActive = (state) => selectActivePlaybackKind(state) === "mix";

const getPlaybackFields = (state, clock) => {
    const { mixLayers, hasMixStopTime, mixStopTimeMinutes } = selectSleepSettings(state);
    const stopAt = getStopAt({
        timeMinutes: mixStopTimeMinutes,
        now: clock.getNow(),
        timeZone: clock.getTimeZone()
    });
    return { layers: mixLayers, fadeOut: hasMixStopTime ? getMixFadeOut(stopAt) : null };
};

/** Starts the stored mix, or resumes it if it is paused. */
export const playMix =
    () =>
    (dispatch, getState, { services }) => {
        if (selectIsMixActive(getState())) {
            dispatch(playbackResumed());
            return;
        }
        dispatch(
            loopsStarted({
                kind: "mix",
                title: "Sleep sounds",
                route: "/sounds",
                ...getPlaybackFields(getState(), services.clock)
            })
        );
    };

/** Stores the sleep settings in `fields` and applies them to a playing or paused mix. */
export const changeMix =
    (fields) =>
    (dispatch, getState, { services }) => {
        dispatch(sleepSettingsChanged(fields));
        if (!selectIsMixActive(getState())) return;

        const playbackFields = getPlaybackFields(getState(), services.clock);
        dispatch(
            playbackFields.layers.length > 0
                ? loopsChanged(playbackFields)
                : playbackStopped()
        );
    };

export const playLayers = (mixLayers) => (dispatch) => {
    dispatch(changeMix({ mixLayers }));
    dispatch(playMix());
};

/** Removes `soundId` from the mix, or adds it and plays the mix. */
export const toggleMixSound = (soundId) => (dispatch, getState) => {
    const { mixLayers } = selectSleepSettings(getState());

    if (hasLayer(mixLayers, soundId))
        dispatch(changeMix({ mixLayers: removeLayer(mixLayers, soundId) }));
    else if (mixLayers.length < MAX_LAYER_COUNT)
        dispatch(playLayers(addLayer(mixLayers, soundId)));
    else dispatch(toastShown({ message: LAYER_LIMIT_MESSAGE }));
};
