import { screen } from "expo-router/testing-library";

import { createAlarmFixture } from "../support/fixtures";
import { pressButton, renderApp, runAction } from "../support/renderApp";

// renderRouter installs Reanimated's mock, which lacks useReducedMotion.
jest.mock("react-native-reanimated/mock", () => ({
    ...jest.requireActual("react-native-reanimated/mock"),
    useReducedMotion: () => false
}));

/** Starts an exercise that lasts 5:05. Its first inhale ends after 2.7 s. */
const startExercise = async ({
    time = "2027-01-11T22:00",
    hapticCue = false,
    alarms = [],
    ...options
} = {}) => {
    const breathingSettings = { startPace: 11, targetPace: 6, durationMin: 5, hapticCue };
    const app = await renderApp({
        route: "/breathing",
        time,
        collections: { alarms, breathingSettings },
        ...options
    });
    await pressButton("Start");
    app.services.vibration.tapCount = 0;
    return app;
};

test.each([
    ["22:00:02", "Breathe in"],
    ["22:00:03", "Breathe out"],
    ["22:00:06", "Breathe in"]
])("at %s the circle says %s", async (time, expected) => {
    const { advanceTo } = await startExercise();

    await advanceTo(`2027-01-11T${time}`);

    expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("a resumed app shows the current pace and the time left", async () => {
    const { resumeAt } = await startExercise();

    await resumeAt("2027-01-11T22:02:30");

    expect(screen.getByRole("timer", { name: "8.5 breaths a minute" })).toBeOnTheScreen();
    expect(screen.getByRole("timer", { name: "2:35 left" })).toBeOnTheScreen();
});

test("the exercise ends after the exhale of breath 43, at 5:05", async () => {
    const { advanceTo, resumeAt } = await startExercise();
    await resumeAt("2027-01-11T22:05:04");
    expect(screen.getByText("Breathe out")).toBeOnTheScreen();

    await advanceTo("2027-01-11T22:05:05.010");

    expect(screen.getByText(/^43 breaths/)).toBeOnTheScreen();
});

test("the screen is kept on only while the exercise runs", async () => {
    const { services } = await startExercise();
    expect(services.keepAwake.isScreenKeptOn()).toBe(true);

    await pressButton("Stop");

    expect(services.keepAwake.isScreenKeptOn()).toBe(false);
});

test("the haptic cue is two taps for an exhale and one for an inhale", async () => {
    const { advanceTo, services } = await startExercise({ hapticCue: true });

    await advanceTo("2027-01-11T22:00:03");
    await advanceTo("2027-01-11T22:00:04");
    expect(services.vibration.tapCount).toBe(2);

    await advanceTo("2027-01-11T22:00:06");
    await advanceTo("2027-01-11T22:00:07");
    expect(services.vibration.tapCount).toBe(3);
});

test("without hapticCue nothing vibrates", async () => {
    const { advanceTo, services } = await startExercise();

    await advanceTo("2027-01-11T22:00:04");

    expect(services.vibration.tapCount).toBe(0);
});

test("nothing vibrates in the background", async () => {
    const { advanceTo, services } = await startExercise({ hapticCue: true });
    await runAction(() => services.appState.setActive(false));

    await advanceTo("2027-01-11T22:00:04");

    expect(services.vibration.tapCount).toBe(0);
});

test("an alarm's sunrise ends the exercise", async () => {
    const { advanceTo } = await startExercise({
        time: "2027-01-12T06:39:58",
        alarms: [createAlarmFixture()]
    });

    await advanceTo("2027-01-12T06:40:01");
    await pressButton("Pause until 07:00");

    expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
});

test("on iOS with an alarm due within 12 h it ends on the night clock, kept on", async () => {
    const { resumeAt, services } = await startExercise({
        platform: "ios",
        alarms: [createAlarmFixture()]
    });

    await resumeAt("2027-01-11T22:05:05");

    expect(screen.getByTestId("dimmed-clock")).toBeOnTheScreen();
    expect(services.keepAwake.isScreenKeptOn()).toBe(true);
});

test.each([
    ["android", 22],
    ["ios", 14]
])(
    "on %s at %d:00 with a 07:00 alarm it shows the finished state",
    async (platform, hour) => {
        const { resumeAt } = await startExercise({
            platform,
            time: `2027-01-11T${hour}:00`,
            alarms: [createAlarmFixture()]
        });

        await resumeAt(`2027-01-11T${hour}:05:05`);

        expect(screen.getByText("Rest here a while")).toBeOnTheScreen();
    }
);
