import { createSlice } from "@reduxjs/toolkit";

// In descending priority.
const BRIGHTNESS_OWNERS = ["ring", "preview", "torch", "sunset", "nap", "nightClock"];

const brightnessSlice = createSlice({
    name: "brightness",
    initialState: {},
    reducers: {
        /** `level` is in 0..1; null withdraws the request of `owner`. */
        brightnessRequested: (state, { payload: { owner, level } }) => {
            state[owner] = level;
        }
    }
});

export const { brightnessRequested } = brightnessSlice.actions;

/** Selects the level of the highest-priority request, or null for the system brightness. */
export const selectBrightnessLevel = (state) =>
    BRIGHTNESS_OWNERS.map((owner) => state.brightness[owner]).find(Number.isFinite) ??
    null;

export default brightnessSlice.reducer;
