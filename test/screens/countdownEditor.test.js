import { fireEvent, screen, within } from "expo-router/testing-library";

import { getCardLabels, renderCountdowns } from "../support/countdownScreens";
import { pressCalendarDate, turnTimeWheel } from "../support/formControls";
import { pressButton, pressControl } from "../support/renderApp";

const typeTitle = (title) => fireEvent.changeText(screen.getByLabelText("Title"), title);

const openNewCountdown = async (title) => {
    const app = await renderCountdowns([]);
    await pressButton("Add countdown");
    typeTitle(title);
    return app;
};

const pickDate = async (date) => {
    await pressButton(/^Date/);
    await pressCalendarDate(date);
};

const pickTime = async (timeMinutes) => {
    await pressControl("switch", "All day");
    await pressButton(/^Time/);
    await turnTimeWheel(timeMinutes);
    await pressButton("Done");
};

test("a timed countdown survives a restart", async () => {
    const { restartApp } = await openNewCountdown("Flight");
    await pickTime(6 * 60 + 30);
    await pressControl("radio", "Minutes");
    await pressButton("Save");

    await restartApp();

    expect(getCardLabels()).toEqual(["Flight, 990 minutes, 12 January 2027, 06:30"]);
});

test("the preview follows the unsaved fields", async () => {
    await openNewCountdown("Exam");

    await pickDate("2027-02-01");
    await pressControl("radio", "Weeks");

    expect(screen.getByRole("button", { name: /^Preview/ })).toHaveTextContent(
        /Exam.*3.*weeks.*1 February 2027/
    );
});

test("the year stepper moves the date by a year", async () => {
    await openNewCountdown("Retirement");
    await pressButton(/^Date/);

    await pressButton("Increase Year");

    expect(
        screen.getByRole("checkbox", { name: "Wednesday 12 January 2028" })
    ).toBeChecked();
});

test("Save without a title shows the error", async () => {
    await openNewCountdown("  ");

    await pressButton("Save");

    expect(screen.getByText("Give your countdown a title.")).toBeOnTheScreen();
});

test("Save with a time earlier today shows the error", async () => {
    await openNewCountdown("Lunch");
    await pickDate("2027-01-11");
    await pickTime(13 * 60);

    await pressButton("Save");

    expect(screen.getByText(/^That has already passed/)).toBeOnTheScreen();
});

test("a passed countdown can be moved to a later date", async () => {
    await renderCountdowns([{ target: "2026-12-24" }]);
    await pressButton(/^Madeira, Passed/);

    await pickDate("2027-01-13");
    await pressButton("Save");

    expect(getCardLabels()).toEqual(["Madeira, 2 days, 13 January 2027"]);
});

test("a family filter lists that family's 10 designs", async () => {
    await openNewCountdown("Party");
    await pressButton(/^Design/);

    await pressControl("radio", "Birthday");

    const grid = within(screen.getByLabelText("Designs"));
    expect(grid.getAllByRole("radio")).toHaveLength(10);
    expect(grid.getByRole("radio", { name: "Birthday cake" })).toBeOnTheScreen();
});

test("the picked design is saved", async () => {
    const { services } = await openNewCountdown("Camping");
    await pressButton(/^Design/);
    await pressControl("radio", "Campfire night");

    await pressButton("Save");

    expect(services.storage.getCollection("countdowns")).toMatchObject([
        { designId: 103 }
    ]);
});

test("closing with unsaved edits asks first", async () => {
    await openNewCountdown("Exam");

    await pressButton("Close");

    expect(screen.getByRole("button", { name: /^Discard/ })).toBeOnTheScreen();
});

test("Delete countdown returns to the list without it", async () => {
    await renderCountdowns([{}, { title: "Exam" }]);
    await pressButton(/^Madeira,/);

    await pressButton("Delete countdown");

    expect(getCardLabels()).toEqual(["Exam, 10 days, 21 January 2027"]);
});

test("a link to an unknown countdown shows the not-found screen", async () => {
    await renderCountdowns([], { route: "/countdowns/unknown" });

    expect(screen.getByText("Nothing here")).toBeOnTheScreen();
});
