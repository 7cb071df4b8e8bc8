import { screen } from "expo-router/testing-library";

import { queryDimmedClock, renderAppAtNight, wakeClock } from "../support/nightClock";
import { pressButton, runAction } from "../support/renderApp";

const queryWarning = () => screen.queryByText("The screen will lock");

const finishSleepMusic = async () => {
    const app = await renderAppAtNight();
    await pressButton("Play Night piano");
    await app.resumeAt("2027-01-11T23:29:59");
    await app.advanceTo("2027-01-11T23:30");
    return app;
};

test("Home warns when an alarm is due and the screen will lock", async () => {
    await renderAppAtNight({ time: "2027-01-11T19:00" });

    expect(queryWarning()).toBeOnTheScreen();
});

test("an alarm more than 12 h away causes no warning", async () => {
    await renderAppAtNight({ time: "2027-01-11T18:59" });

    expect(queryWarning()).toBeNull();
});

test("Android gets no warning", async () => {
    await renderAppAtNight({ platform: "android" });

    expect(queryWarning()).toBeNull();
});

test("plugging in removes the warning", async () => {
    const { services } = await renderAppAtNight();

    await runAction(() => services.battery.setPluggedIn(true));

    expect(queryWarning()).toBeNull();
});

test("a playing sleep aid removes the warning", async () => {
    await renderAppAtNight();

    await pressButton("Play Night piano");

    expect(queryWarning()).toBeNull();
});

test("the warning's button enables keepAwake", async () => {
    const { services } = await renderAppAtNight({
        isPluggedIn: true,
        settings: { keepAwake: false }
    });

    await pressButton("Keep on");

    expect(services.keepAwake.isScreenKeptOn()).toBe(true);
});

test("after a sleep aid the dimmed clock stays on while unplugged", async () => {
    const { services } = await finishSleepMusic();

    expect(queryDimmedClock()).toBeOnTheScreen();
    expect(services.keepAwake.isScreenKeptOn()).toBe(true);
});

test("a tap after a sleep aid does not release the screen", async () => {
    const { services } = await finishSleepMusic();

    await wakeClock();

    expect(screen.getByRole("button", { name: "Play Night piano" })).toBeOnTheScreen();
    expect(services.keepAwake.isScreenKeptOn()).toBe(true);
});
