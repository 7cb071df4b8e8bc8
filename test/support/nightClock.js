import { fireEvent, screen } from "expo-router/testing-library";

import { createAlarmFixture } from "./fixtures";
import { renderApp, runAction } from "./renderApp";

/** Renders the app at 23:00 with a daily 07:00 alarm. Other options go to renderApp. */
export const renderAppAtNight = ({
    isPluggedIn = false,
    alarms = [createAlarmFixture()],
    settings = {},
    ...appOptions
} = {}) =>
    renderApp({
        time: "2027-01-11T23:00",
        collections: { alarms, settings },
        configureDevice: ({ services }) => services.battery.setPluggedIn(isPluggedIn),
        ...appOptions
    });

export const queryDimmedClock = () => screen.queryByTestId("dimmed-clock");

export const dimClock = () =>
    runAction(() => fireEvent.press(screen.getByHintText("Dims the clock")));

export const wakeClock = () =>
    runAction(() => fireEvent.press(screen.getByHintText("Brightens the clock")));
