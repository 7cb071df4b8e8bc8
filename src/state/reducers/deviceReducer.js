import { createSlice } from "@reduxjs/toolkit";

// Facts about the device and this process. None of them is stored.
const deviceSlice = createSlice({
    name: "device",
    initialState: {
        isAppActive: false,
        isServiceRunning: false,
        hasSyncFailed: false,
        ringConfirmedAt: null,
        permissions: {},
        locale: { use24h: true, units: "metric" }
    },
    reducers: {
        appStateChanged: (state, { payload: isAppActive }) => {
            state.isAppActive = isAppActive;
        },
        serviceStateChanged: (state, { payload: isServiceRunning }) => {
            state.isServiceRunning = isServiceRunning;
        },
        permissionsRead: (state, { payload: permissions }) => {
            Object.assign(state.permissions, permissions);
        },
        localeRead: (state, { payload: locale }) => {
            Object.assign(state.locale, locale);
        },
        ringConfirmed: (state, { meta }) => {
            state.ringConfirmedAt = meta.now;
        },
        syncFinished: (state, { payload: { hasFailed } }) => {
            state.hasSyncFailed = hasFailed;
        }
    }
});

export const {
    appStateChanged,
    localeRead,
    permissionsRead,
    ringConfirmed,
    serviceStateChanged,
    syncFinished
} = deviceSlice.actions;

export const selectIsAppActive = (state) => state.device.isAppActive;
export const selectIsServiceRunning = (state) => state.device.isServiceRunning;
export const selectHasSyncFailed = (state) => state.device.hasSyncFailed;
export const selectRingConfirmedAt = (state) => state.device.ringConfirmedAt;
export const selectPermissions = (state) => state.device.permissions;

export default deviceSlice.reducer;
