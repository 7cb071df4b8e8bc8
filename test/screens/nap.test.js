import { screen } from "expo-router/testing-library";

import { pressButton, pressControl, renderApp, runAction } from "../support/renderApp";

const startNap = async (options) => {
    const app = await renderApp({ route: "/nap", ...options });
    await pressButton("Start");
    return app;
};

const startDeniedNap = async () => {
    const app = await startNap({ permissions: {} });
    app.services.permissions.promptAnswer = "denied";
    await pressButton("Continue");
    return app;
};

test("the ready screen shows the wake time", async () => {
    await renderApp({ route: "/nap" });

    expect(screen.getByText("Wakes you at 14:20")).toBeOnTheScreen();
});

test("the first Start explains the permission before the system prompt", async () => {
    const { services } = await startNap({ permissions: {} });

    expect(screen.getByText("Let Slowdawn wake you")).toBeOnTheScreen();
    expect(services.permissions.statuses.notifications).toBe("undetermined");
});

test("a denied permission shows the banner and starts no nap", async () => {
    await startDeniedNap();

    expect(screen.getByText("Alarms can’t ring")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Cancel nap" })).toBeNull();
});

test("a denied permission hides the wake time", async () => {
    await startDeniedNap();

    expect(screen.queryByText("Wakes you at 14:20")).toBeNull();
});

test("the banner opens the notification setting", async () => {
    const { services } = await startDeniedNap();

    await pressButton("Allow");

    expect(services.permissions.openedSettings).toEqual(["notifications"]);
});

test("a running nap dims the screen and keeps it on", async () => {
    const { advanceTo, services } = await startNap();

    await advanceTo("2027-01-11T14:01");

    expect(services.brightness.level).toBe(0.01);
    expect(services.keepAwake.isScreenKeptOn()).toBe(true);
});

test("a tap on the dimmed screen shows the minutes left", async () => {
    const { advanceTo } = await startNap();
    await advanceTo("2027-01-11T14:06");

    await pressButton("Brighten the screen");

    expect(screen.getByRole("timer", { name: "14 minutes left" })).toBeOnTheScreen();
});

test("the keep-awake lock is released in the background", async () => {
    const { services } = await startNap();

    await runAction(() => services.appState.setActive(false));

    expect(services.keepAwake.isScreenKeptOn()).toBe(false);
});

test("Cancel leaves nothing scheduled", async () => {
    const { services } = await startNap();

    await pressButton("Cancel nap");

    expect(services.notificationGateway.getPendingEntries()).toEqual([]);
});

test("Home shows a running nap", async () => {
    await startNap();

    await pressButton("Back");

    expect(screen.getByRole("button", { name: "Nap until 14:20" })).toBeOnTheScreen();
});

test("a nap is scheduled again after a reboot", async () => {
    const { restartApp, services } = await startNap();
    const expectedEntries = services.notificationGateway.getPendingEntries();

    await restartApp({ whileKilled: services.notificationGateway.cancelAll });

    expect(expectedEntries).not.toEqual([]);
    expect(services.notificationGateway.getPendingEntries()).toEqual(expectedEntries);
});

test("the wake mode is remembered after a restart", async () => {
    const { restartApp } = await renderApp({ route: "/nap" });
    await pressButton(/Wake me with/);
    await pressControl("radio", "Quiet");

    await restartApp();

    expect(screen.getByRole("button", { name: "Wake me with, Quiet" })).toBeOnTheScreen();
});
