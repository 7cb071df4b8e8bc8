import { screen } from "expo-router/testing-library";

import { renderNewAlarmEditor } from "../support/alarmScreens";
import { moveSlider } from "../support/formControls";
import { pressButton } from "../support/renderApp";

test("check 3: two snoozes of 5 min ring at +5 and +10, then Snooze is hidden", async () => {
    const { advanceTo, resumeAt, services } = await renderNewAlarmEditor();
    await pressButton(/^Snooze/);
    await moveSlider("Snooze length", 5);
    await pressButton("Decrease Snoozes");
    await pressButton("Close");
    await pressButton("Save");
    await resumeAt("2027-01-12T07:00");

    await pressButton("Snooze");
    await advanceTo("2027-01-12T07:04:59");
    expect(services.vibration.isVibrating).toBe(false);
    await advanceTo("2027-01-12T07:05");
    expect(services.vibration.isVibrating).toBe(true);

    await pressButton("Snooze");
    await advanceTo("2027-01-12T07:09:59");
    expect(services.vibration.isVibrating).toBe(false);
    await advanceTo("2027-01-12T07:10");
    expect(services.vibration.isVibrating).toBe(true);

    expect(screen.getByRole("button", { name: "Dismiss" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Snooze" })).toBeNull();
});
