import { screen } from "expo-router/testing-library";

import { renderAlarmList } from "../support/alarmScreens";
import { parseTime } from "../support/fixtures";
import { enterText, turnTimeWheel } from "../support/formControls";
import { pressButton } from "../support/renderApp";

const addAlarm = async (label, timeMinutes) => {
    await pressButton("New alarm");
    await turnTimeWheel(timeMinutes);
    await enterText("Label", label);
    await pressButton("Save");
};

test("check 11: two enabled alarms ring on time after a reboot", async () => {
    const { restartApp, resumeAt, services } = await renderAlarmList({ alarms: [] });
    await addAlarm("Gym", 360);
    await addAlarm("Work", 450);

    await restartApp({ whileKilled: services.notificationGateway.cancelAll });

    const instants = services.notificationGateway
        .getPendingEntries()
        .map(({ fireAt }) => fireAt);
    expect(instants).toContain(parseTime("2027-01-12T06:00"));
    expect(instants).toContain(parseTime("2027-01-12T07:30"));

    await resumeAt("2027-01-12T06:00");
    expect(screen.getByRole("heading", { name: "Gym" })).toBeOnTheScreen();
    expect(services.vibration.isVibrating).toBe(true);

    await resumeAt("2027-01-12T07:30");
    expect(screen.getByRole("heading", { name: "Work" })).toBeOnTheScreen();
    expect(services.vibration.isVibrating).toBe(true);
});
