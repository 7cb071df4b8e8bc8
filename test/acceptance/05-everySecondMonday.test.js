import { screen } from "expo-router/testing-library";

import { renderNewAlarmEditor } from "../support/alarmScreens";
import { pressCalendarDate } from "../support/formControls";
import { pressButton, pressControl } from "../support/renderApp";

test("check 5: the next dates of every second Monday are 14 days apart", async () => {
    await renderNewAlarmEditor({ time: "2027-01-10T21:00" });
    await pressControl("radio", "Every 2 weeks");
    await pressButton(/^Start date/);
    await pressCalendarDate("2027-01-18");

    await pressButton("Save");

    expect(screen.getByText("Every second Monday")).toBeOnTheScreen();
    expect(screen.getByText("Next: Mon 18 Jan, Mon 1 Feb")).toBeOnTheScreen();
});
