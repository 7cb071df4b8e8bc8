import { createSelector } from "@reduxjs/toolkit";

import { CLOCK_COLORS } from "@/theme/clockColors";

import { selectTimeZone } from "./clockReducer";
import { createSettingsSlice } from "./createSettingsSlice";

const settingsSlice = createSettingsSlice("settings", {
    autostart: true,
    keepAwake: true,
    use24h: null,
    units: null,
    clockColor: CLOCK_COLORS.Orange,
    sleepMusicId: "night-piano",
    lastLat: null,
    lastLon: null,
    placeName: null
});

export const settingsChanged = settingsSlice.actions.changed;

export const selectSettings = (state) => state.settings;

export const selectUnits = (state) => state.settings.units ?? state.device.locale.units;

const selectUse24h = (state) => state.settings.use24h ?? state.device.locale.use24h;

/** Selects the `{ timeZone, use24h }` argument of the functions in utils/format.js. */
export const selectTimeFormat = createSelector(
    [selectTimeZone, selectUse24h],
    (timeZone, use24h) => ({ timeZone, use24h })
);

export default settingsSlice.reducer;
