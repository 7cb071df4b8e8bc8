import { nightClockDimmed, nightClockWoken } from "@/state/reducers/nightClockReducer";

import { launchDevice } from "../support/createDevice";
import { createAlarmFixture } from "../support/fixtures";
import { answerRings, relaunchAt } from "../support/ringDevice";
import { launchWithLocation } from "../support/weatherDevice";

const ALARM_COLLECTIONS = { alarms: [createAlarmFixture()] };

const getRequestCount = ({ services }) => services.weatherClient.requests.length;

test("a launch requests the forecast once", async () => {
    expect(getRequestCount(await launchWithLocation())).toBe(1);
});

test("a launch without a location makes no request", async () => {
    expect(getRequestCount(await launchDevice())).toBe(0);
});

test("a headless launch makes no request", async () => {
    expect(getRequestCount(await launchWithLocation({ isActive: false }))).toBe(0);
});

test("a relaunch uses the stored cache", async () => {
    const device = await launchWithLocation();

    await relaunchAt(device, "2027-01-11T06:10");

    expect(getRequestCount(device)).toBe(1);
});

test.each([
    ["06:30", 1],
    ["06:31", 2]
])("after a resume at %s the request count is %s", async (time, expected) => {
    const device = await launchWithLocation();

    await device.resumeAt(`2027-01-11T${time}`);

    expect(getRequestCount(device)).toBe(expected);
});

test("a resume after midnight refreshes a recent cache", async () => {
    const device = await launchWithLocation({ time: "2027-01-11T23:55" });

    await device.resumeAt("2027-01-12T00:05");

    expect(getRequestCount(device)).toBe(2);
});

test("the dimmed clock makes no request, even on resume", async () => {
    const device = await launchWithLocation();
    await device.dispatch(nightClockDimmed());

    await device.advanceTo("2027-01-11T08:00");
    await device.resumeAt("2027-01-11T09:00");

    expect(getRequestCount(device)).toBe(1);
});

test("undimming the clock refreshes a stale cache", async () => {
    const device = await launchWithLocation();
    await device.dispatch(nightClockDimmed());
    await device.advanceTo("2027-01-11T06:31");

    await device.dispatch(nightClockWoken());

    expect(getRequestCount(device)).toBe(2);
});

test("a launch into a ring makes no request", async () => {
    const device = await launchWithLocation({ collections: ALARM_COLLECTIONS });

    await relaunchAt(device, "2027-01-11T07:00");

    expect(getRequestCount(device)).toBe(1);
});

test("a dismissal refreshes a stale cache", async () => {
    const device = await launchWithLocation({ collections: ALARM_COLLECTIONS });
    await relaunchAt(device, "2027-01-11T07:00");

    await answerRings(device, "dismiss");

    expect(getRequestCount(device)).toBe(2);
});

test("a resume retries a request that failed offline", async () => {
    const device = await launchWithLocation();
    device.services.network.isOnline = false;
    await device.resumeAt("2027-01-11T07:00");

    await device.resumeAt("2027-01-11T07:01");

    expect(getRequestCount(device)).toBe(3);
});

test("a resume within 30 min of status 429 makes no request", async () => {
    const device = await launchWithLocation();
    device.services.weatherClient.response = { status: 429, data: { error: true } };
    await device.resumeAt("2027-01-11T07:00");

    await device.resumeAt("2027-01-11T07:30");

    expect(getRequestCount(device)).toBe(2);
});
