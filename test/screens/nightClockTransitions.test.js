import { router } from "expo-router";
import { screen } from "expo-router/testing-library";

import FadeInView from "@/components/FadeInView";
import HiddenSystemBars from "@/components/HiddenSystemBars";

import { dimClock, queryDimmedClock, renderAppAtNight } from "../support/nightClock";
import {
    dragDismissSlider,
    pressButton,
    renderApp,
    runAction
} from "../support/renderApp";
import { startTimerFromHome } from "../support/sleepScreens";

const resumeDimmedClockAt = async (time) => {
    const app = await renderAppAtNight();
    await dimClock();
    await app.resumeAt(time);
    return app;
};

test("a route above the dimmed clock has the system's brightness and bars", async () => {
    const { services } = await renderAppAtNight();
    await dimClock();

    await runAction(() => router.navigate("/settings"));

    expect(services.brightness.level).toBeNull();
    expect(screen.UNSAFE_queryAllByType(HiddenSystemBars)).toHaveLength(0);
});

test("Pause returns to the dimmed level without restoring the brightness", async () => {
    const { services } = await resumeDimmedClockAt("2027-01-12T06:45");
    const restoreLevel = jest.spyOn(services.brightness, "restoreLevel");

    await pressButton("Pause until 07:00");

    expect(services.brightness.level).toBe(0.01);
    expect(restoreLevel).not.toHaveBeenCalled();
});

test("a snooze shows on the dimmed clock", async () => {
    await resumeDimmedClockAt("2027-01-12T07:00");

    await pressButton("Snooze");

    expect(queryDimmedClock()).toHaveTextContent(/Snoozed until 07:09/);
});

test("Home is awake after a ring is dismissed", async () => {
    const { resumeAt, services } = await renderApp({ route: "/nap" });
    await pressButton("Start");
    await pressButton("Back");
    await dimClock();
    await resumeAt("2027-01-11T14:20");

    await dragDismissSlider();

    expect(screen.getByRole("button", { name: "Alarms" })).toBeOnTheScreen();
    expect(services.brightness.level).toBeNull();
});

test("a finished sleep timer reveals the dimmed clock without a fade", async () => {
    const { jumpTo } = await startTimerFromHome();

    await jumpTo("2027-01-11T22:30");

    expect(queryDimmedClock()).toBeOnTheScreen();
    expect(screen.UNSAFE_queryAllByType(FadeInView)).toHaveLength(0);
});
