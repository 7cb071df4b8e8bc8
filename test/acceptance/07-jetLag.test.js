import { screen } from "expo-router/testing-library";

import { enterTrip, renderAlarmEditor } from "../support/alarmScreens";
import { pressButton } from "../support/renderApp";

const EXPECTED_TIMES = {
    "2027-01-17": "06:00",
    "2027-01-18": "05:00",
    "2027-01-19": "04:00"
};

test("check 7: a destination 3 h ahead moves 07:00 to 06:00, 05:00 and 04:00", async () => {
    const { resumeAt } = await renderAlarmEditor();
    await enterTrip("Dubai", "2027-01-20");
    await pressButton("Use this plan");
    await pressButton("Save");

    for (const [date, expectedTime] of Object.entries(EXPECTED_TIMES)) {
        await resumeAt(`${date}T00:00`);
        expect(
            screen.getByText(`Dubai plan · next at ${expectedTime}`)
        ).toBeOnTheScreen();

        await resumeAt(`${date}T${expectedTime}`);
        expect(screen.getByRole("button", { name: "Snooze" })).toBeOnTheScreen();
    }
});
