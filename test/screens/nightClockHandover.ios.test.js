import { fireEvent, screen } from "expo-router/testing-library";

import { createAlarmFixture } from "../support/fixtures";
import { getPlayingStates } from "../support/playbackDevice";
import { pressButton, runAction } from "../support/renderApp";
import { renderAtBedtime, startTimerFromHome } from "../support/sleepScreens";

const playMixBeforeAlarm = async (timeMinutes = 420) => {
    const app = await renderAtBedtime("/", {
        alarms: [createAlarmFixture({ timeMinutes })]
    });
    await pressButton("Sounds");
    await pressButton("Play");
    return app;
};

test("the night clock stays on after a timer when an alarm is due", async () => {
    const { jumpTo, services } = await startTimerFromHome({
        alarms: [createAlarmFixture()]
    });

    await jumpTo("2027-01-11T22:30");

    expect(screen.getByTestId("dimmed-clock")).toBeOnTheScreen();
    expect(services.keepAwake.isScreenKeptOn()).toBe(true);
});

test.each([
    ["12 h", true, 600],
    ["12 h 1 min", false, 601]
])(
    "with an alarm in %s, a mix keeps the screen on: %s",
    async (_, expected, timeMinutes) => {
        const { services } = await playMixBeforeAlarm(timeMinutes);

        expect(services.keepAwake.isScreenKeptOn()).toBe(expected);
    }
);

test("an idle mixer moves to the night clock and keeps playing", async () => {
    const { advanceTo, audio } = await playMixBeforeAlarm();

    await advanceTo("2027-01-11T22:00:30");

    expect(screen.getByTestId("dimmed-clock")).toBeOnTheScreen();
    expect(getPlayingStates(audio)).toEqual([true, true]);
});

test("a touch postpones the move to the night clock", async () => {
    const { advanceTo } = await playMixBeforeAlarm();
    await advanceTo("2027-01-11T22:00:20");

    await runAction(() => fireEvent(screen.getByText("Your mix"), "touchStart"));
    await advanceTo("2027-01-11T22:00:40");

    expect(screen).toHavePathname("/sounds");
});
