import { createSlice } from "@reduxjs/toolkit";

import { clamp } from "@/utils/math";

import { previewStarted } from "../actions";

// The app has one playback at a time: starting one replaces the last. It is not stored.
const IDLE_PLAYBACK = {
    // "idle", "playing", "paused", "finished" or "failed"
    status: "idle",
    // "timer", "music" and "mix" loop their `layers`; "track" plays `track` once.
    kind: null,
    title: null,
    // The route of the screen that controls this playback.
    route: null,
    // Read by NightClockHandover.
    endsOnNightClock: false,
    layers: [],
    // With `{ startAt, endAt }` the layers fade out and finish at `endAt`.
    fadeOut: null,
    // The brightness at which a timer's sunset starts, or null without a sunset.
    sunsetBrightness: null,
    track: null,
    // The position in `track`, in whole seconds.
    positionSeconds: 0
};

const isActive = ({ status }) => status === "playing" || status === "paused";

const createPlayback = (fields) => ({ ...IDLE_PLAYBACK, ...fields, status: "playing" });

const playbackSlice = createSlice({
    name: "playback",
    initialState: IDLE_PLAYBACK,
    reducers: {
        /** The payload has `kind`, `title`, `route`, `layers` and any other playback field. */
        loopsStarted: (state, { payload: fields }) => createPlayback(fields),

        loopsChanged: (state, { payload: fields }) => ({ ...state, ...fields }),

        /**
         * Plays `{ id, title, source, durationSeconds, route, endsOnNightClock }` from its
         * start. Dispatch it again to replay a finished track or to retry a failed one.
         */
        trackStarted: (state, { payload: track }) => {
            const { title, route, endsOnNightClock } = track;
            return createPlayback({
                kind: "track",
                title,
                route,
                endsOnNightClock,
                track
            });
        },

        /** Moves a playing or paused track. The payload is clamped to its duration. */
        trackSeeked: (state, { payload: positionSeconds }) => {
            if (!state.track || !isActive(state)) return;
            state.positionSeconds = Math.floor(
                clamp(positionSeconds, 0, state.track.durationSeconds)
            );
        },

        trackProgressed: (state, { payload: positionSeconds }) => {
            state.positionSeconds = positionSeconds;
        },

        playbackPaused: (state) => {
            if (isActive(state)) state.status = "paused";
        },

        playbackResumed: (state) => {
            if (isActive(state)) state.status = "playing";
        },

        /** The user's Stop. Loops fade out briefly; a track stops at once. */
        playbackStopped: () => IDLE_PLAYBACK,

        /** Stops at once, with no fade and no handover to the night clock. */
        playbackCancelled: () => IDLE_PLAYBACK,

        playbackFinished: (state) => {
            state.status = "finished";
        },

        playbackFailed: (state) => {
            state.layers = [];
            // A sunset continues in silence, because ending it would restore full brightness.
            if (state.sunsetBrightness === null) state.status = "failed";
        }
    },
    extraReducers: (builder) => {
        builder.addCase(previewStarted, () => IDLE_PLAYBACK);
    }
});

export const {
    loopsChanged,
    loopsStarted,
    playbackCancelled,
    playbackFailed,
    playbackFinished,
    playbackPaused,
    playbackResumed,
    playbackStopped,
    trackProgressed,
    trackSeeked,
    trackStarted
} = playbackSlice.actions;

export const selectPlayback = (state) => state.playback;

/** Selects the `kind` of a playing or paused playback, otherwise null. */
export const selectActivePlaybackKind = ({ playback }) =>
    isActive(playback) ? playback.kind : null;

export const selectIsPlaying = ({ playback }, kind) =>
    playback.kind === kind && playback.status === "playing";

/** Selects the playback if it holds the track `trackId`, otherwise an idle playback. */
export const selectTrackPlayback = ({ playback }, trackId) =>
    playback.track?.id === trackId ? playback : IDLE_PLAYBACK;

export default playbackSlice.reducer;
