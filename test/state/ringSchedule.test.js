import { createRepeatFixture, parseTime } from "../support/fixtures";
import {
    answerRings,
    getNextFireAts,
    getRingStates,
    launchWithAlarms,
    relaunchAt
} from "../support/ringDevice";

const resumeInZone = (device, timeZone, time) => {
    device.timeZone = timeZone;
    return device.resumeAt(time);
};

test("a zone change moves the notifications", async () => {
    const device = await launchWithAlarms({ time: "2027-01-11T19:00" });

    await resumeInZone(device, "Europe/London", "2027-01-11T20:00");

    expect(
        device.services.notificationGateway.getPendingEntries()[0].payload.ringAt
    ).toBe(parseTime("2027-01-12T07:00Z"));
});

test("a ring keeps its instant when its time has passed in the new zone", async () => {
    const device = await launchWithAlarms({ timeZone: "Europe/London" });

    await resumeInZone(device, "Europe/Berlin", "2027-01-11T07:40");

    expect(getNextFireAts(device)).toEqual([parseTime("2027-01-11T08:00")]);
});

test("a ring that passed in flight still rings if its time is ahead in the new zone", async () => {
    const device = await launchWithAlarms({ time: "2027-01-10T23:00" });

    device.timeZone = "America/New_York";
    await relaunchAt(device, "2027-01-11T02:00");

    expect(getNextFireAts(device)).toEqual([parseTime("2027-01-11T12:00Z")]);
});

test("a dismissed ring returns when the system time is set back before it", async () => {
    const device = await launchWithAlarms();
    await device.resumeAt("2027-01-11T07:00");
    await answerRings(device, "dismiss");

    await device.resumeAt("2027-01-10T23:00");

    expect(getNextFireAts(device)).toEqual([parseTime("2027-01-11T07:00")]);
});

test("a once alarm that passed with no process is missed and disabled", async () => {
    const repeat = createRepeatFixture({ type: "once", anchorDate: "2027-01-11" });
    const device = await launchWithAlarms({ alarmFields: [{ repeat }] });

    await relaunchAt(device, "2027-01-11T12:00");

    expect(device.store.getState().schedule).toMatchObject({
        alarms: [{ enabled: false }],
        ringEvents: [{ state: "missed" }]
    });
});

test("past dates are pruned", async () => {
    const repeat = createRepeatFixture({
        type: "dates",
        dates: ["2027-01-11", "2027-01-14"]
    });
    const device = await launchWithAlarms({ alarmFields: [{ repeat }] });

    await relaunchAt(device, "2027-01-12T12:00");

    expect(device.store.getState().schedule.alarms[0].repeat.dates).toEqual([
        "2027-01-14"
    ]);
});

test("a ring dismissed during the sunrise stays dismissed after a restart", async () => {
    const device = await launchWithAlarms({ time: "2027-01-11T06:50" });
    await answerRings(device, "dismiss");

    await relaunchAt(device, "2027-01-11T06:52");

    expect(getNextFireAts(device)).toEqual([parseTime("2027-01-12T07:00")]);
});

test("a ring that passed with the phone off is missed, not played late", async () => {
    const device = await launchWithAlarms({
        time: "2027-01-11T16:50",
        alarmFields: [{ timeMinutes: 1020 }]
    });

    await relaunchAt(device, "2027-01-12T09:00");

    expect(getRingStates(device)).toEqual(["missed", "scheduled"]);
    expect(getNextFireAts(device)).toEqual([parseTime("2027-01-12T17:00")]);
});

test("a launch days later joins the current ring", async () => {
    const device = await launchWithAlarms();

    await relaunchAt(device, "2027-01-13T07:03");

    expect(getRingStates(device)).toEqual(["missed", "missed", "ringing"]);
});

test.each(["android", "ios"])(
    "on %s later days ring after a kill during a ring",
    async (platform) => {
        const device = await launchWithAlarms({ platform });
        await device.resumeAt("2027-01-11T07:00");
        device.killProcess();

        await device.advanceTo("2027-01-13T07:00");

        const deliveryInstants = device.services.notificationGateway
            .getDisplayedEntries()
            .map(({ fireAt }) => fireAt);
        expect(deliveryInstants).toEqual(
            expect.arrayContaining([
                parseTime("2027-01-12T07:00"),
                parseTime("2027-01-13T07:00")
            ])
        );
    }
);

test("the newest 200 finished RingEvents are kept", async () => {
    const device = await launchWithAlarms({ alarmFields: Array(50).fill({}) });

    await relaunchAt(device, "2027-01-15T12:00");

    const missedDates = device.store
        .getState()
        .schedule.ringEvents.filter(({ state }) => state === "missed")
        .map(({ date }) => date);
    expect(missedDates).toHaveLength(200);
    expect(missedDates).not.toContain("2027-01-11");
});
