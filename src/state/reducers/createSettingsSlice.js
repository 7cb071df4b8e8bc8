import { createSlice } from "@reduxjs/toolkit";

import { storageLoaded } from "../actions";

/** Creates the slice of a stored settings object. Its `changed` action merges fields. */
export const createSettingsSlice = (name, initialState) =>
    createSlice({
        name,
        initialState,
        reducers: {
            changed: (state, { payload: fields }) => {
                Object.assign(state, fields);
            }
        },
        extraReducers: (builder) => {
            builder.addCase(storageLoaded, (state, { payload }) => {
                Object.assign(state, payload[name]);
            });
        }
    });
