import moment from "moment-timezone";

// These functions take a "YYYY-MM-DD" date or an ISO weekday; format.js takes instants.

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const formatWeekday = (isoWeekday) => moment.weekdays(isoWeekday % 7);

export const formatShortWeekday = (isoWeekday) => moment.weekdaysShort(isoWeekday % 7);

/** Returns "Mon 11 Jan". */
export const formatDate = (date) => moment.utc(date).format("ddd D MMM");

/** Returns "Monday 11 January 2027". */
export const formatFullDate = (date) => moment.utc(date).format("dddd D MMMM YYYY");
