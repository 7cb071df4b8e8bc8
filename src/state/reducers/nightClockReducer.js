import { createSlice } from "@reduxjs/toolkit";

import { ringAnswered } from "./scheduleReducer";

const INITIAL_STATE = { isDimmed: false, isAfterSleepAid: false };

const nightClockSlice = createSlice({
    name: "nightClock",
    initialState: INITIAL_STATE,
    reducers: {
        sleepAidFinished: () => ({ isDimmed: true, isAfterSleepAid: true }),
        nightClockDimmed: (state) => {
            state.isDimmed = true;
        },
        // isAfterSleepAid stays set, so that a tap in the night does not let an iPhone lock.
        nightClockWoken: (state) => {
            state.isDimmed = false;
        }
    },
    extraReducers: (builder) => {
        builder.addCase(ringAnswered, (state, { payload: { actionId } }) =>
            actionId === "dismiss" ? INITIAL_STATE : state
        );
    }
});

export const { nightClockDimmed, nightClockWoken, sleepAidFinished } =
    nightClockSlice.actions;

export const selectNightClock = (state) => state.nightClock;

export default nightClockSlice.reducer;
