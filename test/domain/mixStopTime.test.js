import { getStopAt } from "@/domain/sleep/mix";

import { TIME_ZONE, parseTime } from "../support/fixtures";

test.each([
    ["2027-01-11T23:00", "2027-01-12T05:00Z"],
    ["2027-01-12T01:00", "2027-01-12T05:00Z"],
    ["2027-01-12T06:00", "2027-01-13T05:00Z"],
    ["2027-03-27T23:00", "2027-03-28T04:00Z"],
    ["2027-10-30T23:00", "2027-10-31T05:00Z"]
])("a stop time of 06:00 chosen at %s is %s", (time, expected) => {
    const stopAt = getStopAt({
        timeMinutes: 360,
        now: parseTime(time),
        timeZone: TIME_ZONE
    });

    expect(stopAt).toBe(parseTime(expected));
});
