import { syncNotifications } from "@/state/thunks/commitChanges";

import { launchDevice } from "../support/createDevice";
import { createAlarmFixture, parseTime } from "../support/fixtures";

const RING_AT = parseTime("2027-01-11T07:00");

const launchWithAlarm = async (options) => {
    const device = await launchDevice({
        time: "2027-01-11T06:00",
        isActive: false,
        collections: { alarms: [createAlarmFixture()] },
        ...options
    });
    return { device, gateway: device.services.notificationGateway };
};

const getFirstRingTypes = (entries) =>
    entries
        .filter(({ payload }) => payload.ringAt === RING_AT)
        .map(({ payload }) => payload.type);

test("an Android ring has a service, a ring and a backup trigger", async () => {
    const { gateway } = await launchWithAlarm();

    expect(gateway.getPendingEntries().slice(0, 3)).toMatchObject([
        { fireAt: parseTime("2027-01-11T06:40"), payload: { type: "service" } },
        { fireAt: RING_AT, payload: { type: "ring" } },
        { fireAt: parseTime("2027-01-11T07:00:30"), payload: { type: "backup" } }
    ]);
});

test.each(["06:50:00", "07:00:05"])(
    "a sync at %s makes no gateway call and keeps the backup",
    async (time) => {
        const { device, gateway } = await launchWithAlarm();
        await device.advanceTo(`2027-01-11T${time}`);
        jest.spyOn(gateway, "schedule");
        jest.spyOn(gateway, "cancel");

        await device.dispatch(syncNotifications());

        expect(gateway.schedule).not.toHaveBeenCalled();
        expect(gateway.cancel).not.toHaveBeenCalled();
        expect(getFirstRingTypes(gateway.getPendingEntries())).toContain("backup");
    }
);

test("a launch in the middle of a ramp starts the service once", async () => {
    const { device, gateway } = await launchWithAlarm({ time: "2027-01-11T06:50" });

    await device.advanceTo("2027-01-11T06:51");

    expect(device.services.foregroundService.isRunning()).toBe(true);
    expect(getFirstRingTypes(gateway.getPendingEntries())).toEqual(["ring", "backup"]);
});

test("the backup is postponed while the app's audio advances", async () => {
    const { device, gateway } = await launchWithAlarm();

    await device.advanceTo("2027-01-11T07:09:59");

    expect(getFirstRingTypes(gateway.getDisplayedEntries())).toEqual(["service", "ring"]);
});

test("the backup is delivered when the app's audio stalls", async () => {
    const { device, gateway } = await launchWithAlarm();
    device.services.alarmAudio.isStalled = true;

    await device.advanceTo("2027-01-11T07:00:30");

    expect(getFirstRingTypes(gateway.getDisplayedEntries())).toContain("backup");
});

test("a soundless ring always gets its vibrating backup", async () => {
    const collections = { alarms: [createAlarmFixture({ soundId: "none" })] };
    const { device, gateway } = await launchWithAlarm({ collections, isActive: true });

    await device.advanceTo("2027-01-11T07:00:30");

    expect(gateway.getDisplayedEntries().at(-1).payload).toMatchObject({
        type: "backup",
        soundLevel: "silent"
    });
});

test("a Dismiss action ends the service", async () => {
    const { device, gateway } = await launchWithAlarm();
    await device.advanceTo(RING_AT);

    await gateway.pressAction(gateway.getDisplayedEntries().at(-1), "dismiss");
    await device.advanceTo(RING_AT);

    expect(device.services.foregroundService.isRunning()).toBe(false);
});

describe.each(["android", "ios"])("on %s", (platform) => {
    const pressSnoozeAfterKill = async (time) => {
        const { device, gateway } = await launchWithAlarm({ platform });
        device.killProcess();
        await device.advanceTo(time);
        const entry = gateway.getDisplayedEntries().at(-1);
        await device.launchProcess({ isActive: false });
        await gateway.pressAction(entry, "snooze");
        return gateway.getPendingEntries()[0].payload.ringAt;
    };

    test("a Snooze action works with the app killed", async () => {
        expect(await pressSnoozeAfterKill("2027-01-11T07:01")).toBe(
            parseTime("2027-01-11T07:10")
        );
    });

    test("a Snooze action after the timeout is ignored", async () => {
        expect(await pressSnoozeAfterKill("2027-01-11T07:11")).toBe(
            parseTime("2027-01-12T07:00")
        );
    });

    test("alarms are scheduled once a denied permission is granted", async () => {
        const { device, gateway } = await launchWithAlarm({
            platform,
            permissions: { notifications: "denied" }
        });

        device.services.permissions.statuses.notifications = "granted";
        await device.resumeAt("2027-01-11T06:01");

        expect(gateway.getPendingEntries()[0].payload.ringAt).toBe(RING_AT);
    });
});
