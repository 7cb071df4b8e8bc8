import { fireEvent, screen } from "expo-router/testing-library";

import { pressButton, pressControl, renderApp, runAction } from "../support/renderApp";

const openSetup = (breathingSettings = {}) =>
    renderApp({ route: "/breathing", collections: { breathingSettings } });

const getPaceSummary = () => screen.getByRole("img", { name: /^From/ });

const tapFiveBreaths = async (intervalMs) => {
    const { advanceTo } = await openSetup();
    await pressButton("Measure my pace");
    for (let tapIndex = 0; tapIndex < 5; tapIndex++) {
        await pressButton(/Tap as you inhale/);
        await advanceTo(Date.now() + intervalMs);
    }
};

test("the default is 12 to 6 breaths/min over 8 min", async () => {
    await openSetup();

    expect(getPaceSummary()).toHaveAccessibleName("From 12 to 6 breaths a minute");
    expect(screen.getByText("8 min")).toBeOnTheScreen();
});

test("the target cannot be raised to the start pace", async () => {
    await openSetup({ startPace: 7 });

    expect(screen.getByRole("button", { name: "Increase Target pace" })).toBeDisabled();
});

test("lowering the start pace keeps the target below it", async () => {
    await openSetup({ startPace: 7 });

    await pressButton("Decrease Start pace");

    expect(getPaceSummary()).toHaveAccessibleName("From 6 to 5 breaths a minute");
});

test("the settings survive a restart", async () => {
    const { restartApp } = await openSetup();
    await pressButton("Increase Start pace");
    await pressButton("Decrease Target pace");
    await runAction(() =>
        fireEvent(screen.getByLabelText("Duration in minutes"), "valueChange", 15)
    );
    await pressControl("switch", "Guide by vibration");

    await restartApp();

    expect(getPaceSummary()).toHaveAccessibleName("From 13 to 5 breaths a minute");
    expect(screen.getByText("15 min")).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "Guide by vibration" })).toBeChecked();
});

test("five taps 4 s apart set the start pace to 15", async () => {
    await tapFiveBreaths(4000);

    await pressButton("Use 15 as start pace");

    expect(getPaceSummary()).toHaveAccessibleName("From 15 to 6 breaths a minute");
});

test("leaving a measurement keeps the start pace", async () => {
    await tapFiveBreaths(4000);

    await pressButton("Back");

    expect(getPaceSummary()).toHaveAccessibleName("From 12 to 6 breaths a minute");
});

test("a measured pace above the range offers the nearest start pace", async () => {
    await tapFiveBreaths(2500);

    expect(
        screen.getByText("The nearest pace the light can begin at is 20.")
    ).toBeOnTheScreen();
});

test("taps that are too fast for breathing get a message and no pace", async () => {
    await tapFiveBreaths(300);

    expect(screen.getByText(/Tap just once for each breath/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /as start pace/ })).toBeNull();
});

test("Start over discards the taps", async () => {
    await tapFiveBreaths(300);

    await pressButton("Start over");

    expect(screen.getByText("5 breaths to go")).toBeOnTheScreen();
});
