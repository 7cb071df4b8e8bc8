import { screen } from "expo-router/testing-library";

import { renderAlarmEditor } from "../support/alarmScreens";
import { pressButton } from "../support/renderApp";

const EXPECTED_TIMES = {
    "2027-03-22": "06:50",
    "2027-03-23": "06:40",
    "2027-03-24": "06:30",
    "2027-03-25": "06:20",
    "2027-03-26": "06:10",
    "2027-03-27": "06:00",
    "2027-03-28": "07:00"
};

test("check 8: a clock change 6 days ahead moves the alarm by 10 min a day", async () => {
    const { resumeAt } = await renderAlarmEditor({ time: "2027-03-22T00:00" });
    await pressButton(/^Clock change/);
    await pressButton("Use this plan");
    await pressButton("Save");

    for (const [date, expectedTime] of Object.entries(EXPECTED_TIMES)) {
        await resumeAt(`${date}T00:30`);
        expect(
            screen.getByText(`Clock-change plan · next at ${expectedTime}`)
        ).toBeOnTheScreen();

        await resumeAt(`${date}T${expectedTime}`);
        expect(screen.getByRole("button", { name: "Snooze" })).toBeOnTheScreen();
    }
});
