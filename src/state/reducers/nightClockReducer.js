import { createSlice } from "@reduxjs/toolkit";

const nightClockSlice = createSlice({
    name: "nightClock",
    initialState: { isDimmed: false, isAfterSleepAid: false },
    reducers: {
        nightClockDimmed: () => ({ isDimmed: true, isAfterSleepAid: false }),
        sleepAidFinished: () => ({ isDimmed: true, isAfterSleepAid: true }),
        nightClockWoken: () => ({ isDimmed: false, isAfterSleepAid: false })
    }
});

export const { nightClockDimmed, nightClockWoken, sleepAidFinished } =
    nightClockSlice.actions;

export const selectNightClock = (state) => state.nightClock;

export default nightClockSlice.reducer;
