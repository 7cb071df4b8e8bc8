import { screen } from "expo-router/testing-library";
import { Platform } from "react-native";

import { renderAlarmEditor } from "../support/alarmScreens";
import { enterText, moveSlider } from "../support/formControls";
import { pressButton, pressControl } from "../support/renderApp";

test("switching the sunrise off stores a lead of 0", async () => {
    const { getStoredAlarms } = await renderAlarmEditor();

    await pressButton(/^Sunrise/);
    await pressControl("switch", "Sunrise");
    await pressButton("Close");
    await pressButton("Save");

    expect(getStoredAlarms()).toMatchObject([{ sunriseLeadMin: 0 }]);
});

test("the timeline shows when light and sound begin, also before midnight", async () => {
    await renderAlarmEditor({ alarms: [{ timeMinutes: 15, sunriseLeadMin: 20 }] });

    await pressButton(/^Fade-in/);
    await moveSlider("Sound fade-in", 10);

    expect(screen.getByText("23:55 Light")).toBeOnTheScreen();
    expect(screen.getByText("00:05 Sound")).toBeOnTheScreen();
});

test("the draft survives a visit to the sound picker", async () => {
    const { getStoredAlarms } = await renderAlarmEditor();
    await enterText("Label", "Work");

    await pressButton(/^Sound/);
    await pressControl("radio", "Stream");
    await pressButton("Done");
    await pressButton("Save");

    expect(getStoredAlarms()).toMatchObject([{ label: "Work", soundId: "stream" }]);
});

test("pulsed light sets the sound to None", async () => {
    await renderAlarmEditor();

    await pressControl("switch", "Pulsed light");

    expect(screen.getByRole("button", { name: "Sound, None" })).toBeOnTheScreen();
});

test("switching pulsed light off again restores the sound", async () => {
    await renderAlarmEditor({ alarms: [{ soundId: "stream" }] });
    await pressControl("switch", "Pulsed light");

    await pressControl("switch", "Pulsed light");

    expect(screen.getByRole("button", { name: "Sound, Stream" })).toBeOnTheScreen();
});

test("quiet mode switches sunrise and vibration on", async () => {
    await renderAlarmEditor({ alarms: [{ sunriseLeadMin: 0, vibrate: false }] });

    await pressControl("switch", "Quiet mode");

    expect(screen.getByRole("button", { name: "Sunrise, 20 min" })).toBeOnTheScreen();
    expect(screen.getByText("On in quiet mode")).toBeOnTheScreen();
});

test.each([
    ["no sound", { soundId: "none" }],
    ["volume 0", { maxVolume: 0 }]
])("an alarm with %s and no vibration is refused", async (_, fields) => {
    await renderAlarmEditor({ alarms: [fields] });
    await pressControl("switch", "Vibration");

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(
        "A silent alarm needs vibration to wake you."
    );
});

test("only iOS is told to keep the app open", async () => {
    await renderAlarmEditor();

    const isNoteShown = screen.queryByText(/Keep Slowdawn open/) !== null;
    expect(isNoteShown).toBe(Platform.OS === "ios");
});
