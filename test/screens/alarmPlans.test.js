import { screen } from "expo-router/testing-library";

import { enterTrip, renderAlarmEditor } from "../support/alarmScreens";
import { createRepeatFixture, parseTime } from "../support/fixtures";
import { enterText } from "../support/formControls";
import { createPlanFixture } from "../support/planFixture";
import { pressButton } from "../support/renderApp";

const renderEditorWithPlan = (options) =>
    renderAlarmEditor({
        alarms: [{ adjustPlanId: "plan-1" }],
        adjustPlans: [createPlanFixture()],
        ...options
    });

const getPlanDayNames = () =>
    screen.getAllByRole("img").map(({ props }) => props["aria-label"]);

test("the planner lists each day and marks those with no ring", async () => {
    await renderAlarmEditor({
        alarms: [{ repeat: createRepeatFixture({ weekdays: [1, 2, 3, 4, 5] }) }]
    });

    await enterTrip("Dubai", "2027-01-20");

    expect(getPlanDayNames()).toEqual([
        "Sun 17 Jan, 06:00, No alarm",
        "Mon 18 Jan, 05:00",
        "Tue 19 Jan, 04:00",
        "Wed 20 Jan, 04:00, Departure"
    ]);
});

test("a time that is shifted across midnight names the day on which it rings", async () => {
    await renderAlarmEditor({ alarms: [{ timeMinutes: 150 }] });

    await enterTrip("Dubai", "2027-01-20");

    expect(getPlanDayNames()).toContain("Tue 19 Jan, 23:30, Rings Mon 18 Jan");
});

test("the planner tells the traveller to open the app after landing", async () => {
    await renderEditorWithPlan();

    await pressButton(/^Jet lag/);

    expect(screen.getByText(/Open Slowdawn after landing/)).toBeOnTheScreen();
});

test("a late plan says how much of the difference it covers", async () => {
    await renderAlarmEditor();

    await enterTrip("New York", "2027-01-14");

    expect(screen.getByText(/There is time for 2 h of the 6 h/)).toBeOnTheScreen();
});

test.each([
    ["Paris", "2027-01-20", "No time difference"],
    ["New York", "2027-01-12", "Too late to adjust"]
])(
    "a trip to %s on %s offers no plan",
    async (cityName, departureDate, expectedTitle) => {
        await renderAlarmEditor();

        await enterTrip(cityName, departureDate);

        expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
        expect(screen.queryByRole("button", { name: "Use this plan" })).toBeNull();
    }
);

test("Asia/Tokyo has no clock change ahead", async () => {
    await renderAlarmEditor({ timeZone: "Asia/Tokyo" });

    await pressButton(/^Clock change/);

    expect(screen.getByText("No clock change ahead")).toBeOnTheScreen();
});

test("a second plan replaces the first", async () => {
    const { services } = await renderEditorWithPlan();

    await pressButton(/^Clock change/);
    await pressButton("Use this plan");
    await pressButton("Save");

    expect(services.storage.getCollection("adjustPlans")).toMatchObject([
        { kind: "timeChange" }
    ]);
});

test("removing a plan restores the usual time and keeps the draft", async () => {
    const { getStoredAlarms } = await renderEditorWithPlan();
    await enterText("Label", "Work");

    await pressButton(/^Jet lag/);
    await pressButton("Remove plan");
    await pressButton("Save");

    expect(getStoredAlarms()).toMatchObject([
        { label: "Work", nextFireAt: parseTime("2027-01-12T07:00") }
    ]);
});

test("saving during a plan does not restart it", async () => {
    await renderEditorWithPlan({ time: "2027-01-13T20:00" });

    await pressButton("Save");

    expect(screen.getByText("Dubai plan · next at 04:00")).toBeOnTheScreen();
});

test("a plan ends by itself after the departure", async () => {
    const { resumeAt } = await renderEditorWithPlan();
    await pressButton("Close");

    await resumeAt("2027-01-16T00:00");

    expect(screen.queryByText(/Dubai plan/)).toBeNull();
    expect(screen.getByText("in 7 h")).toBeOnTheScreen();
});
