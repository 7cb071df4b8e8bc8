import { screen } from "expo-router/testing-library";

import { parseTime } from "../support/fixtures";
import { dimClock, renderAppAtNight } from "../support/nightClock";
import { pressButton, pressControl } from "../support/renderApp";

const renderSettings = (options) => renderAppAtNight({ route: "/settings", ...options });

const renderWithUsLocale = () =>
    renderSettings({
        configureDevice: (device) => {
            device.locale = { use24h: false, units: "imperial" };
        }
    });

test("the time format defaults to the device's", async () => {
    await renderWithUsLocale();

    expect(screen.getByRole("switch", { name: "24-hour time" })).not.toBeChecked();
});

test("the units default to the device's", async () => {
    await renderWithUsLocale();

    expect(screen.getByRole("button", { name: "Units, °F, mph" })).toBeOnTheScreen();
});

test("12-hour time applies to Home", async () => {
    await renderSettings();

    await pressControl("switch", "24-hour time");
    await pressButton("Back");

    expect(screen.getByLabelText("11:00 PM")).toBeOnTheScreen();
    expect(screen.getByText("7:00 AM")).toBeOnTheScreen();
});

test("12-hour time applies to scheduled notifications", async () => {
    const { services } = await renderSettings();

    await pressControl("switch", "24-hour time");

    const [entry] = services.notificationGateway.getPendingEntries();
    expect(entry.payload.title).toBe("Alarm · 7:00 AM");
});

test("the clock colour applies to the dimmed clock", async () => {
    await renderSettings();

    await pressControl("radio", "Green");
    await pressButton("Back");
    await dimClock();

    expect(screen.getByText("23:00")).toHaveStyle({ color: "#7fd6a4" });
});

test("switching keepAwake off lets a charging phone lock", async () => {
    const { services } = await renderSettings({ isPluggedIn: true });

    await pressControl("switch", "Screen on while charging");
    await pressButton("Back");

    expect(services.keepAwake.isScreenKeptOn()).toBe(false);
});

test("the chosen sleep music is on Home after a restart", async () => {
    const { restartApp } = await renderSettings();

    await pressButton("Sleep music, Night piano");
    await pressControl("radio", "Starlight");
    await restartApp({ route: "/" });

    expect(screen.getByRole("button", { name: "Play Starlight" })).toBeOnTheScreen();
});

test("the chosen units survive a restart", async () => {
    const { restartApp } = await renderSettings();

    await pressButton("Units, °C, km/h");
    await pressControl("radio", "°F, mph");
    await restartApp();

    expect(screen.getByRole("button", { name: "Units, °F, mph" })).toBeOnTheScreen();
});

test("without autostart the first Android trigger is at the alarm time", async () => {
    const { services } = await renderSettings({ platform: "android" });

    await pressControl("switch", "Start automatically");

    const [entry] = services.notificationGateway.getPendingEntries();
    expect(entry.fireAt).toBe(parseTime("2027-01-12T07:00"));
});

test("iOS has no autostart setting", async () => {
    await renderSettings({ platform: "ios" });

    expect(screen.queryByRole("switch", { name: "Start automatically" })).toBeNull();
});
