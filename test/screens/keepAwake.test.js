import { fireEvent, screen } from "expo-router/testing-library";

import { queryDimmedClock, renderAppAtNight, wakeClock } from "../support/nightClock";
import { pressButton, runAction } from "../support/renderApp";

test.each([
    { keepAwake: true, isPluggedIn: true, expected: true },
    { keepAwake: true, isPluggedIn: false, expected: false },
    { keepAwake: false, isPluggedIn: true, expected: false }
])(
    "with keepAwake $keepAwake and isPluggedIn $isPluggedIn, isScreenKeptOn is $expected",
    async ({ keepAwake, isPluggedIn, expected }) => {
        const { services } = await renderAppAtNight({
            isPluggedIn,
            settings: { keepAwake }
        });

        expect(services.keepAwake.isScreenKeptOn()).toBe(expected);
    }
);

test("unplugging releases the screen", async () => {
    const { services } = await renderAppAtNight({ isPluggedIn: true });

    await runAction(() => services.battery.setPluggedIn(false));

    expect(services.keepAwake.isScreenKeptOn()).toBe(false);
});

test("unplugging in the background releases the screen on resume", async () => {
    const { services } = await renderAppAtNight({ isPluggedIn: true });
    await runAction(() => services.appState.setActive(false));
    services.battery.isPluggedIn = false;

    await runAction(() => services.appState.setActive(true));

    expect(services.keepAwake.isScreenKeptOn()).toBe(false);
});

test("another route releases the screen", async () => {
    const { services } = await renderAppAtNight({ isPluggedIn: true });

    await pressButton("Settings");

    expect(services.keepAwake.isScreenKeptOn()).toBe(false);
});

test("a clock that is kept on dims after 30 s", async () => {
    const { advanceTo } = await renderAppAtNight({ isPluggedIn: true });

    await advanceTo("2027-01-11T23:00:30");

    expect(queryDimmedClock()).toBeOnTheScreen();
});

test("a woken clock dims again", async () => {
    const { advanceTo } = await renderAppAtNight({ isPluggedIn: true });
    await advanceTo("2027-01-11T23:00:30");
    await wakeClock();
    expect(queryDimmedClock()).toBeNull();

    await advanceTo("2027-01-11T23:01");

    expect(queryDimmedClock()).toBeOnTheScreen();
});

test("a touch restarts the timeout", async () => {
    const { advanceTo } = await renderAppAtNight({ isPluggedIn: true });
    await advanceTo("2027-01-11T23:00:20");

    await runAction(() => fireEvent(screen.getByText("Night piano"), "touchStart"));
    await advanceTo("2027-01-11T23:00:49");

    expect(queryDimmedClock()).toBeNull();
});

test("a clock that may lock does not dim by itself", async () => {
    const { advanceTo } = await renderAppAtNight();

    await advanceTo("2027-01-11T23:05");

    expect(queryDimmedClock()).toBeNull();
});

test("time on another route does not dim Home", async () => {
    const { advanceTo } = await renderAppAtNight({ isPluggedIn: true });
    await pressButton("Settings");
    await advanceTo("2027-01-11T23:05");

    await pressButton("Back");

    expect(queryDimmedClock()).toBeNull();
});
