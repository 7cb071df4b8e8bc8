import { screen } from "expo-router/testing-library";

import { ALARM_ROW_NAME, renderNewAlarmEditor } from "../support/alarmScreens";
import { pressButton, pressControl } from "../support/renderApp";

test("check 4: Skip next on Monday evening silences only Tuesday", async () => {
    const { resumeAt, services } = await renderNewAlarmEditor({
        time: "2027-01-11T21:00"
    });
    await pressControl("radio", "Weekdays");
    await pressButton("Save");

    await pressButton(ALARM_ROW_NAME);
    await pressControl("switch", "Skip next");
    await pressButton("Close");

    await resumeAt("2027-01-12T07:00");
    expect(services.vibration.isVibrating).toBe(false);
    expect(services.notificationGateway.getDisplayedEntries()).toEqual([]);
    expect(screen.getByRole("switch", { name: "Alarm at 07:00" })).toBeChecked();

    await resumeAt("2027-01-13T07:00");
    expect(screen.getByRole("button", { name: "Snooze" })).toBeOnTheScreen();
});
