import { createSelector, createSlice } from "@reduxjs/toolkit";

import { sortCountdowns } from "@/domain/countdowns/remainingTime";

import { storageLoaded } from "../actions";
import { selectNow, selectTimeZone } from "./clockReducer";

const countdownsSlice = createSlice({
    name: "countdowns",
    initialState: [],
    reducers: {
        countdownSaved: (state, { payload: countdown }) => {
            const index = state.findIndex(({ id }) => id === countdown.id);
            if (index === -1) state.push(countdown);
            else state[index] = countdown;
        },
        countdownDeleted: (state, { payload: countdownId }) =>
            state.filter(({ id }) => id !== countdownId)
    },
    extraReducers: (builder) => {
        builder.addCase(storageLoaded, (state, { payload }) => payload.countdowns ?? []);
    }
});

export const { countdownDeleted, countdownSaved } = countdownsSlice.actions;

export const selectCountdowns = (state) => state.countdowns;

export const selectSortedCountdowns = createSelector(
    [selectCountdowns, selectNow, selectTimeZone],
    (countdowns, now, timeZone) => sortCountdowns(countdowns, { now, timeZone })
);

export default countdownsSlice.reducer;
