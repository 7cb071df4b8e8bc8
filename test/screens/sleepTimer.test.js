import { screen } from "expo-router/testing-library";

import { moveSlider } from "../support/formControls";
import { getPlayingStates, getVolumes } from "../support/playbackDevice";
import {
    getSkyHue,
    pressButton,
    pressControl,
    renderApp,
    runAction
} from "../support/renderApp";
import { renderAtBedtime, startTimerFromHome } from "../support/sleepScreens";

const getReadout = () => screen.getByRole("timer");

test("the defaults are 30 min at half volume with a sunset", async () => {
    await renderApp({ route: "/sleep-timer" });

    expect(getReadout()).toHaveAccessibleName("30 minutes, until 14:30");
    expect(screen.getByText("50%")).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "Sunset light" })).toBeChecked();
});

test("the settings survive a restart", async () => {
    const { restartApp } = await renderAtBedtime("/sleep-timer");
    await moveSlider("Minutes", 45);
    await moveSlider("Volume", 20);
    await pressControl("switch", "Sunset light");
    await pressButton("Sound, Wind");
    await pressControl("radio", "Rain");

    await restartApp();

    expect(getReadout()).toHaveAccessibleName("45 minutes, until 22:45");
    expect(screen.getByText("20%")).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "Sunset light" })).not.toBeChecked();
    expect(screen.getByRole("button", { name: "Sound, Rain" })).toBeOnTheScreen();
});

test("a timer with neither sound nor sunset cannot start", async () => {
    await renderAtBedtime("/sleep-timer", {
        sleepSettings: { timerSoundId: "none", hasSunset: false }
    });

    expect(screen.getByRole("button", { name: "Start" })).toBeDisabled();
    expect(
        screen.getByText("Choose a sound or turn on the sunset light.")
    ).toBeOnTheScreen();
});

test("the sunset halves the screen's brightness of 0.5 after half the time", async () => {
    const { jumpTo, services } = await startTimerFromHome();

    await jumpTo("2027-01-11T22:15");

    expect(services.brightness.level).toBe(0.25);
});

test("the sky is red after two thirds of the time", async () => {
    const { jumpTo } = await startTimerFromHome();

    await jumpTo("2027-01-11T22:20");

    expect(getSkyHue()).toBe(356);
});

test("a sunset keeps the screen on", async () => {
    const { services } = await startTimerFromHome();

    expect(services.keepAwake.isScreenKeptOn()).toBe(true);
});

test("a timer without a sunset leaves the screen to the system", async () => {
    const { services } = await startTimerFromHome({
        sleepSettings: { hasSunset: false }
    });

    expect(services.brightness.level).toBeNull();
    expect(services.keepAwake.isScreenKeptOn()).toBe(false);
});

test("the sunset starts at 0.2 if the brightness cannot be read", async () => {
    const { services } = await renderAtBedtime("/sleep-timer");
    services.brightness.getLevel = () => Promise.reject(new Error("No activity"));

    await pressButton("Start");

    expect(services.brightness.level).toBe(0.2);
});

test("the controls are hidden after 8 s", async () => {
    const { advanceTo } = await startTimerFromHome();

    await advanceTo("2027-01-11T22:00:08");

    expect(screen.queryByRole("button", { name: "Stop" })).toBeNull();
});

test("a tap brings back the time left and Stop", async () => {
    const { advanceTo, jumpTo } = await startTimerFromHome();
    await advanceTo("2027-01-11T22:00:08");
    await jumpTo("2027-01-11T22:12");

    await pressButton("Show the time left");

    expect(getReadout()).toHaveAccessibleName("18 minutes left, until 22:30");
    expect(screen.getByRole("button", { name: "Stop" })).toBeOnTheScreen();
});

test("Stop releases the player, the brightness and the screen", async () => {
    const { advanceTo, audio, services } = await startTimerFromHome();

    await pressButton("Stop");
    await advanceTo("2027-01-11T22:00:01");

    expect(audio.getPlayers()).toEqual([]);
    expect(services.brightness.level).toBeNull();
    expect(services.keepAwake.isScreenKeptOn()).toBe(false);
});

test("a volume change while running keeps the fade's progress", async () => {
    const { audio, jumpTo } = await startTimerFromHome();
    await jumpTo("2027-01-11T22:15");

    await moveSlider("Volume", 80);

    expect(getVolumes(audio)).toEqual([0.4]);
});

test("Resume continues the sound after an interruption", async () => {
    const { audio } = await startTimerFromHome();
    await runAction(() => audio.getPlayers()[0].pause());

    await pressButton("Resume");

    expect(getPlayingStates(audio)).toEqual([true]);
});

test("the sunset continues with a message when its sound fails", async () => {
    const { audio, services } = await startTimerFromHome();

    await runAction(() => audio.getPlayers()[0].failPlayback());

    expect(screen.getByText("Wind couldn’t be played. Try again.")).toBeOnTheScreen();
    expect(services.brightness.level).toBe(0.5);
});
