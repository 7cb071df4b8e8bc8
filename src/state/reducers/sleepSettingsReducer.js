import { DEFAULT_SLEEP_SOUND_ID } from "@/domain/sleep/sleepTimer";

import { createSettingsSlice } from "./createSettingsSlice";

const sleepSettingsSlice = createSettingsSlice("sleepSettings", {
    timerDurationMin: 30,
    timerSoundId: DEFAULT_SLEEP_SOUND_ID,
    timerVolume: 0.5,
    hasSunset: true,
    mixLayers: [],
    hasMixStopTime: false,
    mixStopTimeMinutes: 6 * 60
});

export const sleepSettingsChanged = sleepSettingsSlice.actions.changed;

export const selectSleepSettings = (state) => state.sleepSettings;

export default sleepSettingsSlice.reducer;
