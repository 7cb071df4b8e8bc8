import { fireEvent, screen } from "expo-router/testing-library";

import { createAlarmFixture } from "./fixtures";
import { enterText, pressCalendarDate } from "./formControls";
import { pressButton, renderApp, runAction } from "./renderApp";

const MONDAY_EVENING = "2027-01-11T22:47";

/** Renders the list with one alarm for each entry of `alarms`. Also takes renderApp's options. */
export const renderAlarmList = async ({
    alarms = [{}],
    adjustPlans = [],
    ...options
} = {}) => {
    const app = await renderApp({
        route: "/alarms",
        time: MONDAY_EVENING,
        collections: { alarms: alarms.map(createAlarmFixture), adjustPlans },
        ...options
    });
    return {
        ...app,
        getStoredAlarms: () => app.services.storage.getCollection("alarms")
    };
};

export const ALARM_ROW_NAME = /^\d+:\d\d/;

/** Opens the editor of the list's only alarm. */
export const renderAlarmEditor = async (options) => {
    const app = await renderAlarmList(options);
    await pressButton(ALARM_ROW_NAME);
    return app;
};

export const renderNewAlarmEditor = async (options) => {
    const app = await renderAlarmList({ alarms: [], ...options });
    await pressButton("New alarm");
    return app;
};

/** Opens the editor's jet-lag planner and fills it in. */
export const enterTrip = async (cityName, departureDate) => {
    await pressButton(/^Jet lag/);
    await pressButton(/^Destination/);
    await enterText("City", cityName);
    const [firstResult] = screen.getAllByRole("button", {
        name: new RegExp(`^${cityName}`)
    });
    await runAction(() => fireEvent.press(firstResult));
    await pressButton(/^Departure/);
    await pressCalendarDate(departureDate);
};
