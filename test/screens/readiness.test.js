import { screen } from "expo-router/testing-library";

import { addDays } from "@/domain/calendar";

import { pressButton, renderApp } from "../support/renderApp";
import { createFinishedEventFixture } from "../support/ringEventFixture";

const renderReadiness = (options) =>
    renderApp({ route: "/settings/readiness", platform: "android", ...options });

const renderHistory = (eventFields) =>
    renderReadiness({
        collections: { ringEvents: eventFields.map(createFinishedEventFixture) }
    });

test.each([
    [{ notifications: "granted" }, "All permissions are allowed"],
    [{ notifications: "undetermined" }, "Allow notifications so alarms can ring"],
    [{ notifications: "granted", exactAlarms: "denied" }, "A permission is turned off"],
    [{ notifications: "granted", fullScreen: "denied" }, "A phone setting needs a look"]
])("Settings summarises %j as %s", async (permissions, expectedText) => {
    await renderApp({ route: "/settings", platform: "android", permissions });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
    ["Notifications", "notifications"],
    ["Alarms & reminders", "exactAlarms"],
    ["Full-screen alarms", "fullScreen"],
    ["Unrestricted battery", "unrestrictedBattery"]
])("the %s row opens the system setting %s", async (label, name) => {
    const { services } = await renderReadiness();

    await pressButton(`${label}, Allowed`);

    expect(services.permissions.openedSettings).toEqual([name]);
});

test("iOS lists one permission", async () => {
    await renderReadiness({ platform: "ios" });

    expect(screen.getAllByText("Allowed")).toHaveLength(1);
});

test("an undetermined permission is requested with the system prompt", async () => {
    await renderReadiness({ permissions: {} });

    await pressButton("Allow Notifications");

    expect(
        screen.getByRole("button", { name: "Notifications, Allowed" })
    ).toBeOnTheScreen();
});

test("the statuses are refreshed on resume", async () => {
    const { resumeAt, services } = await renderReadiness();
    services.permissions.statuses.unrestrictedBattery = "denied";

    await resumeAt("2027-01-11T14:01");

    expect(screen.getByText(/Battery optimisation is on/)).toBeOnTheScreen();
});

test.each([
    ["android", "Avoid Force stop"],
    ["ios", "Turn Silent off"]
])("the help on %s includes %s", async (platform, expectedText) => {
    await renderReadiness({ platform });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("an empty history suggests a test alarm", async () => {
    await renderHistory([]);

    expect(screen.getByText("Ring a test alarm to see it here.")).toBeOnTheScreen();
});

test("the history marks a missed ring", async () => {
    await renderHistory([{ state: "missed" }]);

    expect(screen.getByText("Missed")).toBeOnTheScreen();
});

test("the history counts snoozes", async () => {
    await renderHistory([{ snoozeCount: 2 }]);

    expect(screen.getByText("Mon 11 Jan · 07:00 · 2 snoozes")).toBeOnTheScreen();
});

test("the history explains a sound fallback", async () => {
    await renderHistory([{ fallbackReason: "SOUND_DROPPED" }]);

    expect(
        screen.getByText(/The sound cut out. Morning birds played instead./)
    ).toBeOnTheScreen();
});

test("the history lists the 10 newest rings, newest first", async () => {
    await renderHistory(
        Array.from({ length: 11 }, (_, index) => ({ date: addDays("2027-01-01", index) }))
    );

    const rows = screen.getAllByText(/Jan · 07:00/);
    expect(rows).toHaveLength(10);
    expect(rows[0]).toHaveTextContent("Mon 11 Jan · 07:00");
});
