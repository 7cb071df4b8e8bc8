import { getDayPeriod } from "@/domain/dayPeriod";

test.each([
    [11, "morning"],
    [12, "afternoon"],
    [17, "afternoon"],
    [18, "evening"]
])("hour %s is in the %s", (hour, expected) => {
    expect(getDayPeriod(hour)).toBe(expected);
});
