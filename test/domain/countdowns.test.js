import * as fc from "fast-check";

import { addDays } from "@/domain/calendar";
import { formatRemaining, formatTarget } from "@/domain/countdowns/countdownText";
import { getRemainingCount, sortCountdowns } from "@/domain/countdowns/remainingTime";

import { createCountdownFixture } from "../support/countdownFixtures";
import { TIME_ZONE, parseTime } from "../support/fixtures";

const createClock = (time, timeZone = TIME_ZONE) => ({
    now: parseTime(time, timeZone),
    timeZone
});

test.each([
    ["2027-12-23T12:00", "2027-12-25", "days", "2 days"],
    ["2027-12-24T23:59", "2027-12-25", "days", "1 day"],
    ["2027-12-25T00:00", "2027-12-25", "days", "Today"],
    ["2027-12-25T23:59", "2027-12-25", "minutes", "Today"],
    ["2027-12-26T00:00", "2027-12-25", "days", "Passed"],
    ["2027-03-22T12:00", "2027-04-01T12:00", "days", "10 days"],
    ["2027-03-22T12:01", "2027-04-01T12:00", "days", "9 days"],
    ["2027-10-30T12:30", "2027-10-31T12:00", "days", "Less than a day"],
    ["2027-10-31T00:45Z", "2027-10-31T01:15Z", "days", "Less than a day"],
    ["2027-03-28T01:00", "2027-03-28T04:00", "minutes", "120 minutes"],
    ["2027-01-11T09:00", "2027-01-12T12:00", "days", "1 day"],
    ["2027-12-31T23:50", "2028-01-01", "minutes", "10 minutes"],
    ["2027-12-31T23:50:00.020", "2028-01-01", "minutes", "10 minutes"],
    ["2027-01-11T11:59:59", "2027-01-11T12:00", "minutes", "1 minute"],
    ["2027-01-11T12:00", "2027-01-11T12:00", "minutes", "Passed"],
    ["2027-01-11T12:00", "2027-01-14", "weeks", "Less than a week"],
    ["2027-01-11T12:00", "2027-01-24", "weeks", "1 week"],
    ["2027-01-11T12:00", "2027-01-25", "weeks", "2 weeks"],
    ["2027-01-11T00:00", "2029-01-11", "minutes", "1,052,640 minutes"]
])("at %s, a countdown to %s in %s reads %s", (time, target, unit, expected) => {
    const countdown = createCountdownFixture({ target, unit });

    expect(formatRemaining(countdown, createClock(time))).toBe(expected);
});

test("an all-day countdown counts calendar days in any zone and at any hour", () => {
    const property = fc.property(
        fc.constantFrom("Pacific/Kiritimati", "America/Santiago", "Australia/Lord_Howe"),
        fc.integer({ min: 0, max: 365 }),
        fc.constantFrom("00:00", "12:00", "23:59"),
        fc.integer({ min: 1, max: 800 }),
        (timeZone, dayOfYear, time, dayCount) => {
            const today = addDays("2027-01-01", dayOfYear);
            const countdown = createCountdownFixture({
                target: addDays(today, dayCount)
            });

            expect(
                getRemainingCount(countdown, createClock(`${today}T${time}`, timeZone))
            ).toBe(dayCount);
        }
    );

    fc.assert(property, { seed: 8 });
});

describe("after travel from Berlin to New York", () => {
    const timeFormat = { timeZone: "America/New_York", use24h: false };

    test("an all-day countdown keeps its date", () => {
        const countdown = createCountdownFixture({ target: "2027-12-25" });

        expect(formatTarget(countdown, timeFormat)).toBe("25 December 2027");
    });

    test("a timed countdown keeps its instant", () => {
        const countdown = createCountdownFixture({ target: "2027-12-25T03:00" });

        expect(formatTarget(countdown, timeFormat)).toBe("24 December 2027, 9:00 PM");
    });
});

test("sortCountdowns orders today, upcoming, then the most recently passed", () => {
    const countdowns = [
        "2026-12-01",
        "2027-02-01",
        "2027-01-11T09:00",
        "2027-01-11T18:00",
        "2027-01-11"
    ].map((target) => createCountdownFixture({ target, id: target }));

    const sorted = sortCountdowns(countdowns, createClock("2027-01-11T14:00"));

    expect(sorted.map(({ id }) => id)).toEqual([
        "2027-01-11",
        "2027-01-11T18:00",
        "2027-02-01",
        "2027-01-11T09:00",
        "2026-12-01"
    ]);
});
