import { screen } from "expo-router/testing-library";
import { Dimensions } from "react-native";

import { moveSlider, turnTimeWheel } from "../support/formControls";
import { getPlayingStates, getVolumes } from "../support/playbackDevice";
import { pressButton, pressControl, runAction } from "../support/renderApp";
import { renderAtBedtime } from "../support/sleepScreens";

const renderEmptyMixer = () =>
    renderAtBedtime("/sounds", { sleepSettings: { mixLayers: [] } });

/** Plays Wind at 0.8 and Crickets at 0.4 until they have faded in. */
const playStoredMix = async () => {
    const app = await renderAtBedtime("/sounds");
    await pressButton("Play");
    await app.advanceTo("2027-01-11T22:00:02");
    return app;
};

const callOnPlayers = (audio, methodName) =>
    runAction(() => audio.getPlayers().forEach((player) => player[methodName]()));

const rotateDevice = () => {
    const { width, height, ...scales } = Dimensions.get("window");
    return runAction(() =>
        Dimensions.set({ window: { ...scales, width: height, height: width } })
    );
};

test("an empty mix says what to do and cannot be played", async () => {
    await renderEmptyMixer();

    expect(screen.getByText(/^Tap a ready mix/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Play" })).toBeDisabled();
});

test("tapping a sound plays it as a loop", async () => {
    const { audio } = await renderEmptyMixer();

    await pressControl("radio", "Noise");
    await pressControl("checkbox", "Pink noise");

    expect(audio.getPlayers()).toMatchObject([{ isPlaying: true, isLooping: true }]);
});

test.each([
    ["Falling asleep", [true, true, true]],
    ["Deep sleep", [true, true]],
    ["Early morning", [true, true, true]]
])("the ready mix %s plays with one tap", async (name, expected) => {
    const { audio } = await renderEmptyMixer();

    await pressControl("radio", name);

    expect(screen.getByRole("radio", { name })).toBeChecked();
    expect(getPlayingStates(audio)).toEqual(expected);
});

test("a fourth loop shows a message and leaves the mix unchanged", async () => {
    const { audio } = await playStoredMix();
    await pressControl("checkbox", "Rain");

    await pressControl("checkbox", "Stream");

    expect(screen.getByText("A mix holds 3 sounds. Remove one first.")).toBeOnTheScreen();
    expect(screen.getByRole("checkbox", { name: "Stream" })).not.toBeChecked();
    expect(audio.getPlayers()).toHaveLength(3);
});

test("a slider changes the volume of its own loop only", async () => {
    const { audio } = await playStoredMix();

    await moveSlider("Crickets volume", 10);

    expect(getVolumes(audio)).toEqual([0.8, 0.1]);
});

test("removing the last sound releases every player", async () => {
    const { advanceTo, audio } = await playStoredMix();

    await pressButton("Remove Wind");
    await pressButton("Remove Crickets");
    await advanceTo("2027-01-11T22:00:03");

    expect(audio.getPlayers()).toEqual([]);
});

test("Pause releases the players and keeps the mix", async () => {
    const { advanceTo, audio } = await playStoredMix();

    await pressButton("Pause");
    await advanceTo("2027-01-11T22:00:03");

    expect(audio.getPlayers()).toEqual([]);
    expect(screen.getByText("2 of 3")).toBeOnTheScreen();
});

test("after a call pauses the mix, Play restores its volumes", async () => {
    const { advanceTo, audio } = await playStoredMix();
    await callOnPlayers(audio, "pause");
    await advanceTo("2027-01-11T22:00:10");

    await pressButton("Play");
    await advanceTo("2027-01-11T22:00:12");

    expect(getPlayingStates(audio)).toEqual([true, true]);
    expect(getVolumes(audio)).toEqual([0.8, 0.4]);
});

test("the screen shows Pause again when the system resumes after a call", async () => {
    const { audio } = await playStoredMix();
    await callOnPlayers(audio, "pause");

    await callOnPlayers(audio, "play");

    expect(screen.getByRole("button", { name: "Pause" })).toBeOnTheScreen();
});

test("a failed loop stops the mix with a message", async () => {
    const { audio } = await playStoredMix();

    await runAction(() => audio.getPlayers()[1].failPlayback());

    expect(screen.getByText("Crickets couldn’t be played. Try again.")).toBeOnTheScreen();
    expect(audio.getPlayers()).toEqual([]);
});

test("a stop time set while playing ends the mix next morning", async () => {
    const { audio, jumpTo } = await playStoredMix();

    await pressControl("radio", "Stop at…");
    await turnTimeWheel(330);
    await pressButton("Set stop time");

    await jumpTo("2027-01-12T05:29");
    expect(getVolumes(audio)).toEqual([0.8, 0.4]);
    await jumpTo("2027-01-12T05:30");
    expect(audio.getPlayers()).toEqual([]);
});

test("the mix and its stop time survive a restart", async () => {
    const { restartApp } = await playStoredMix();
    await pressControl("checkbox", "Rain");
    await pressControl("radio", "Stop at…");
    await pressButton("Set stop time");

    await restartApp();

    expect(screen.getByRole("checkbox", { name: "Rain" })).toBeChecked();
    expect(screen.getByRole("radio", { name: "Until 06:00" })).toBeChecked();
});

test("the open tab survives a rotation", async () => {
    await renderEmptyMixer();
    await pressControl("radio", "Noise");

    await rotateDevice();
    await rotateDevice();

    expect(screen.getByRole("radio", { name: "Noise" })).toBeChecked();
});
