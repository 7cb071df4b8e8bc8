import { fireEvent, screen } from "expo-router/testing-library";

import { createAlarmFixture } from "../support/fixtures";
import { pressButton, pressControl, renderApp, runAction } from "../support/renderApp";

const FIRST_CAPTION = "Good morning. There is no need to get up just yet.";

const startMeditation = async ({ id = "first-light", ...options } = {}) => {
    const app = await renderApp({ route: `/meditation/${id}`, ...options });
    await pressButton("Play");
    return { ...app, player: app.services.audio.getPlayers()[0] };
};

const fireSliderEvent = (eventName, seconds) =>
    runAction(() => fireEvent(screen.getByLabelText("Position"), eventName, seconds));

test("the caption and the time left follow the position", async () => {
    const { advanceTo } = await startMeditation();

    await advanceTo("2027-01-11T14:00:05");

    expect(screen.getByText(FIRST_CAPTION)).toBeOnTheScreen();
    expect(screen.getByText("3:55 left")).toBeOnTheScreen();
});

test("a pause from the lock screen shows Play", async () => {
    const { player } = await startMeditation();

    await runAction(player.pause);

    expect(screen.getByRole("button", { name: "Play" })).toBeOnTheScreen();
});

test("a drag previews its position and seeks on release", async () => {
    const { player } = await startMeditation();
    await fireSliderEvent("slidingStart", 0);
    await fireSliderEvent("valueChange", 90);
    expect(screen.getByText("2:30 left")).toBeOnTheScreen();
    expect(player.position).toBe(0);

    await fireSliderEvent("slidingComplete", 90);

    expect(player.position).toBe(90);
});

test("a track that ends during a drag discards the drag", async () => {
    const { player } = await startMeditation();
    await fireSliderEvent("slidingStart", 0);
    await fireSliderEvent("valueChange", 90);

    await runAction(player.finishPlayback);

    expect(screen.getByText("0:00 left")).toBeOnTheScreen();
});

test("a slider change without a drag seeks at once", async () => {
    const { player } = await startMeditation();

    await fireSliderEvent("valueChange", 24);

    expect(player.position).toBe(24);
});

test.each([
    ["Skip forward 15 seconds", 35],
    ["Skip back 15 seconds", 5]
])("%s moves from 20 s to %d s", async (buttonName, expected) => {
    const { player } = await startMeditation();
    await fireSliderEvent("valueChange", 20);

    await pressButton(buttonName);

    expect(player.position).toBe(expected);
});

test("Stop releases the player", async () => {
    const { services } = await startMeditation();

    await pressButton("Stop");

    expect(services.audio.getPlayers()).toEqual([]);
});

test("captions stay off after a restart", async () => {
    const { advanceTo, restartApp } = await startMeditation();
    await pressControl("switch", "Captions");

    await restartApp();
    await pressButton("Play");
    await advanceTo("2027-01-11T14:00:05");

    expect(screen.getByText("3:55 left")).toBeOnTheScreen();
    expect(screen.queryByText(FIRST_CAPTION)).toBeNull();
});

test("the screen is kept on only with captions", async () => {
    const { services } = await startMeditation();
    expect(services.keepAwake.isScreenKeptOn()).toBe(true);

    await pressControl("switch", "Captions");

    expect(services.keepAwake.isScreenKeptOn()).toBe(false);
});

test("a morning meditation ends with its closing line", async () => {
    const { player } = await startMeditation();

    await runAction(player.finishPlayback);

    expect(screen.getByText("Go gently into your day.")).toBeOnTheScreen();
});

test("a sleep meditation ends on the night clock", async () => {
    const { player } = await startMeditation({ id: "body-scan" });

    await runAction(player.finishPlayback);

    expect(screen.getByTestId("dimmed-clock")).toBeOnTheScreen();
});

test("Retry plays a meditation that failed", async () => {
    const { player, services } = await startMeditation();
    await runAction(player.failPlayback);

    await pressButton("Retry");

    expect(services.audio.getPlayers()).toMatchObject([{ isPlaying: true }]);
});

test("an alarm's sound replaces the meditation", async () => {
    const { advanceTo, services } = await startMeditation({
        time: "2027-01-12T06:54:58",
        collections: { alarms: [createAlarmFixture({ sunriseLeadMin: 0 })] }
    });

    await advanceTo("2027-01-12T06:55:02");

    expect(services.audio.getPlayers()).toEqual([]);
    expect(services.alarmAudio.getPlayers()).toHaveLength(1);
});
