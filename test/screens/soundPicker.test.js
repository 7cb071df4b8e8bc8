import { screen } from "expo-router/testing-library";

import { getSleepGain } from "@/domain/sounds/builtinSounds";
import { startSleepMusic } from "@/state/thunks/sleepTimerThunks";

import { createAlarmFixture } from "../support/fixtures";
import { pressButton, pressControl, runAction } from "../support/renderApp";
import { renderSoundPicker } from "../support/soundPicker";

const previewRain = async (options) => {
    const app = await renderSoundPicker(options);
    await pressControl("radio", "Rain");
    return app;
};

test("a tile becomes the selection", async () => {
    await previewRain();
    expect(screen.getByRole("radio", { name: "Rain" })).toBeChecked();

    await pressButton("Done");

    expect(screen.getByRole("button", { name: "Sound, Rain" })).toBeOnTheScreen();
});

test("one preview plays at a time, at the alarm's volume", async () => {
    const { services } = await previewRain();

    await pressControl("radio", "Stream");

    expect(services.alarmAudio.getPlayers()).toMatchObject([{ volume: 0.8 }]);
});

test("quiet mode caps the preview's volume", async () => {
    const { services } = await previewRain({
        collections: { napSettings: { wakeMode: "quiet" } }
    });

    expect(services.alarmAudio.getPlayers()).toMatchObject([{ volume: 0.15 }]);
});

test("a sleep preview plays on the media stream at the sleep loudness", async () => {
    const { services } = await previewRain({ route: "/sleep-timer" });

    expect(services.mediaAlarmAudio.getPlayers()).toMatchObject([
        { volume: 0.5 * getSleepGain("rain") }
    ]);
});

test("the sleep picker offers sleep music, and neither wake music nor None", async () => {
    await renderSoundPicker({ route: "/sleep-timer" });

    expect(screen.getByRole("radio", { name: "Night piano" })).toBeOnTheScreen();
    expect(screen.queryByRole("radio", { name: /Sunrise piano|None/ })).toBeNull();
});

test.each([
    ["Stop preview", () => pressButton("Stop preview")],
    ["choosing None", () => pressControl("radio", "None")],
    ["closing the picker", () => pressButton("Done")],
    [
        "leaving the foreground",
        ({ appState }) => runAction(() => appState.setActive(false))
    ]
])("%s stops the preview", async (title, interruptPreview) => {
    const { services } = await previewRain();

    await interruptPreview(services);

    expect(services.alarmAudio.getPlayers()).toEqual([]);
});

test("the start of a sunrise stops the preview", async () => {
    const { advanceTo, services } = await previewRain({
        time: "2027-01-12T06:39:58",
        collections: { alarms: [createAlarmFixture()] }
    });

    await advanceTo("2027-01-12T06:40");

    expect(services.alarmAudio.getPlayers()).toEqual([]);
});

test("Play preview plays the selected sound", async () => {
    const { services } = await renderSoundPicker();

    await pressButton("Play preview");

    expect(services.alarmAudio.getPlayers()).toHaveLength(1);
    expect(screen.getByTestId("selected-sound")).toHaveTextContent(
        "Morning birdsPlaying"
    );
});

test("a preview stops the sleep music", async () => {
    const { device, services } = await renderSoundPicker();
    await runAction(() => device.dispatch(startSleepMusic()));
    expect(services.audio.getPlayers()).toHaveLength(1);

    await pressControl("radio", "Rain");

    expect(services.audio.getPlayers()).toEqual([]);
});
