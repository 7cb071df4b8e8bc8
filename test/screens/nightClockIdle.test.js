import { screen } from "expo-router/testing-library";

import { MINUTE_MS } from "@/utils/time";

import { dimClock, renderAppAtNight } from "../support/nightClock";

const TIMER_FUNCTION_NAMES = ["setTimeout", "setInterval", "requestAnimationFrame"];

const renderIdleClock = async () => {
    const app = await renderAppAtNight({
        isPluggedIn: true,
        settings: { lastLat: 53.55, lastLon: 9.99, placeName: "Hamburg" }
    });
    await dimClock();
    // The first step ends the fade; the second runs the status bar update of that render.
    await app.advanceTo("2027-01-11T23:00:01");
    await app.advanceTo("2027-01-11T23:00:02");
    return app;
};

/** Advances in separate act() scopes, so that each minute renders and runs its effects. */
const advanceOneHour = async ({ advanceTo }) => {
    for (let minuteCount = 0; minuteCount < 60; minuteCount++) {
        await advanceTo(Date.now() + MINUTE_MS);
    }
};

test("an hour on the dimmed clock uses at most 61 timers", async () => {
    const app = await renderIdleClock();
    const pendingCount = jest.getTimerCount();
    const timerSpies = TIMER_FUNCTION_NAMES.map((name) => jest.spyOn(globalThis, name));

    await advanceOneHour(app);

    const startedCount = timerSpies.flatMap((spy) => spy.mock.calls).length;
    timerSpies.forEach((spy) => spy.mockRestore());
    expect(screen.getByText("00:00")).toBeOnTheScreen();
    expect(pendingCount + startedCount).toBeLessThanOrEqual(61);
});

test("an hour on the dimmed clock writes nothing to storage", async () => {
    const app = await renderIdleClock();
    app.services.storage.writeCount = 0;

    await advanceOneHour(app);

    expect(app.services.storage.writeCount).toBe(0);
});

test("an hour on the dimmed clock adds no request to the one at launch", async () => {
    const app = await renderIdleClock();

    await advanceOneHour(app);

    expect(app.services.weatherClient.requests).toHaveLength(1);
});
