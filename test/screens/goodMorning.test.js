import { renderRouter, screen } from "expo-router/testing-library";

import AppProviders from "@/components/AppProviders";

import { flushPromises } from "../support/createDevice";
import { createAlarmFixture } from "../support/fixtures";
import {
    dragDismissSlider,
    pressButton,
    renderApp,
    runAction
} from "../support/renderApp";
import { answerRings, launchWithAlarms, relaunchAt } from "../support/ringDevice";
import { HAMBURG_SETTINGS } from "../support/weatherFixtures";

const renderRingingApp = async ({ route, collections } = {}) => {
    const app = await renderApp({
        route,
        time: "2027-01-10T22:00",
        collections: { alarms: [createAlarmFixture()], ...collections }
    });
    await app.resumeAt("2027-01-11T07:00");
    return app;
};

const dismissAlarm = async (options) => {
    const app = await renderRingingApp(options);
    await dragDismissSlider();
    return app;
};

/** Dismisses at 07:00 with no main root mounted, as the lock screen does, and mounts it at `time`. */
const openAppAfterDismissal = async (time) => {
    const device = await launchWithAlarms();
    await relaunchAt(device, "2027-01-11T07:00");
    await answerRings(device, "dismiss");
    await device.resumeAt(time);

    const Providers = (props) => (
        <AppProviders store={device.store} services={device.services} {...props} />
    );
    renderRouter("./app", { wrapper: Providers });
    await runAction(flushPromises);
};

const queryGreeting = () => screen.queryByRole("heading", { name: /^Good / });

test("a dismissal shows the greeting with today's weather and clothing", async () => {
    await dismissAlarm({ collections: { settings: HAMBURG_SETTINGS } });

    expect(queryGreeting()).toHaveTextContent("Good morning");
    expect(screen.getByText("7° to 12°")).toBeOnTheScreen();
    expect(screen.getByText("Umbrella")).toBeOnTheScreen();
});

test("without a location the greeting shows no weather", async () => {
    await dismissAlarm();

    expect(queryGreeting()).toBeOnTheScreen();
    expect(screen.queryByText(/°/)).toBeNull();
});

test("Done returns to the route that was open", async () => {
    await dismissAlarm({ route: "/nap" });

    await pressButton("Done");

    expect(screen.getByRole("heading", { name: "Power nap" })).toBeOnTheScreen();
});

test("Morning mindfulness plays the morning track", async () => {
    await dismissAlarm();

    await pressButton("Morning mindfulness");

    expect(screen).toHavePathname("/meditation/first-light");
    expect(screen.getByRole("button", { name: "Pause" })).toBeOnTheScreen();
});

test("a snooze shows no greeting", async () => {
    await renderRingingApp();

    await pressButton("Snooze");

    expect(queryGreeting()).toBeNull();
});

test("a dismissed nap shows no greeting", async () => {
    const { resumeAt } = await renderApp({ route: "/nap" });
    await pressButton("Start");
    await resumeAt("2027-01-11T14:20");

    await dragDismissSlider();

    expect(queryGreeting()).toBeNull();
});

test("opening the app 29 min after a dismissal shows the greeting", async () => {
    await openAppAfterDismissal("2027-01-11T07:29");

    expect(queryGreeting()).toBeOnTheScreen();
});

test("opening the app 30 min after a dismissal shows Home", async () => {
    await openAppAfterDismissal("2027-01-11T07:30");

    expect(screen).toHavePathname("/");
});

test("a greeting that was left open is closed hours later", async () => {
    const { resumeAt } = await dismissAlarm();

    await resumeAt("2027-01-11T11:00");

    expect(screen).toHavePathname("/");
});
