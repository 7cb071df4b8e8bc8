import { getIsoWeekday, toDate, toEpochDay } from "./calendar";

const DAYS_PER_WEEK = 7;

const findDay = (startDay, dayCount, isMatch) => {
    for (let day = startDay; day < startDay + dayCount; day++) {
        if (isMatch(day)) return day;
    }
    return null;
};

const findListedDay = (dates, startDay) => {
    const startDate = toDate(startDay);
    const [firstDate] = dates.filter((date) => date >= startDate).sort();
    return firstDate ? toEpochDay(firstDate) : null;
};

const DAY_FINDERS = {
    once: ({ anchorDate }, startDay) => findListedDay([anchorDate], startDay),

    dates: ({ dates }, startDay) => findListedDay(dates, startDay),

    weekdays: ({ weekdays }, startDay) =>
        findDay(startDay, DAYS_PER_WEEK, (day) => weekdays.includes(getIsoWeekday(day))),

    everyNDays: ({ anchorDate, intervalN }, startDay) => {
        const anchorDay = toEpochDay(anchorDate);
        const isMatch = (day) => (day - anchorDay) % intervalN === 0;
        return findDay(Math.max(startDay, anchorDay), intervalN, isMatch);
    },

    everyNthWeekday: ({ anchorDate, weekdays }, startDay) => {
        const anchorDay = toEpochDay(anchorDate);
        const isMatch = (day) =>
            Math.floor((day - anchorDay) / DAYS_PER_WEEK) % 2 === 0 &&
            weekdays.includes(getIsoWeekday(day));
        return findDay(Math.max(startDay, anchorDay), 2 * DAYS_PER_WEEK, isMatch);
    }
};

/** Returns the first epoch day at or after `startDay` that matches `repeat`, or null. */
export const findRingDay = (repeat, startDay) =>
    DAY_FINDERS[repeat.type](repeat, startDay);

export const isRingDate = (repeat, date) =>
    findRingDay(repeat, toEpochDay(date)) === toEpochDay(date);
