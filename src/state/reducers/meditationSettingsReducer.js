import { createSettingsSlice } from "./createSettingsSlice";

const meditationSettingsSlice = createSettingsSlice("meditationSettings", {
    showCaptions: true
});

export const meditationSettingsChanged = meditationSettingsSlice.actions.changed;

export const selectMeditationSettings = (state) => state.meditationSettings;

export default meditationSettingsSlice.reducer;
