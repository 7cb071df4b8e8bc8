import { createSlice } from "@reduxjs/toolkit";

import { MINUTE_MS } from "@/utils/time";

import { selectNow } from "./clockReducer";
import { ringAnswered } from "./scheduleReducer";

const GOOD_MORNING_TIMEOUT_MS = 30 * MINUTE_MS;

const goodMorningSlice = createSlice({
    name: "goodMorning",
    initialState: { isPending: false, expiresAt: null },
    reducers: {
        goodMorningRequested: (state, { meta }) => ({
            isPending: true,
            expiresAt: meta.now + GOOD_MORNING_TIMEOUT_MS
        }),
        goodMorningOpened: (state) => {
            state.isPending = false;
        }
    },
    extraReducers: (builder) => {
        // A later snooze or nap supersedes a request that was never shown.
        builder.addCase(ringAnswered, (state) => {
            state.isPending = false;
        });
    }
});

export const { goodMorningOpened, goodMorningRequested } = goodMorningSlice.actions;

export const selectIsGoodMorningExpired = (state) =>
    selectNow(state) >= (state.goodMorning.expiresAt ?? Infinity);

export const selectIsGoodMorningPending = (state) =>
    state.goodMorning.isPending && !selectIsGoodMorningExpired(state);

export default goodMorningSlice.reducer;
