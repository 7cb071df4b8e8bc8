import * as fc from "fast-check";
import moment from "moment-timezone";
import { RRuleTemporal } from "rrule-temporal";

import { getNextOccurrences } from "@/domain/occurrences";

import { createAlarmFixture, createRepeatFixture } from "../support/fixtures";
import { TIME_ZONES } from "../support/timeZones";

const RUN_OPTIONS = { seed: 20270109, numRuns: 150 };
const WEEKDAY_CODES = [null, "MO", "TU", "WE", "TH", "FR", "SA", "SU"];

const scenarioArbitrary = fc.record({
    timeZone: fc.constantFrom(...TIME_ZONES),
    // Half of the times lie in the hours in which clocks change.
    timeMinutes: fc.oneof(fc.nat(1439), fc.nat(239)),
    repeat: fc.record({
        type: fc.constantFrom("weekdays", "everyNDays", "everyNthWeekday"),
        weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
        intervalN: fc.integer({ min: 1, max: 30 }),
        anchorDate: fc
            .nat(364)
            .map((dayCount) =>
                moment.utc("2027-01-01").add(dayCount, "days").format("YYYY-MM-DD")
            )
    })
});

const getOccurrences = ({ timeZone, timeMinutes, repeat }, occurrenceCount) =>
    getNextOccurrences({
        alarm: createAlarmFixture({ timeMinutes, repeat: createRepeatFixture(repeat) }),
        adjustPlan: null,
        now: moment.tz(repeat.anchorDate, timeZone).valueOf() - 1,
        timeZone,
        occurrenceCount
    });

const createOracle = ({ timeZone, timeMinutes, repeat }, occurrenceCount) => {
    const start = moment.utc(repeat.anchorDate).add(timeMinutes, "minutes");
    const byDay = `BYDAY=${repeat.weekdays.map((weekday) => WEEKDAY_CODES[weekday])}`;
    const rules = {
        weekdays: `FREQ=WEEKLY;${byDay}`,
        everyNDays: `FREQ=DAILY;INTERVAL=${repeat.intervalN}`,
        everyNthWeekday: `FREQ=WEEKLY;INTERVAL=2;${byDay};WKST=${WEEKDAY_CODES[start.isoWeekday()]}`
    };
    return new RRuleTemporal({
        rruleString: `DTSTART;TZID=${timeZone}:${start.format("YYYYMMDD[T]HHmmss")}\nRRULE:${rules[repeat.type]};COUNT=${occurrenceCount}`
    });
};

const getWallClockMinutes = (instant, timeZone) => {
    const time = moment.tz(instant, timeZone);
    return time.hour() * 60 + time.minute();
};

test("occurrences outside daylight-saving gaps equal those of rrule-temporal", () => {
    const property = fc.property(scenarioArbitrary, (scenario) => {
        const omitGaps = (instants) =>
            instants
                .filter(
                    (instant) =>
                        getWallClockMinutes(instant, scenario.timeZone) ===
                        scenario.timeMinutes
                )
                .slice(0, 40);
        const actual = getOccurrences(scenario, 45).map(({ fireAt }) => fireAt);
        const expected = createOracle(scenario, 45)
            .all()
            .map(({ epochMilliseconds }) => epochMilliseconds);

        expect(omitGaps(actual)).toEqual(omitGaps(expected));
    });

    fc.assert(property, RUN_OPTIONS);
});

test("a daily alarm rings every 23 to 25 hours for a year, gaps included", () => {
    const property = fc.property(scenarioArbitrary, (scenario) => {
        const occurrences = getOccurrences(
            { ...scenario, repeat: { anchorDate: scenario.repeat.anchorDate } },
            366
        );
        const intervalHours = occurrences
            .slice(1)
            .map(({ fireAt }, index) => (fireAt - occurrences[index].fireAt) / 3_600_000);

        expect(Math.min(...intervalHours)).toBeGreaterThanOrEqual(23);
        expect(Math.max(...intervalHours)).toBeLessThanOrEqual(25);
    });

    fc.assert(property, RUN_OPTIONS);
});
