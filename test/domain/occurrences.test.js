import { getNextOccurrences } from "@/domain/occurrences";

import {
    TIME_ZONE,
    createAlarmFixture,
    createRepeatFixture,
    parseTime
} from "../support/fixtures";

const getFireTimes = ({
    now,
    timeZone = TIME_ZONE,
    occurrenceCount = 2,
    repeat,
    ...fields
}) =>
    getNextOccurrences({
        alarm: createAlarmFixture({ ...fields, repeat: createRepeatFixture(repeat) }),
        adjustPlan: null,
        now: parseTime(now, timeZone),
        timeZone,
        occurrenceCount
    }).map(({ fireAt }) => new Date(fireAt).toISOString().replace(":00.000", ""));

test("a daily alarm keeps its wall-clock time when clocks go forward", () => {
    expect(getFireTimes({ now: "2027-03-27T06:00" })).toEqual([
        "2027-03-27T06:00Z",
        "2027-03-28T05:00Z"
    ]);
});

test("a time inside a daylight-saving gap moves forward by the gap", () => {
    expect(getFireTimes({ now: "2027-03-27T23:00", timeMinutes: 150 })).toEqual([
        "2027-03-28T01:30Z",
        "2027-03-29T00:30Z"
    ]);
});

test("a repeated time rings once, at its first instant", () => {
    expect(getFireTimes({ now: "2027-10-30T23:00", timeMinutes: 150 })).toEqual([
        "2027-10-31T00:30Z",
        "2027-11-01T01:30Z"
    ]);
});

test("everyNDays starts on anchorDate", () => {
    const repeat = { type: "everyNDays", intervalN: 3, anchorDate: "2027-03-25" };

    expect(
        getFireTimes({
            now: "2027-03-01T00:00",
            timeMinutes: 360,
            repeat,
            occurrenceCount: 3
        })
    ).toEqual(["2027-03-25T05:00Z", "2027-03-28T04:00Z", "2027-03-31T04:00Z"]);
});

test("everyNthWeekday counts 7-day blocks across a 53-week year", () => {
    const repeat = { type: "everyNthWeekday", weekdays: [1], anchorDate: "2026-12-21" };

    expect(getFireTimes({ now: "2026-12-22T00:00", repeat })).toEqual([
        "2027-01-04T06:00Z",
        "2027-01-18T06:00Z"
    ]);
});

test("a listed date is a date in the device zone", () => {
    const repeat = { type: "dates", dates: ["2027-02-01"] };

    expect(
        getFireTimes({
            now: "2027-01-11T00:00",
            timeZone: "America/Los_Angeles",
            timeMinutes: 390,
            repeat
        })
    ).toEqual(["2027-02-01T14:30Z"]);
});

test("skipNextDate moves no later date", () => {
    const repeat = { type: "everyNDays", intervalN: 2, anchorDate: "2027-01-11" };

    expect(
        getFireTimes({ now: "2027-01-11T00:00", repeat, skipNextDate: "2027-01-11" })
    ).toEqual(["2027-01-13T06:00Z", "2027-01-15T06:00Z"]);
});
