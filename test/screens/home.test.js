import { screen } from "expo-router/testing-library";

import { createAlarmFixture } from "../support/fixtures";
import { getSkyHue, pressButton, renderApp } from "../support/renderApp";

test("Home shows the time and date", async () => {
    await renderApp({ time: "2027-01-10T22:47" });

    expect(screen.getByText("22:47")).toBeOnTheScreen();
    expect(screen.getByText("Sunday 10 January")).toBeOnTheScreen();
});

test("the date changes at midnight", async () => {
    const { advanceTo } = await renderApp({ time: "2027-01-10T23:59:30" });

    await advanceTo("2027-01-11T00:00");

    expect(screen.getByText("Monday 11 January")).toBeOnTheScreen();
});

test("Home shows the next alarm and the time until it", async () => {
    await renderApp({
        time: "2027-01-10T22:47",
        collections: { alarms: [createAlarmFixture()] }
    });

    expect(
        screen.getByRole("button", { name: "Next alarm 07:00, in 8 h 13 min" })
    ).toBeOnTheScreen();
});

test.each([
    ["Set an alarm", "/alarms/new"],
    ["Alarms", "/alarms"],
    ["Nap", "/nap"],
    ["Sleep timer", "/sleep-timer"],
    ["Sounds", "/sounds"],
    ["Breathing", "/breathing"],
    ["Meditation", "/meditation"],
    ["Torch", "/torch"],
    ["Weather", "/weather"],
    ["Countdowns", "/countdowns"],
    ["Settings", "/settings"]
])("%s opens %s", async (name, pathname) => {
    await renderApp();

    await pressButton(name);

    expect(screen).toHavePathname(pathname);
});

test("the play button starts the chosen sleep music", async () => {
    await renderApp({ collections: { settings: { sleepMusicId: "rain" } } });

    await pressButton("Play Rain");

    expect(screen.getByRole("button", { name: "Stop Rain" })).toBeOnTheScreen();
});

test.each([
    { time: "02:00", hue: 227 },
    { time: "12:00", hue: 211 },
    { time: "19:00", hue: 312 }
])("at $time the sky has hue $hue", async ({ time, hue }) => {
    await renderApp({ time: `2027-01-11T${time}` });

    expect(getSkyHue()).toBe(hue);
});

test("a running sleep timer shows on Home and opens with a tap", async () => {
    await renderApp({ route: "/sleep-timer" });
    await pressButton("Start");
    await pressButton("Back");

    await pressButton("Sleep timer, 30 min");

    expect(screen).toHavePathname("/sleep-timer");
});
