import { TIME_ZONE, parseTime } from "./fixtures";

/** `target` is a date for an all-day countdown, or an ISO time for a timed one. */
export const createCountdownFixture = ({ target = "2027-01-21", ...fields } = {}) => ({
    id: "countdown-1",
    title: "Madeira",
    targetAt: parseTime(target),
    timeZone: TIME_ZONE,
    allDay: !target.includes("T"),
    unit: "days",
    designId: 201,
    ...fields
});

/** Creates one countdown for each entry of `fieldSets`, with distinct ids. */
export const createCountdownFixtures = (fieldSets) =>
    fieldSets.map((fields, index) =>
        createCountdownFixture({ id: `countdown-${index + 1}`, ...fields })
    );

/** The widest titles, values and dates, as seen on 11 January 2027. */
export const LONG_TEXT_COUNTDOWNS = createCountdownFixtures([
    {
        title: "Grandma and Grandpa’s golden wedding anniversary in Hamburg!",
        target: "2031-09-28T22:48",
        unit: "minutes",
        designId: 602
    },
    { title: "🎉".repeat(60), target: "2027-01-14", unit: "weeks", designId: 506 },
    { title: "W".repeat(60), target: "2127-01-11", unit: "minutes", designId: 1201 },
    { title: "Our Donaudampfschifffahrt trip", designId: 306 },
    { title: "東京への旅".repeat(12), designId: 110 },
    { title: "Summer holiday with everyone in Portugal 🏖️", designId: 204 },
    { title: "Поездка всей семьёй к бабушке и дедушке на зимние каникулы", designId: 804 }
]);
