import { screen } from "expo-router/testing-library";

import { pressButton, renderApp } from "../support/renderApp";

test("check 6: a nap started at 14:00 rings at 14:20", async () => {
    const { advanceTo, services } = await renderApp({ time: "2027-01-11T14:00" });
    await pressButton("Nap");
    await pressButton("Start");

    await advanceTo("2027-01-11T14:19:59");
    expect(services.vibration.isVibrating).toBe(false);

    await advanceTo("2027-01-11T14:20");
    expect(screen.getByRole("button", { name: "Snooze" })).toBeOnTheScreen();
    expect(services.vibration.isVibrating).toBe(true);
    expect(services.alarmAudio.getPlayers()).toMatchObject([{ volume: 0.8 }]);
});
