import { screen } from "expo-router/testing-library";

import { renderAlarmList, renderNewAlarmEditor } from "../support/alarmScreens";
import { pressButton, pressControl } from "../support/renderApp";

test("the first Save explains the permission before the system prompt", async () => {
    const { services } = await renderNewAlarmEditor({ permissions: {} });

    await pressButton("Save");

    expect(screen.getByText("Let Slowdawn wake you")).toBeOnTheScreen();
    expect(services.permissions.statuses.notifications).toBe("undetermined");
});

test("a granted prompt saves the alarm as enabled", async () => {
    await renderNewAlarmEditor({ permissions: {} });

    await pressButton("Save");
    await pressButton("Continue");

    expect(screen.getByRole("switch")).toBeChecked();
});

test("a denied prompt saves the alarm as disabled and shows the banner", async () => {
    const { services } = await renderNewAlarmEditor({ permissions: {} });
    services.permissions.promptAnswer = "denied";

    await pressButton("Save");
    await pressButton("Continue");

    expect(screen.getByRole("switch")).not.toBeChecked();
    expect(screen.getByText("Alarms can’t ring")).toBeOnTheScreen();
});

test("the editor shows the banner while the permission is denied", async () => {
    await renderNewAlarmEditor({ permissions: { notifications: "denied" } });

    expect(screen.getByText("Alarms can’t ring")).toBeOnTheScreen();
});

test("the switch stays off and says why while the permission is denied", async () => {
    await renderAlarmList({
        alarms: [{ enabled: false }],
        permissions: { notifications: "denied" }
    });

    await pressControl("switch", "Alarm at 07:00");

    expect(screen.getByRole("switch")).not.toBeChecked();
    expect(screen.getByText("Tap Allow, then switch this alarm on.")).toBeOnTheScreen();
});

test("a permission that is revoked after saving shows the banner and keeps the alarm on", async () => {
    const { resumeAt, services } = await renderAlarmList();
    services.permissions.statuses.notifications = "denied";

    await resumeAt("2027-01-11T23:00");

    expect(screen.getByText("Alarms can’t ring")).toBeOnTheScreen();
    expect(screen.getByRole("switch")).toBeChecked();
});
