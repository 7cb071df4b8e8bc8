import { DEFAULT_NAP_SETTINGS } from "@/domain/nap";

import { createSettingsSlice } from "./createSettingsSlice";

const napSettingsSlice = createSettingsSlice("napSettings", DEFAULT_NAP_SETTINGS);

export const napSettingsChanged = napSettingsSlice.actions.changed;

export const selectNapSettings = (state) => state.napSettings;

export default napSettingsSlice.reducer;
