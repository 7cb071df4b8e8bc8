import { startStore } from "@/state/startStore";

import { createDeviceFakes } from "../../dev/createDeviceFakes";
import { createFakeAlarmAudio } from "./fakeAlarmAudio";
import { createFakeAppState } from "./fakeAppState";
import { createFakeAudio } from "./fakeAudio";
import { createFakeBrowser } from "./fakeBrowser";
import { createFakePlaylistClient } from "./fakePlaylistClient";
import { createFakeStorage } from "./fakeStorage";
import { createFakeVibration } from "./fakeVibration";
import { TIME_ZONE, parseTime } from "./fixtures";

/** Creates the stand-ins whose state ends with the process. */
const createProcessFakes = (network) => ({
    alarmAudio: createFakeAlarmAudio({ network }),
    audio: createFakeAudio({ network }),
    appState: createFakeAppState(),
    mediaAlarmAudio: createFakeAlarmAudio({ network }),
    vibration: createFakeVibration()
});

export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** Simulates a phone on fake timers. Its storage and notifications outlive `killProcess`. */
export const createDevice = ({
    platform = "android",
    time = "2027-01-11T14:00",
    timeZone = TIME_ZONE,
    collections = {},
    permissions = { notifications: "granted" }
} = {}) => {
    jest.useFakeTimers({ now: parseTime(time, timeZone) });

    let idCount = 0;
    const clock = { getNow: () => Date.now(), getTimeZone: () => device.timeZone };
    const deviceFakes = createDeviceFakes({ clock, platform });
    const services = {
        ...deviceFakes,
        ...createProcessFakes(deviceFakes.network),
        browser: createFakeBrowser(),
        clock,
        ids: { createId: () => `id-${++idCount}` },
        locale: { getPreferences: () => device.locale },
        playlistClient: createFakePlaylistClient({ network: deviceFakes.network }),
        storage: createFakeStorage(collections)
    };
    const { notificationGateway, foregroundService } = services;
    Object.assign(services.permissions.statuses, permissions);

    const device = {
        services,
        timeZone,
        locale: { use24h: true, units: "metric" },
        store: null,

        /** `isActive: false` is a headless launch by the OS. */
        launchProcess: async ({ isActive = true } = {}) => {
            services.appState.setActive(isActive);
            device.store = startStore({ ...services });
            await flushPromises();
        },

        killProcess: () => {
            const now = Date.now();
            jest.clearAllTimers();
            jest.setSystemTime(now);
            notificationGateway.addEventListener(null);
            foregroundService.registerRunner(null);
            Object.assign(services, createProcessFakes(deviceFakes.network));
            device.store = null;
        },

        dispatch: async (action) => {
            const result = await device.store.dispatch(action);
            await flushPromises();
            return result;
        },

        /** Runs timers and delivers notifications up to `targetTime`, an ISO time or an instant. */
        advanceTo: async (targetTime) => {
            const targetAt = parseTime(targetTime, device.timeZone);
            do {
                const deliveryAt =
                    notificationGateway.getPendingEntries()[0]?.fireAt ?? Infinity;
                await jest.advanceTimersByTimeAsync(
                    Math.max(Math.min(deliveryAt, targetAt) - Date.now(), 0)
                );
                await notificationGateway.advanceTo(Date.now());
            } while (Date.now() < targetAt);
            await flushPromises();
        },

        /** Suspends the process and resumes it at `targetTime`; no timer fires in between. */
        resumeAt: async (targetTime) => {
            services.appState.setActive(false);
            await flushPromises();
            jest.setSystemTime(parseTime(targetTime, device.timeZone));
            services.appState.setActive(true);
            await notificationGateway.advanceTo(Date.now());
            await flushPromises();
        }
    };
    return device;
};

/** Creates a device with the store running and no screen mounted. */
export const launchDevice = async (options) => {
    const device = createDevice(options);
    await device.launchProcess(options);
    return device;
};
