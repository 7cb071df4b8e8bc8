import { screen } from "expo-router/testing-library";

import { createAlarmFixture } from "../support/fixtures";
import { pressButton, renderApp } from "../support/renderApp";

const missAlarmsUntil = async (time) => {
    const app = await renderApp({
        collections: { alarms: [createAlarmFixture({ label: "Work" })] }
    });
    await app.resumeAt(time);
    return app;
};

const snoozeAlarms = async (labels) => {
    const alarms = labels.map((label) => createAlarmFixture({ id: label, label }));
    const app = await renderApp({ collections: { alarms } });
    await app.resumeAt("2027-01-12T07:00");
    await pressButton("Snooze");
    return app;
};

test("a missed ring is reported with its time, label and date", async () => {
    await missAlarmsUntil("2027-01-12T09:00");

    expect(screen.getByText("Missed at 07:00")).toBeOnTheScreen();
    expect(screen.getByText("Work · Tue 12 Jan")).toBeOnTheScreen();
});

test("several missed rings share one notice", async () => {
    await missAlarmsUntil("2027-01-14T09:00");

    expect(screen.getByText("Work · Thu 14 Jan · and 2 earlier")).toBeOnTheScreen();
});

test("an acknowledged miss is not reported again after a restart", async () => {
    const { restartApp } = await missAlarmsUntil("2027-01-12T09:00");

    await pressButton("OK");
    await restartApp();

    expect(screen.queryByText("Missed at 07:00")).toBeNull();
});

test("a snoozed ring can be dismissed on Home", async () => {
    const { services } = await snoozeAlarms(["Work"]);

    await pressButton("Dismiss");

    expect(services.storage.getCollection("ringEvents")[0].state).toBe("dismissed");
});

test("notices that do not fit are listed in a sheet", async () => {
    await snoozeAlarms(["Work", "Gym", "School"]);

    await pressButton("1 more notice");

    expect(screen.getAllByText("Snoozed until 07:09")).toHaveLength(3);
});
