import { DEFAULT_ALARM } from "@/domain/alarm";
import { PERMISSION_DENIED, createCodedError } from "@/domain/errors";
import { saveAlarm, setAlarmEnabled } from "@/state/thunks/alarmThunks";

import { launchWithAlarm } from "../support/alarmDevice";
import { createAlarmFixture, createRepeatFixture, parseTime } from "../support/fixtures";
import { createPlanFixture } from "../support/planFixture";

const ONCE_ON_MONDAY = createRepeatFixture({ type: "once", anchorDate: "2027-01-11" });

const switchAlarm = (device, enabled) =>
    device.dispatch(setAlarmEnabled({ alarmId: "alarm-1", enabled }));

describe("a once alarm", () => {
    test.each([
        ["2027-01-11T06:00", "2027-01-11T07:00"],
        ["2027-01-11T07:00", "2027-01-12T07:00"]
    ])("saved at %s rings at %s", async (time, expectedTime) => {
        const { getAlarm, saveChanges } = await launchWithAlarm(time, { enabled: false });

        await saveChanges({ repeat: DEFAULT_ALARM.repeat });

        expect(getAlarm().nextFireAt).toBe(parseTime(expectedTime));
    });

    test("switched on after midnight, with the app open since Monday, rings on Tuesday", async () => {
        const { device, getAlarm } = await launchWithAlarm("2027-01-11T23:00", {
            timeMinutes: 480,
            enabled: false,
            repeat: ONCE_ON_MONDAY
        });
        await device.advanceTo("2027-01-12T01:00");

        await switchAlarm(device, true);

        expect(getAlarm().nextFireAt).toBe(parseTime("2027-01-12T08:00"));
    });

    test("saved while snoozed keeps its date and its snooze", async () => {
        const { answerRing, getAlarm, saveChanges } = await launchWithAlarm(
            "2027-01-11T06:59",
            { repeat: ONCE_ON_MONDAY }
        );
        await answerRing("snooze", "2027-01-11T07:00");

        await saveChanges({ label: "Work" });

        expect(getAlarm().repeat.anchorDate).toBe("2027-01-11");
        expect(getAlarm().nextFireAt).toBe(parseTime("2027-01-11T07:09"));
    });

    test("moved to an earlier time while snoozed rings tomorrow", async () => {
        const { answerRing, getAlarm, saveChanges } = await launchWithAlarm(
            "2027-01-11T06:59",
            { repeat: ONCE_ON_MONDAY }
        );
        await answerRing("snooze", "2027-01-11T07:00");

        await saveChanges({ timeMinutes: 360 });

        expect(getAlarm().nextFireAt).toBe(parseTime("2027-01-12T06:00"));
    });
});

describe("after a dismissal during the sunrise", () => {
    const dismissEarly = async () => {
        const context = await launchWithAlarm("2027-01-11T06:49");
        await context.answerRing("dismiss", "2027-01-11T06:50");
        return context;
    };

    test("switching off and on rings today", async () => {
        const { device, getAlarm } = await dismissEarly();

        await switchAlarm(device, false);
        await switchAlarm(device, true);

        expect(getAlarm().nextFireAt).toBe(parseTime("2027-01-11T07:00"));
    });

    test("saving a new label stays silent today", async () => {
        const { getAlarm, saveChanges } = await dismissEarly();

        await saveChanges({ label: "Work" });

        expect(getAlarm().nextFireAt).toBe(parseTime("2027-01-12T07:00"));
    });
});

test("an alarm dismissed at 07:01 and edited to 07:30 rings again today", async () => {
    const { answerRing, getAlarm, saveChanges } =
        await launchWithAlarm("2027-01-11T06:59");
    await answerRing("dismiss", "2027-01-11T07:01");

    await saveChanges({ timeMinutes: 450 });

    expect(getAlarm().nextFireAt).toBe(parseTime("2027-01-11T07:30"));
});

test("removing a plan after its 06:00 ring was dismissed stays silent at 07:00", async () => {
    const { answerRing, getAlarm, saveChanges } =
        await launchWithAlarm("2027-01-11T22:00");
    await saveChanges({}, createPlanFixture());
    await answerRing("dismiss", "2027-01-12T06:00");

    await saveChanges({}, null);

    expect(getAlarm().nextFireAt).toBe(parseTime("2027-01-13T07:00"));
});

test("a new snoozeMin applies from the next snooze", async () => {
    const { answerRing, device, getAlarm, saveChanges } = await launchWithAlarm(
        "2027-01-11T06:59",
        { snoozeMin: 10 }
    );
    await answerRing("snooze", "2027-01-11T07:00");
    await device.advanceTo("2027-01-11T07:02");

    await saveChanges({ snoozeMin: 3 });
    expect(getAlarm().nextFireAt).toBe(parseTime("2027-01-11T07:10"));

    await answerRing("snooze", "2027-01-11T07:10");
    expect(getAlarm().nextFireAt).toBe(parseTime("2027-01-11T07:13"));
});

test("a save that the gateway rejects with PERMISSION_DENIED disables only that alarm", async () => {
    const { device } = await launchWithAlarm("2027-01-11T22:00");
    device.services.notificationGateway.schedule = () =>
        Promise.reject(createCodedError(PERMISSION_DENIED, "exactAlarms is denied"));

    await device.dispatch(
        saveAlarm({
            alarm: createAlarmFixture({ id: "alarm-2", timeMinutes: 360 }),
            adjustPlan: null
        })
    );

    expect(device.services.storage.getCollection("alarms")).toMatchObject([
        { id: "alarm-1", enabled: true },
        { id: "alarm-2", enabled: false }
    ]);
});
