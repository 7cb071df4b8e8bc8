import { createSlice } from "@reduxjs/toolkit";

import { storageLoaded } from "../actions";

const storageSlice = createSlice({
    name: "storage",
    // status is "loading", "loaded", "unreadable" or "newerFormat".
    initialState: { status: "loading", damagedCollections: [], hasWriteFailed: false },
    reducers: {
        loadFailed: (state, { payload: status }) => {
            state.status = status;
        },
        damageDetected: (state, { payload: collectionNames }) => {
            state.damagedCollections = collectionNames;
        },
        damageAcknowledged: (state) => {
            state.damagedCollections = [];
        },
        writeFinished: (state, { payload: { hasFailed } }) => {
            state.hasWriteFailed = hasFailed;
        }
    },
    extraReducers: (builder) => {
        builder.addCase(storageLoaded, (state) => {
            state.status = "loaded";
        });
    }
});

export const { damageAcknowledged, damageDetected, loadFailed, writeFinished } =
    storageSlice.actions;

export const selectStorage = (state) => state.storage;
export const selectDamagedCollections = (state) => state.storage.damagedCollections;
export const selectIsLoaded = (state) => state.storage.status === "loaded";

export default storageSlice.reducer;
