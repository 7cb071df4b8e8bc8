import { fireEvent, screen } from "expo-router/testing-library";

import { ALARM_ROW_NAME, renderAlarmList } from "../support/alarmScreens";
import { createRepeatFixture, parseTime } from "../support/fixtures";
import { swipeRowLeft } from "../support/formControls";
import { createPlanFixture } from "../support/planFixture";
import { pressButton, pressControl, renderApp, runAction } from "../support/renderApp";

test("alarms are listed by time of day", async () => {
    await renderAlarmList({
        alarms: [
            { id: "late", timeMinutes: 540 },
            { id: "early", timeMinutes: 315 }
        ]
    });

    const names = screen
        .getAllByRole("switch")
        .map(({ props }) => props.accessibilityLabel);
    expect(names).toEqual(["Alarm at 05:15", "Alarm at 09:00"]);
});

test("a running nap is not listed", async () => {
    const { restartApp } = await renderApp({ route: "/nap" });
    await pressButton("Start");

    await restartApp({ route: "/alarms" });

    expect(screen.getByText("No alarms yet")).toBeOnTheScreen();
});

test("the night on which the clocks go forward is one hour shorter", async () => {
    await renderAlarmList({ time: "2027-03-27T23:00" });

    expect(screen.getByText("in 7 h")).toBeOnTheScreen();
});

test("a ring more than 6 days away is shown with its local date", async () => {
    await renderAlarmList({
        timeZone: "America/Los_Angeles",
        alarms: [
            {
                timeMinutes: 390,
                repeat: createRepeatFixture({ type: "dates", dates: ["2027-02-01"] })
            }
        ]
    });

    expect(screen.getByText("on Mon 1 Feb")).toBeOnTheScreen();
    expect(screen.getByText("Next: Mon 1 Feb")).toBeOnTheScreen();
});

test("switching on confirms the time until the ring", async () => {
    await renderAlarmList({ time: "2027-01-11T22:47", alarms: [{ enabled: false }] });

    await pressControl("switch", "Alarm at 07:00");

    expect(screen.getByText("Rings in 8 h 13 min")).toBeOnTheScreen();
});

test.each([
    ["once", { anchorDate: "2027-01-12" }],
    ["dates", { dates: ["2027-01-12"] }]
])(
    "a %s alarm stays listed and switched off after its last ring",
    async (type, fields) => {
        const { resumeAt, services } = await renderAlarmList({
            alarms: [{ repeat: createRepeatFixture({ type, ...fields }) }]
        });

        await resumeAt("2027-01-12T12:00");

        expect(screen.getByRole("switch")).not.toBeChecked();
        expect(services.notificationGateway.getPendingEntries()).toEqual([]);
    }
);

test("an alarm with no dates left stays off and says why", async () => {
    await renderAlarmList({
        alarms: [{ enabled: false, repeat: createRepeatFixture({ type: "dates" }) }]
    });

    await pressControl("switch", "Alarm at 07:00");

    expect(screen.getByRole("switch")).not.toBeChecked();
    expect(screen.getByText("Its dates have passed. Choose new ones.")).toBeOnTheScreen();
});

test("the skip badge lasts until the skipped time", async () => {
    const { resumeAt } = await renderAlarmList({
        alarms: [{ skipNextDate: "2027-01-12" }]
    });
    expect(screen.getByText("Skipped next · rings Wed 13 Jan")).toBeOnTheScreen();

    await resumeAt("2027-01-12T07:00");

    expect(screen.queryByText(/Skipped next/)).toBeNull();
});

test("a missing sound is flagged with its replacement", async () => {
    await renderAlarmList({ alarms: [{ soundId: "deleted-sound" }] });

    expect(screen.getByText("Sound missing · plays Morning birds")).toBeOnTheScreen();
});

describe("a snoozed alarm", () => {
    const snoozeAlarm = async () => {
        const app = await renderAlarmList({ alarms: [{ snoozeMin: 5 }] });
        await app.resumeAt("2027-01-12T07:00");
        await pressButton("Snooze");
        return app;
    };

    test("shows the end of its snooze", async () => {
        await snoozeAlarm();

        expect(screen.getByText("Snoozed until 07:05")).toBeOnTheScreen();
    });

    test("can be dismissed in its row", async () => {
        const { getStoredAlarms } = await snoozeAlarm();

        await pressButton("Dismiss");

        expect(getStoredAlarms()).toMatchObject([
            { nextFireAt: parseTime("2027-01-13T07:00") }
        ]);
    });

    test.each([
        ["switched off", () => pressControl("switch", "Alarm at 07:00")],
        ["deleted", () => swipeRowLeft()]
    ])("leaves nothing scheduled when it is %s", async (_, removeRing) => {
        const { services } = await snoozeAlarm();

        await removeRing();

        expect(await services.notificationGateway.getEntryIds()).toEqual([]);
    });
});

describe("deleting", () => {
    test("a short swipe keeps the alarm", async () => {
        const { getStoredAlarms } = await renderAlarmList();

        await swipeRowLeft({ distance: 60 });

        expect(getStoredAlarms()).toHaveLength(1);
    });

    test("a screen reader has a Delete action", async () => {
        await renderAlarmList();
        const row = screen.getByRole("button", { name: ALARM_ROW_NAME });

        await runAction(() =>
            fireEvent(row, "accessibilityAction", {
                nativeEvent: { actionName: "delete" }
            })
        );

        expect(screen.getByText("No alarms yet")).toBeOnTheScreen();
    });

    test("Undo restores the alarm with its skip and plan", async () => {
        await renderAlarmList({
            alarms: [{ skipNextDate: "2027-01-12", adjustPlanId: "plan-1" }],
            adjustPlans: [createPlanFixture()]
        });
        await swipeRowLeft();

        await pressButton("Undo");

        expect(screen.getByText("Skipped next · rings Wed 13 Jan")).toBeOnTheScreen();
        expect(screen.getByText("Dubai plan · next at 05:00")).toBeOnTheScreen();
    });
});
