import { parseTime } from "./fixtures";
import { SLEEP_SETTINGS } from "./playbackDevice";
import { pressButton, renderApp } from "./renderApp";

/** Renders `route` at 22:00 on 11 January. The options are stored collections. */
export const renderAtBedtime = async (route, { sleepSettings, ...collections } = {}) => {
    const app = await renderApp({
        route,
        time: "2027-01-11T22:00",
        collections: {
            sleepSettings: { ...SLEEP_SETTINGS, ...sleepSettings },
            ...collections
        }
    });

    /** Jumps to 1 s before `time` and runs the rest with the app in the foreground. */
    const jumpTo = async (time) => {
        await app.resumeAt(parseTime(time) - 1000);
        await app.advanceTo(time);
    };
    return { ...app, audio: app.services.audio, jumpTo };
};

export const startTimerFromHome = async (collections) => {
    const app = await renderAtBedtime("/", collections);
    await pressButton("Sleep timer");
    await pressButton("Start");
    return app;
};
