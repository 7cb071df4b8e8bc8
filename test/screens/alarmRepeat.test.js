import { screen } from "expo-router/testing-library";

import { addDays } from "@/domain/calendar";

import { renderAlarmEditor, renderNewAlarmEditor } from "../support/alarmScreens";
import { createRepeatFixture } from "../support/fixtures";
import { pressCalendarDate, turnTimeWheel } from "../support/formControls";
import { pressButton, pressControl } from "../support/renderApp";

const chooseRepeatType = async (label) => {
    await renderNewAlarmEditor({ time: "2027-01-11T22:00" });
    await pressControl("radio", label);
};

test("the next dates follow the chosen weekdays", async () => {
    await chooseRepeatType("Weekdays");

    await pressControl("checkbox", "Wednesday");

    expect(
        screen.getByText("Next: Tue 12 Jan, Thu 14 Jan, Fri 15 Jan")
    ).toBeOnTheScreen();
});

test("the next dates follow the interval and a past start date", async () => {
    await chooseRepeatType("Every few days");

    await pressButton("Increase Interval");
    await pressButton(/^Start date/);
    await pressCalendarDate("2027-01-10");

    expect(
        screen.getByText("Next: Wed 13 Jan, Sat 16 Jan, Tue 19 Jan")
    ).toBeOnTheScreen();
});

test("a second press deselects a chosen date", async () => {
    await chooseRepeatType("Dates");

    for (const date of ["2027-02-03", "2027-01-20", "2027-01-14", "2027-01-20"])
        await pressCalendarDate(date);

    expect(screen.getByText("Next: Thu 14 Jan, Wed 3 Feb")).toBeOnTheScreen();
});

test("chosen dates survive a visit to another repeat type", async () => {
    await chooseRepeatType("Dates");
    await pressCalendarDate("2027-01-20");

    await pressControl("radio", "Weekdays");
    await pressControl("radio", "Dates");

    expect(screen.getByText("Next: Wed 20 Jan")).toBeOnTheScreen();
});

test("a past date cannot be chosen", async () => {
    await chooseRepeatType("Dates");

    expect(
        screen.getByRole("checkbox", { name: "Sunday 10 January 2027" })
    ).toBeDisabled();
});

test("today's date is refused after the alarm time", async () => {
    await chooseRepeatType("Dates");
    await pressCalendarDate("2027-01-11");

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("Choose an upcoming date.");
});

test("a rule with no weekday is refused", async () => {
    await chooseRepeatType("Every 2 weeks");
    await pressControl("checkbox", "Tuesday");

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("Choose at least one day.");
});

test("date 367 is refused with the limit", async () => {
    const dates = Array.from({ length: 366 }, (_, index) => addDays("2027-01-13", index));
    await renderAlarmEditor({
        alarms: [{ repeat: createRepeatFixture({ type: "dates", dates }) }]
    });
    await pressCalendarDate("2027-01-12");

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("Choose up to 366 dates.");
});

describe("Skip next", () => {
    const EVERY_THIRD_DAY = createRepeatFixture({
        type: "everyNDays",
        intervalN: 3,
        anchorDate: "2027-01-12"
    });

    const skipNextRing = async () => {
        await renderAlarmEditor({ alarms: [{ repeat: EVERY_THIRD_DAY }] });
        await pressControl("switch", "Skip next");
    };

    test("moves no later date", async () => {
        await skipNextRing();

        expect(
            screen.getByText("Next: Fri 15 Jan, Mon 18 Jan, Thu 21 Jan")
        ).toBeOnTheScreen();
    });

    test.each([
        ["button", "Undo"],
        ["switch", "Skip next"]
    ])("is undone by the %s %s", async (role, name) => {
        await skipNextRing();

        await pressControl(role, name);

        expect(
            screen.getByText("Next: Tue 12 Jan, Fri 15 Jan, Mon 18 Jan")
        ).toBeOnTheScreen();
    });

    test("does not apply to a draft with another time", async () => {
        await skipNextRing();

        await turnTimeWheel(540);

        expect(
            screen.getByText("Next: Tue 12 Jan, Fri 15 Jan, Mon 18 Jan")
        ).toBeOnTheScreen();
        expect(screen.queryByRole("switch", { name: "Skip next" })).toBeNull();
    });
});
