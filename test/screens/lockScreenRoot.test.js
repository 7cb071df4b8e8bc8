import { render, screen } from "expo-router/testing-library";

import AppProviders from "@/components/AppProviders";
import LockScreenRoot from "@/screens/Ringing/LockScreenRoot";

import { launchDevice } from "../support/createDevice";
import { createAlarmFixture } from "../support/fixtures";
import { pressButton, runAction } from "../support/renderApp";

const coldStartIntoRing = async () => {
    const device = await launchDevice({
        time: "2027-01-11T06:00",
        collections: { alarms: [createAlarmFixture({ label: "Work" })] }
    });
    device.killProcess();
    await device.advanceTo("2027-01-11T07:00");
    await device.launchProcess();
    render(
        <AppProviders store={device.store} services={device.services}>
            <LockScreenRoot />
        </AppProviders>
    );
    return device;
};

test("a cold start into a ring shows it without a router", async () => {
    await coldStartIntoRing();

    expect(screen.getByRole("heading", { name: "Work" })).toBeOnTheScreen();
});

test("the back button is consumed while ringing", async () => {
    const { services } = await coldStartIntoRing();

    expect(services.backButton.pressButton()).toBe(true);
});

test("the activity closes once when the ring ends", async () => {
    const device = await coldStartIntoRing();

    await pressButton("Snooze");
    await runAction(() => device.services.appState.setActive(false));
    await runAction(() => device.services.appState.setActive(true));

    expect(device.services.backButton.closedActivityCount).toBe(1);
});
