import { createSlice } from "@reduxjs/toolkit";

import { storageLoaded } from "../actions";
import { ringSoundFailed } from "./scheduleReducer";

const omitSound = (sounds, soundId) => sounds.filter(({ id }) => id !== soundId);

// Only userSounds, the own files and radio stations, is stored.
const soundsSlice = createSlice({
    name: "sounds",
    initialState: { userSounds: [], missingSoundIds: [], lastFallback: null },
    reducers: {
        soundSaved: (state, { payload: sound }) => {
            state.userSounds = [...omitSound(state.userSounds, sound.id), sound];
        },
        soundDeleted: (state, { payload: sound }) => {
            state.userSounds = omitSound(state.userSounds, sound.id);
        },
        soundFilesChecked: (state, { payload: missingSoundIds }) => {
            state.missingSoundIds = missingSoundIds;
        }
    },
    extraReducers: (builder) => {
        builder.addCase(storageLoaded, (state, { payload }) => {
            state.userSounds = payload.sounds ?? [];
        });
        builder.addCase(ringSoundFailed, (state, { payload, meta }) => {
            state.lastFallback = { ringEventId: payload.ringEventId, failedAt: meta.now };
        });
    }
});

export const { soundDeleted, soundFilesChecked, soundSaved } = soundsSlice.actions;

export const selectUserSounds = (state) => state.sounds.userSounds;

export default soundsSlice.reducer;
