import { createSelector } from "@reduxjs/toolkit";

import { selectTimeZone } from "./clockReducer";
import { createSettingsSlice } from "./createSettingsSlice";

const settingsSlice = createSettingsSlice("settings", {
    autostart: true,
    keepAwake: true,
    use24h: null,
    clockColor: "#ff6b3d"
});

export const settingsChanged = settingsSlice.actions.changed;

export const selectSettings = (state) => state.settings;

const selectUse24h = (state) => state.settings.use24h ?? state.device.locale.use24h;

/** Selects the `{ timeZone, use24h }` argument of the functions in utils/format.js. */
export const selectTimeFormat = createSelector(
    [selectTimeZone, selectUse24h],
    (timeZone, use24h) => ({ timeZone, use24h })
);

export default settingsSlice.reducer;
