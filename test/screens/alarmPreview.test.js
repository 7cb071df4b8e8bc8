import { screen } from "expo-router/testing-library";

import { renderAlarmEditor } from "../support/alarmScreens";
import { getSkyHue, pressButton, runAction } from "../support/renderApp";

const startPreview = async (alarmFields, time = "2027-01-11T22:00") => {
    const app = await renderAlarmEditor({ time, alarms: [alarmFields] });
    await pressButton(/^Preview wake-up/);
    return app;
};

const getOutputs = ({ alarmAudio, brightness, vibration }) => ({
    volumes: alarmAudio.getPlayers().map(({ volume }) => volume),
    brightness: brightness.level,
    isVibrating: vibration.isVibrating
});

const NO_OUTPUTS = { volumes: [], brightness: null, isVibrating: false };

test("the preview starts red, dim and silent", async () => {
    const { services } = await startPreview();

    expect(getSkyHue()).toBe(0);
    expect(getOutputs(services)).toEqual({
        volumes: [],
        brightness: 0.01,
        isVibrating: false
    });
});

test("the preview reaches the full ring", async () => {
    const { advanceTo, services } = await startPreview();

    await advanceTo("2027-01-11T22:00:16");

    expect(getSkyHue()).toBe(50);
    expect(getOutputs(services)).toEqual({
        volumes: [0.8],
        brightness: 1,
        isVibrating: true
    });
});

test.each([
    ["after 20 s", ({ advanceTo }) => advanceTo("2027-01-11T22:00:20")],
    ["on Stop", () => pressButton("Stop preview")],
    ["on the back button", ({ services }) => runAction(services.backButton.pressButton)],
    [
        "in the background",
        ({ services }) => runAction(() => services.appState.setActive(false))
    ]
])("the preview ends %s", async (_, endPreview) => {
    const app = await startPreview();
    await app.advanceTo("2027-01-11T22:00:19");

    await endPreview(app);

    expect(screen.getByRole("button", { name: "Save" })).toBeOnTheScreen();
    expect(getOutputs(app.services)).toEqual(NO_OUTPUTS);
});

test.each([
    ["quiet mode", { quietMode: true }, [0.15]],
    ["no sound", { soundId: "none" }, []]
])("%s holds for the preview", async (_, alarmFields, expectedVolumes) => {
    const { advanceTo, services } = await startPreview(alarmFields);

    await advanceTo("2027-01-11T22:00:16");

    expect(getOutputs(services).volumes).toEqual(expectedVolumes);
});

test("pulsed light flashes at the end of the preview", async () => {
    const { advanceTo } = await startPreview({ pulsedLight: true });

    await advanceTo("2027-01-11T22:00:17");

    expect(screen.getByTestId("pulse-off")).toBeOnTheScreen();
});

test("a missing sound plays the fallback and says so", async () => {
    const { advanceTo, services } = await startPreview({ soundId: "deleted-sound" });

    await advanceTo("2027-01-11T22:00:16");

    expect(getOutputs(services).volumes).toEqual([0.8]);
    expect(screen.getByText("The sound is no longer on this phone.")).toBeOnTheScreen();
});

test("a real ring ends the preview and keeps its own sound and vibration", async () => {
    const { advanceTo, services } = await startPreview(
        { sunriseLeadMin: 0, rampMin: 0 },
        "2027-01-12T06:59:55"
    );

    await advanceTo("2027-01-12T07:00");

    expect(
        screen.queryByText("Stop preview", { includeHiddenElements: true })
    ).toBeNull();
    expect(getOutputs(services)).toEqual({
        volumes: [0.8],
        brightness: null,
        isVibrating: true
    });
});
