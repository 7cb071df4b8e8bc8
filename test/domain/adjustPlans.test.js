import {
    createClockChangePlan,
    createJetLagPlan,
    delayPlanStart,
    getPlanDays
} from "@/domain/adjustPlans";
import { getNextOccurrences } from "@/domain/occurrences";
import { formatTime } from "@/utils/format";

import { TIME_ZONE, createAlarmFixture, parseTime } from "../support/fixtures";

const alarm = createAlarmFixture();

const createTripPlan = ({
    timeZone = TIME_ZONE,
    departureDate = "2027-01-20",
    targetZone
}) =>
    createJetLagPlan(
        { id: "plan-1", alarmId: alarm.id, targetZone, departureDate },
        { timeZone }
    );

const createChangePlan = (time, timeZone = TIME_ZONE) =>
    createClockChangePlan(
        { id: "plan-1", alarmId: alarm.id },
        { now: parseTime(time, timeZone), timeZone }
    );

/** Joins the wake times from startDate through departureDate. */
const formatWakeTimes = (adjustPlan, timeZone = TIME_ZONE) =>
    getPlanDays({ alarm, adjustPlan, timeZone })
        .map(({ fireAt }) => formatTime(fireAt, { timeZone, use24h: true }))
        .join(" ");

describe("a jet-lag plan", () => {
    test.each([
        ["Europe/Berlin", "Asia/Dubai", "06:00 05:00 04:00 04:00"],
        ["Europe/Berlin", "Asia/Kolkata", "06:00 05:00 04:00 03:00 02:30 02:30"],
        [
            "Europe/Berlin",
            "America/New_York",
            "08:00 09:00 10:00 11:00 12:00 13:00 07:00"
        ],
        ["America/Los_Angeles", "Australia/Sydney", "08:00 09:00 10:00 11:00 12:00 07:00"]
    ])("from %s to %s wakes at %s", (timeZone, targetZone, expectedTimes) => {
        expect(formatWakeTimes(createTripPlan({ timeZone, targetZone }), timeZone)).toBe(
            expectedTimes
        );
    });

    test("returns to the usual time on the day after the departure", () => {
        const occurrences = getNextOccurrences({
            alarm,
            adjustPlan: createTripPlan({ targetZone: "Asia/Dubai" }),
            now: parseTime("2027-01-20T12:00"),
            timeZone: TIME_ZONE,
            occurrenceCount: 1
        });

        expect(occurrences).toMatchObject([{ fireAt: parseTime("2027-01-21T07:00") }]);
    });

    test.each([
        ["Europe/Berlin", "Pacific/Auckland"],
        ["Pacific/Auckland", "Europe/Berlin"]
    ])("of exactly 12 h, from %s to %s, goes later", (timeZone, targetZone) => {
        expect(createTripPlan({ timeZone, targetZone }).targetOffsetMin).toBe(-720);
    });

    test.each([
        ["Europe/Berlin", "Africa/Lagos"],
        ["Pacific/Kiritimati", "Pacific/Honolulu"]
    ])("from %s to %s, whose clocks agree, is null", (timeZone, targetZone) => {
        expect(createTripPlan({ timeZone, targetZone })).toBeNull();
    });

    test("uses the offsets at noon on the departure date", () => {
        const adjustPlan = createTripPlan({
            targetZone: "America/New_York",
            departureDate: "2027-03-14"
        });

        expect(adjustPlan.targetOffsetMin).toBe(-300);
    });
});

describe("a clock-change plan", () => {
    test.each([
        ["2027-01-11", "2027-03-22", "06:50 06:40 06:30 06:20 06:10 06:00 07:00"],
        ["2027-07-01", "2027-10-25", "07:10 07:20 07:30 07:40 07:50 08:00 07:00"]
    ])(
        "created on %s starts on %s and wakes at %s",
        (time, expectedStart, expectedTimes) => {
            const adjustPlan = createChangePlan(time);

            expect(adjustPlan.startDate).toBe(expectedStart);
            expect(formatWakeTimes(adjustPlan)).toBe(expectedTimes);
        }
    );

    test("is null in Asia/Tokyo", () => {
        expect(createChangePlan("2027-01-11", "Asia/Tokyo")).toBeNull();
    });

    test("takes three days for a 30 min change", () => {
        expect(createChangePlan("2027-01-11", "Australia/Lord_Howe")).toMatchObject({
            startDate: "2027-04-01",
            departureDate: "2027-04-04"
        });
    });

    test("ends on Sunday when the clocks go back from Sunday 00:00 to Saturday 23:00", () => {
        expect(createChangePlan("2027-01-11", "America/Santiago").departureDate).toBe(
            "2027-04-04"
        );
    });
});

describe("a late plan", () => {
    const delayTripPlan = ({ targetZone, time, ringEvents = [] }) =>
        delayPlanStart(
            { alarm, adjustPlan: createTripPlan({ targetZone }), ringEvents },
            { now: parseTime(time), timeZone: TIME_ZONE }
        );

    test.each([
        ["2027-01-18T05:59", "06:00 05:00 04:00"],
        ["2027-01-18T06:00", "06:00 05:00"]
    ])("saved at %s keeps the step size and wakes at %s", (time, expectedTimes) => {
        expect(formatWakeTimes(delayTripPlan({ targetZone: "Asia/Tokyo", time }))).toBe(
            expectedTimes
        );
    });

    test("does not start on a date that has already rung", () => {
        const adjustPlan = delayTripPlan({
            targetZone: "America/New_York",
            time: "2027-01-16T07:30",
            ringEvents: [{ id: "alarm-1/2027-01-16/420", state: "dismissed" }]
        });

        expect(adjustPlan.startDate).toBe("2027-01-17");
    });

    test("is null after the last ring before the departure", () => {
        expect(
            delayTripPlan({ targetZone: "Asia/Tokyo", time: "2027-01-20T09:00" })
        ).toBeNull();
    });
});
