import { DEFAULT_ALARM } from "@/domain/alarm";
import { addDays, getLocalDate } from "@/domain/calendar";
import { toCountdown } from "@/domain/countdowns/countdownDraft";

export const createSampleData = (clock) => {
    const timeZone = clock.getTimeZone();
    const today = getLocalDate(clock.getNow(), timeZone);

    const createAlarm = ({ repeat, ...fields }, index) => ({
        ...DEFAULT_ALARM,
        ...fields,
        id: `sample-${index}`,
        repeat: { ...DEFAULT_ALARM.repeat, anchorDate: today, ...repeat }
    });

    const createCountdown = ({ dayCount, ...fields }, index) =>
        toCountdown(
            {
                ...fields,
                id: `sample-${index}`,
                date: addDays(today, dayCount),
                allDay: true
            },
            timeZone
        );

    return {
        alarms: [
            {
                label: "Work",
                timeMinutes: 420,
                repeat: { type: "weekdays", weekdays: [1, 2, 3, 4, 5] }
            },
            {
                label: "Early shift",
                timeMinutes: 315,
                quietMode: true,
                repeat: { type: "everyNthWeekday", weekdays: [1] }
            },
            {
                label: "Weekend",
                timeMinutes: 510,
                repeat: { type: "weekdays", weekdays: [6, 7] }
            }
        ].map(createAlarm),
        countdowns: [
            { title: "Madeira", dayCount: 10, unit: "days", designId: 201 },
            { title: "Our wedding", dayCount: 152, unit: "weeks", designId: 601 }
        ].map(createCountdown)
    };
};
