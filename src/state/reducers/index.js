import { combineReducers } from "@reduxjs/toolkit";

import brightness from "./brightnessReducer";
import clock from "./clockReducer";
import device from "./deviceReducer";
import napSettings from "./napSettingsReducer";
import schedule from "./scheduleReducer";
import settings from "./settingsReducer";
import storage from "./storageReducer";
import toast from "./toastReducer";

export default combineReducers({
    brightness,
    clock,
    device,
    napSettings,
    schedule,
    settings,
    storage,
    toast
});
