import { fireEvent, screen } from "expo-router/testing-library";

import { createAlarmFixture } from "../support/fixtures";
import { pressButton, runAction } from "../support/renderApp";
import { startTimerFromHome } from "../support/sleepScreens";

const queryNightClock = () => screen.queryByTestId("dimmed-clock");

test.each(["wind", "none"])(
    "a sunset with the sound %s ends on the night clock",
    async (timerSoundId) => {
        const { jumpTo } = await startTimerFromHome({ sleepSettings: { timerSoundId } });

        await jumpTo("2027-01-11T22:30");

        expect(queryNightClock()).toBeOnTheScreen();
    }
);

test("the handover never restores the system brightness", async () => {
    const { advanceTo, jumpTo, services } = await startTimerFromHome();
    await jumpTo("2027-01-11T22:29:58");
    const restoreLevel = jest.spyOn(services.brightness, "restoreLevel");

    await advanceTo("2027-01-11T22:30:02");

    expect(restoreLevel).not.toHaveBeenCalled();
    expect(services.brightness.level).toBeLessThan(0.05);
});

test("the timer can be started again after a handover", async () => {
    const { jumpTo } = await startTimerFromHome();
    await jumpTo("2027-01-11T22:30");

    await runAction(() => fireEvent.press(queryNightClock()));
    await pressButton("Sleep timer");

    expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
});

test("a timer that ends while another screen is open does not close it", async () => {
    const { jumpTo } = await startTimerFromHome();
    await pressButton("Back");
    await pressButton("Nap");

    await jumpTo("2027-01-11T22:30");

    expect(screen).toHavePathname("/nap");
});

test("a timer that ended in the background opens on its set-up", async () => {
    const { resumeAt, services } = await startTimerFromHome();

    await resumeAt("2027-01-12T08:00");

    expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
    expect(services.brightness.level).toBeNull();
});

test("an alarm takes over the brightness from a sunset", async () => {
    const { jumpTo, services } = await startTimerFromHome({
        alarms: [createAlarmFixture({ timeMinutes: 22 * 60 + 25 })]
    });

    await jumpTo("2027-01-11T22:25");

    expect(services.brightness.level).toBe(1);
});
