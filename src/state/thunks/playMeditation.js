import { createMeditationTrack } from "@/domain/meditations";

import {
    playbackResumed,
    selectTrackPlayback,
    trackStarted
} from "../reducers/playbackReducer";

/** Continues `meditation` if it is playing or paused, and otherwise starts it. */
export const playMeditation = (meditation) => (dispatch, getState) => {
    const { status } = selectTrackPlayback(getState(), meditation.id);

    if (status === "paused") dispatch(playbackResumed());
    else if (status !== "playing")
        dispatch(trackStarted(createMeditationTrack(meditation)));
};
