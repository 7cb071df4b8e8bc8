import { fireEvent, screen } from "expo-router/testing-library";

import {
    dragDismissSlider,
    getSkyHue,
    pressButton,
    renderApp,
    runAction
} from "../support/renderApp";

const advanceNapTo = async (time, napSettings = {}) => {
    const app = await renderApp({ route: "/nap", collections: { napSettings } });
    await pressButton("Start");
    await pressButton("Back");
    await app.advanceTo(`2027-01-11T${time}`);
    return app;
};

test.each([
    { time: "14:15:00", hue: 0, brightness: 0.01 },
    { time: "14:17:30", hue: 25, brightness: 0.505 },
    { time: "14:20:00", hue: 50, brightness: 1 }
])(
    "at $time the sunrise has hue $hue and brightness $brightness",
    async ({ time, hue, brightness }) => {
        const { services } = await advanceNapTo(time);

        expect(getSkyHue()).toBe(hue);
        expect(services.brightness.level).toBeCloseTo(brightness);
    }
);

test("the volume is half of maxVolume halfway through the sound ramp", async () => {
    const { services } = await advanceNapTo("14:19:30");

    expect(services.alarmAudio.getPlayers()).toMatchObject([{ volume: 0.4 }]);
});

test("Pause stops the sound", async () => {
    const { services } = await advanceNapTo("14:19:30");

    await pressButton("Pause until 14:20");

    expect(services.alarmAudio.getPlayers()).toEqual([]);
});

test("a paused nap rings on time with every snooze left", async () => {
    const { advanceTo } = await advanceNapTo("14:16");
    await pressButton("Pause until 14:20");

    await advanceTo("2027-01-11T14:20");

    expect(screen.getByText("5 min · 3 left")).toBeOnTheScreen();
});

test("Home shows a snoozed ring", async () => {
    await advanceNapTo("14:20");

    await pressButton("Snooze");

    expect(screen.getByText("Snoozed until 14:25")).toBeOnTheScreen();
});

test("Snooze is hidden after maxSnoozes", async () => {
    const { advanceTo, services } = await advanceNapTo("14:20");

    for (const time of ["14:25", "14:30", "14:35"]) {
        await pressButton("Snooze");
        await advanceTo(`2027-01-11T${time}`);
    }

    expect(services.vibration.isVibrating).toBe(true);
    expect(screen.queryByRole("button", { name: "Snooze" })).toBeNull();
});

test("a drag to 40% keeps ringing", async () => {
    const { services } = await advanceNapTo("14:20");

    await dragDismissSlider(0.4);

    expect(services.vibration.isVibrating).toBe(true);
});

test("a full drag ends every output", async () => {
    const { services } = await advanceNapTo("14:20");

    await dragDismissSlider();

    expect(services.alarmAudio.getPlayers()).toEqual([]);
    expect(services.vibration.isVibrating).toBe(false);
    expect(services.brightness.level).toBeNull();
    expect(await services.notificationGateway.getEntryIds()).toEqual([]);
});

test("a screen reader dismisses with one action", async () => {
    const { services } = await advanceNapTo("14:20");

    await runAction(() =>
        fireEvent(screen.getByRole("button", { name: "Dismiss" }), "accessibilityAction")
    );

    expect(services.vibration.isVibrating).toBe(false);
});

test("quiet mode caps the volume at 0.15", async () => {
    const { services } = await advanceNapTo("14:20", { wakeMode: "quiet" });

    expect(services.alarmAudio.getPlayers()).toMatchObject([{ volume: 0.15 }]);
});

test("pulsed light vibrates without sound", async () => {
    const { services } = await advanceNapTo("14:20", { wakeMode: "pulsedLight" });

    expect(services.vibration.isVibrating).toBe(true);
    expect(services.alarmAudio.getPlayers()).toEqual([]);
});

test("pulsed light alternates each second", async () => {
    const { advanceTo } = await advanceNapTo("14:20", { wakeMode: "pulsedLight" });
    const lightStates = [];

    for (const second of ["01", "02", "03"]) {
        await advanceTo(`2027-01-11T14:20:${second}`);
        lightStates.push(screen.queryByTestId("pulse-off") ? "off" : "on");
    }

    expect(lightStates).toEqual(["off", "on", "off"]);
});

test("a ring that is unanswered for 10 minutes stops", async () => {
    const { services } = await advanceNapTo("14:30");

    expect(services.alarmAudio.getPlayers()).toEqual([]);
    expect(services.storage.getCollection("ringEvents")).toMatchObject([
        { state: "missed" }
    ]);
});
