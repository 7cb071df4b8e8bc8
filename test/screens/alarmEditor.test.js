import { fireEvent, screen } from "expo-router/testing-library";

import {
    renderAlarmEditor,
    renderAlarmList,
    renderNewAlarmEditor
} from "../support/alarmScreens";
import { createRepeatFixture, parseTime } from "../support/fixtures";
import { enterText, turnTimeWheel } from "../support/formControls";
import { createPlanFixture } from "../support/planFixture";
import { pressButton, runAction } from "../support/renderApp";

test("a first alarm takes add, the wheel and Save", async () => {
    await renderNewAlarmEditor({ time: "2027-01-11T22:47" });

    await turnTimeWheel(390);
    await pressButton("Save");

    expect(screen.getByRole("switch", { name: "Alarm at 06:30" })).toBeChecked();
    expect(screen.getByText("Rings in 7 h 43 min")).toBeOnTheScreen();
});

test("a double tap on Save stores one alarm and returns to the list", async () => {
    await renderNewAlarmEditor();
    const saveButton = screen.getByRole("button", { name: "Save" });

    await runAction(() => {
        fireEvent.press(saveButton);
        fireEvent.press(saveButton);
    });

    expect(screen.getAllByRole("switch", { name: "Alarm at 07:00" })).toHaveLength(1);
});

test("saving switches a disabled alarm on", async () => {
    await renderAlarmEditor({ alarms: [{ enabled: false }] });

    await pressButton("Save");

    expect(screen.getByRole("switch")).toBeChecked();
});

test("Delete returns to the list without a prompt", async () => {
    await renderAlarmEditor();
    await enterText("Label", "Work");

    await pressButton("Delete alarm");

    expect(screen.getByText("No alarms yet")).toBeOnTheScreen();
});

test("a link to an unknown alarm leads to the list", async () => {
    await renderAlarmList({ route: "/alarms/unknown" });

    await pressButton("Show alarms");

    expect(screen.getByRole("switch", { name: "Alarm at 07:00" })).toBeOnTheScreen();
});

describe("the label", () => {
    test("takes any script and emoji, and is trimmed", async () => {
        const { getStoredAlarms } = await renderAlarmEditor();

        await enterText("Label", "  早番 🌅 ");
        await pressButton("Save");

        expect(getStoredAlarms()).toMatchObject([{ label: "早番 🌅" }]);
    });

    test("of 41 characters is refused at its field and kept", async () => {
        await renderAlarmEditor();

        await enterText("Label", "x".repeat(41));
        await pressButton("Save");

        expect(screen.getByRole("alert")).toHaveTextContent(
            "Keep the label to 40 characters."
        );
        expect(screen.getByLabelText("Label")).toHaveDisplayValue("x".repeat(41));
    });
});

describe("closing with unsaved changes", () => {
    const closeWithChanges = async () => {
        await renderAlarmEditor();
        await enterText("Label", "Work");
        await pressButton("Close");
    };

    test("Keep editing keeps them", async () => {
        await closeWithChanges();

        await pressButton("Keep editing");

        expect(screen.getByLabelText("Label")).toHaveDisplayValue("Work");
    });

    test("Discard drops them", async () => {
        await closeWithChanges();

        await pressButton("Discard");

        expect(screen.getByRole("switch", { name: "Alarm at 07:00" })).toBeOnTheScreen();
    });
});

describe("a draft that was open while its alarm rang", () => {
    test("saves a once alarm for the next day", async () => {
        const { getStoredAlarms, resumeAt } = await renderAlarmEditor({
            alarms: [
                {
                    repeat: createRepeatFixture({
                        type: "once",
                        anchorDate: "2027-01-12"
                    })
                }
            ]
        });
        await enterText("Label", "Work");
        await resumeAt("2027-01-12T07:00");
        await resumeAt("2027-01-12T08:00");

        await pressButton("Save");

        expect(getStoredAlarms()).toMatchObject([
            { label: "Work", nextFireAt: parseTime("2027-01-13T07:00") }
        ]);
    });

    test("does not restore an expired skip or plan", async () => {
        const { getStoredAlarms, resumeAt } = await renderAlarmEditor({
            alarms: [{ skipNextDate: "2027-01-12", adjustPlanId: "plan-1" }],
            adjustPlans: [createPlanFixture()]
        });
        await resumeAt("2027-01-16T12:00");

        await pressButton("Save");

        expect(getStoredAlarms()).toMatchObject([
            { skipNextDate: null, adjustPlanId: null }
        ]);
    });

    test("closes without a prompt if the user changed nothing", async () => {
        const { resumeAt } = await renderAlarmEditor();
        await resumeAt("2027-01-12T08:00");

        await pressButton("Close");

        expect(screen.getByRole("heading", { name: "Alarms" })).toBeOnTheScreen();
    });
});
