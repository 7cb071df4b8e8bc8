import { nextRingSkipped, skipCancelled } from "@/state/reducers/scheduleReducer";
import { setAlarmEnabled } from "@/state/thunks/alarmThunks";

import { launchWithAlarm } from "../support/alarmDevice";
import { createRepeatFixture, parseTime } from "../support/fixtures";

const skipTuesday = async () => {
    const context = await launchWithAlarm("2027-01-11T21:00");
    await context.device.dispatch(nextRingSkipped("alarm-1"));
    return context;
};

test("a cancelled skip rings on the skipped date", async () => {
    const { device, getAlarm } = await skipTuesday();

    await device.dispatch(skipCancelled("alarm-1"));

    expect(getAlarm().nextFireAt).toBe(parseTime("2027-01-12T07:00"));
});

test("a skip survives a reboot", async () => {
    const { device, getAlarm } = await skipTuesday();

    device.killProcess();
    await device.launchProcess();

    expect(getAlarm().nextFireAt).toBe(parseTime("2027-01-13T07:00"));
});

test("a second skip does not replace a pending one", async () => {
    const { device, getAlarm } = await skipTuesday();

    await device.dispatch(nextRingSkipped("alarm-1"));

    expect(getAlarm().skipNextDate).toBe("2027-01-12");
});

test("Wednesday can be skipped on the evening of a skipped Tuesday", async () => {
    const { device, getAlarm } = await skipTuesday();
    await device.resumeAt("2027-01-12T21:00");

    await device.dispatch(nextRingSkipped("alarm-1"));

    expect(getAlarm().nextFireAt).toBe(parseTime("2027-01-14T07:00"));
});

test.each([
    ["time", { timeMinutes: 480 }],
    ["repeat rule", { repeat: createRepeatFixture({ weekdays: [2, 4] }) }]
])("saving a new %s clears the skip", async (_, changes) => {
    const { getAlarm, saveChanges } = await skipTuesday();

    await saveChanges(changes);

    expect(getAlarm().skipNextDate).toBeNull();
});

test("saving a draft that predates the skip keeps the skip", async () => {
    const { getAlarm, saveChanges } = await skipTuesday();

    await saveChanges({ label: "Work", skipNextDate: null });

    expect(getAlarm().skipNextDate).toBe("2027-01-12");
});

test("switching off and on clears the skip", async () => {
    const { device, getAlarm } = await skipTuesday();

    await device.dispatch(setAlarmEnabled({ alarmId: "alarm-1", enabled: false }));
    await device.dispatch(setAlarmEnabled({ alarmId: "alarm-1", enabled: true }));

    expect(getAlarm().nextFireAt).toBe(parseTime("2027-01-12T07:00"));
});

test("a skip while snoozed applies to tomorrow and keeps the snooze", async () => {
    const { answerRing, device, getAlarm } = await launchWithAlarm("2027-01-11T06:59");
    await answerRing("snooze", "2027-01-11T07:00");

    await device.dispatch(nextRingSkipped("alarm-1"));

    expect(getAlarm()).toMatchObject({
        skipNextDate: "2027-01-12",
        nextFireAt: parseTime("2027-01-11T07:09")
    });
});

test("a skip after a dismissal during the sunrise applies to tomorrow", async () => {
    const { answerRing, device, getAlarm } = await launchWithAlarm("2027-01-11T06:49");
    await answerRing("dismiss", "2027-01-11T06:50");

    await device.dispatch(nextRingSkipped("alarm-1"));

    expect(getAlarm().skipNextDate).toBe("2027-01-12");
});

test("the last remaining date cannot be skipped", async () => {
    const { device, getAlarm } = await launchWithAlarm("2027-01-11T21:00", {
        repeat: createRepeatFixture({ type: "dates", dates: ["2027-01-12"] })
    });

    await device.dispatch(nextRingSkipped("alarm-1"));

    expect(getAlarm()).toMatchObject({ enabled: true, skipNextDate: null });
});
