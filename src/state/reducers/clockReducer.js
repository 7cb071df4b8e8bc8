import { createReducer, isAnyOf } from "@reduxjs/toolkit";

import { clockTicked, storageLoaded } from "../actions";

const isScheduleAction = ({ type }) => type.startsWith("schedule/");

export const selectNow = (state) => state.clock.now;
export const selectTimeZone = (state) => state.clock.timeZone;

// Holds the instant and zone to which the schedule was last advanced.
export default createReducer({ now: 0, timeZone: "UTC" }, (builder) => {
    builder.addMatcher(
        isAnyOf(clockTicked, storageLoaded, isScheduleAction),
        (state, { meta }) => {
            state.now = meta.now;
            state.timeZone = meta.timeZone;
        }
    );
});
