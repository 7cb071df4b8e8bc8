import { screen } from "expo-router/testing-library";

import { getVolumes } from "../support/playbackDevice";
import { pressButton, runAction } from "../support/renderApp";
import { renderAtBedtime, startTimerFromHome } from "../support/sleepScreens";

test("sleep music fades out over the timer's duration", async () => {
    const { audio, jumpTo } = await renderAtBedtime("/", {
        sleepSettings: { timerDurationMin: 10 }
    });

    await pressButton("Play Night piano");

    await jumpTo("2027-01-11T22:05");
    expect(getVolumes(audio)).toEqual([0.3]);
    await jumpTo("2027-01-11T22:10");
    expect(audio.getPlayers()).toEqual([]);
});

test("a second press stops the sleep music", async () => {
    const { advanceTo, audio } = await renderAtBedtime("/");
    await pressButton("Play Night piano");

    await pressButton("Stop Night piano");
    await advanceTo("2027-01-11T22:00:01");

    expect(audio.getPlayers()).toEqual([]);
});

test("Home shows a running timer and opens it", async () => {
    const { jumpTo } = await startTimerFromHome();
    await pressButton("Back");
    await jumpTo("2027-01-11T22:10");

    await pressButton("Sleep timer, 20 min");

    expect(screen.getByRole("button", { name: "Stop" })).toBeOnTheScreen();
});

test("Home shows that a playback is paused", async () => {
    const { audio } = await startTimerFromHome();
    await pressButton("Back");

    await runAction(() => audio.getPlayers()[0].pause());

    expect(screen.getByRole("button", { name: "Sleep timer, Paused" })).toBeOnTheScreen();
});
