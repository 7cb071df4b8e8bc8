import { DEFAULT_BREATHING_SETTINGS } from "@/domain/breathing";

import { createSettingsSlice } from "./createSettingsSlice";

const breathingSettingsSlice = createSettingsSlice(
    "breathingSettings",
    DEFAULT_BREATHING_SETTINGS
);

export const breathingSettingsChanged = breathingSettingsSlice.actions.changed;

export const selectBreathingSettings = (state) => state.breathingSettings;

export default breathingSettingsSlice.reducer;
