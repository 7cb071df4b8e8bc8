import moment from "moment-timezone";

import { createAlarmFixture } from "../support/fixtures";

const REPEAT_TYPES = [
    "weekdays",
    "weekdays",
    "weekdays",
    "once",
    "everyNDays",
    "everyNthWeekday",
    "dates"
];

// Times around midnight, in the hours in which clocks change, and close enough to overlap.
const TIME_OPTIONS = [
    0, 5, 30, 90, 135, 150, 180, 418, 420, 425, 430, 750, 1020, 1410, 1439
];

export const createRandomAlarm = ({ id, previousTimeMinutes, timeZone, random }) => {
    const getFutureDate = (dayCount) =>
        moment.tz(Date.now(), timeZone).add(dayCount, "days").format("YYYY-MM-DD");
    const type = random.pickItem(REPEAT_TYPES);
    const omittedWeekday = random.pickInteger(1, 14);

    return createAlarmFixture({
        id,
        timeMinutes: random.pickItem(
            TIME_OPTIONS.filter((timeMinutes) => timeMinutes !== previousTimeMinutes)
        ),
        repeat: {
            type,
            weekdays: [1, 2, 3, 4, 5, 6, 7].filter(
                (weekday) => weekday !== omittedWeekday
            ),
            intervalN: random.pickInteger(1, 4),
            anchorDate: getFutureDate(random.pickInteger(0, 2)),
            dates: type === "dates" ? [1, 2, 5].map(getFutureDate) : []
        },
        sunriseLeadMin: random.pickItem([0, 5, 20, 60]),
        rampMin: random.pickInteger(0, 30),
        snoozeMin: random.pickInteger(1, 30),
        maxSnoozes: random.pickInteger(0, 3)
    });
};
