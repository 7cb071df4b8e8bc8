import { combineReducers } from "@reduxjs/toolkit";

import breathingSettings from "./breathingSettingsReducer";
import brightness from "./brightnessReducer";
import clock from "./clockReducer";
import countdowns from "./countdownsReducer";
import device from "./deviceReducer";
import goodMorning from "./goodMorningReducer";
import meditationSettings from "./meditationSettingsReducer";
import napSettings from "./napSettingsReducer";
import nightClock from "./nightClockReducer";
import playback from "./playbackReducer";
import schedule from "./scheduleReducer";
import settings from "./settingsReducer";
import sleepSettings from "./sleepSettingsReducer";
import sounds from "./soundsReducer";
import storage from "./storageReducer";
import toast from "./toastReducer";
import weather from "./weatherReducer";

export default combineReducers({
    brightness,
    clock,
    device,
    goodMorning,
    napSettings,
    nightClock,
    schedule,
    sounds,
    countdowns,
    weather,
    sleepSettings,
    breathingSettings,
    meditationSettings,
    playback,
    settings,
    storage,
    toast
});
