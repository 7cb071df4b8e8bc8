import { screen } from "expo-router/testing-library";

import { createAlarmFixture, parseTime } from "../support/fixtures";
import {
    dragDismissSlider,
    pressButton,
    renderApp,
    runAction
} from "../support/renderApp";

const RING_TIME = "2027-01-11T14:00:15";

const startTestAlarm = async ({ alarms = [], ...appOptions } = {}) => {
    const app = await renderApp({
        route: "/settings",
        collections: { alarms },
        ...appOptions
    });
    await pressButton("Ring a test alarm");
    return app;
};

test("a test alarm is scheduled with the gateway 15 s ahead", async () => {
    const { services } = await startTestAlarm();

    const [entry] = services.notificationGateway.getPendingEntries();
    expect(entry.fireAt).toBe(parseTime(RING_TIME));
});

test("the countdown runs in silence", async () => {
    const { advanceTo, services } = await startTestAlarm();

    await advanceTo("2027-01-11T14:00:14");

    expect(screen.getByText("Rings in 1 s")).toBeOnTheScreen();
    expect(services.alarmAudio.getPlayers()).toEqual([]);
});

test("a test alarm rings with the next alarm's settings", async () => {
    const alarms = [
        createAlarmFixture({ id: "later", timeMinutes: 540 }),
        createAlarmFixture({ id: "next", maxVolume: 0.35, vibrate: false })
    ];
    const { advanceTo, services } = await startTestAlarm({ alarms });

    await advanceTo(RING_TIME);

    expect(services.alarmAudio.getPlayers()).toMatchObject([{ volume: 0.35 }]);
    expect(services.vibration.isVibrating).toBe(false);
});

test("a test alarm rings on a locked Android phone", async () => {
    const { advanceTo, services } = await startTestAlarm({ platform: "android" });
    await runAction(() => services.appState.setActive(false));

    await advanceTo(RING_TIME);

    expect(services.alarmAudio.getPlayers()).toMatchObject([{ volume: 0.8 }]);
});

test("a dismissed test alarm leaves the next alarm scheduled", async () => {
    const { advanceTo, services } = await startTestAlarm({
        alarms: [createAlarmFixture()]
    });
    await advanceTo(RING_TIME);

    await dragDismissSlider();

    expect(services.storage.getCollection("alarms")).toMatchObject([
        { id: "alarm-1", nextFireAt: parseTime("2027-01-12T07:00") }
    ]);
});

test("Cancel leaves nothing scheduled", async () => {
    const { services } = await startTestAlarm();

    await pressButton("Cancel");

    expect(services.notificationGateway.getPendingEntries()).toEqual([]);
});

test("the first test alarm starts after the permission primer", async () => {
    await startTestAlarm({ permissions: {} });

    await pressButton("Continue");

    expect(screen.getByText("Rings in 15 s")).toBeOnTheScreen();
});

test("a denied permission disables the test alarm", async () => {
    await renderApp({ route: "/settings", permissions: { notifications: "denied" } });

    expect(screen.getByRole("button", { name: "Ring a test alarm" })).toBeDisabled();
});
