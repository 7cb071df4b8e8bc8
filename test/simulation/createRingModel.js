import moment from "moment-timezone";

// States which alarms should ring and when. It shares no code with src/.

const MINUTE_MS = 60_000;
const TIMEOUT_MS = 10 * MINUTE_MS;
const SEARCH_DAY_COUNT = 45;

const matchesRule = ({ type, weekdays, intervalN, anchorDate, dates }, date) => {
    const elapsedDays = moment.utc(date).diff(moment.utc(anchorDate), "days");
    const isWeekday = weekdays.includes(moment.utc(date).isoWeekday());

    if (type === "once") return anchorDate === null || date === anchorDate;
    if (type === "dates") return dates.includes(date);
    if (type === "weekdays") return isWeekday;
    if (type === "everyNDays") return elapsedDays >= 0 && elapsedDays % intervalN === 0;
    return elapsedDays >= 0 && elapsedDays % 14 < 7 && isWeekday;
};

export const createRingModel = (clock) => {
    const alarms = new Map();

    const getInstant = ({ timeMinutes }, date) =>
        moment
            .tz(
                moment.utc(date).add(timeMinutes, "minutes").format("YYYY-MM-DD HH:mm"),
                clock.getTimeZone()
            )
            .valueOf();

    const getToday = () =>
        moment.tz(clock.getNow(), clock.getTimeZone()).format("YYYY-MM-DD");

    const findNextRing = (alarm) => {
        const today = getToday();

        for (let dayOffset = 0; dayOffset < SEARCH_DAY_COUNT; dayOffset++) {
            const date = moment.utc(today).add(dayOffset, "days").format("YYYY-MM-DD");
            const isExcluded =
                date === alarm.skippedDate ||
                alarm.dismissedKeys.has(`${date} ${alarm.timeMinutes}`);
            if (isExcluded || !matchesRule(alarm.repeat, date)) continue;

            const ringAt = getInstant(alarm, date);
            if (ringAt > clock.getNow())
                return { date, ringAt, snoozeCount: 0, isRinging: false };
        }
        return null;
    };

    const hasRung = ({ ring }) => Boolean(ring?.isRinging || ring?.snoozeCount);

    const dismissRing = (alarm) => {
        if (hasRung(alarm))
            alarm.dismissedKeys.add(`${alarm.ring.date} ${alarm.timeMinutes}`);
        alarm.ring = findNextRing(alarm);
    };

    const enableAlarm = (alarm) => {
        const isOnce = alarm.repeat.type === "once";
        if (isOnce) alarm.repeat = { ...alarm.repeat, anchorDate: null };
        alarm.ring = findNextRing(alarm);
        if (isOnce) alarm.repeat.anchorDate = alarm.ring.date;
    };

    const disableAlarm = (alarm) => {
        dismissRing(alarm);
        alarm.ring = null;
        alarm.skippedDate = null;
    };

    const getEnabledAlarms = () => [...alarms.values()].filter(({ ring }) => ring);
    const getRingingAlarms = () =>
        getEnabledAlarms().filter(({ ring }) => ring.isRinging);

    return {
        alarms,
        hasRung,
        enableAlarm,
        disableAlarm,
        getRingingAlarms,

        /** `fields.timeMinutes` must differ from the alarm's previous value. */
        saveAlarm: (fields) => {
            const previousAlarm = alarms.get(fields.id);
            if (previousAlarm) disableAlarm(previousAlarm);

            const alarm = {
                ...fields,
                skippedDate: null,
                dismissedKeys: previousAlarm?.dismissedKeys ?? new Set()
            };
            alarms.set(alarm.id, alarm);
            enableAlarm(alarm);
        },

        skipNextRing: (alarm) => {
            alarm.skippedDate = alarm.ring.date;
            alarm.ring = findNextRing(alarm);
        },

        dismissRings: () => getRingingAlarms().forEach(dismissRing),

        snoozeRings: () => {
            for (const alarm of getRingingAlarms().filter(
                ({ ring, maxSnoozes }) => ring.snoozeCount < maxSnoozes
            )) {
                const ringAt = clock.getNow() + alarm.snoozeMin * MINUTE_MS;
                alarm.ring = {
                    ...alarm.ring,
                    ringAt,
                    snoozeCount: alarm.ring.snoozeCount + 1,
                    isRinging: false
                };
            }
        },

        expirePastDates: () => {
            for (const alarm of alarms.values()) {
                const isCurrent = (date) =>
                    date >= getToday() || date === alarm.ring?.date;
                if (!isCurrent(alarm.skippedDate)) alarm.skippedDate = null;
                alarm.repeat = {
                    ...alarm.repeat,
                    dates: alarm.repeat.dates.filter(isCurrent)
                };
            }
        },

        applyZoneChange: () => {
            for (const alarm of getEnabledAlarms().filter(
                (candidate) => !hasRung(candidate)
            )) {
                const nextRing = findNextRing(alarm);
                const hasTimePassed =
                    getInstant(alarm, alarm.ring.date) <= clock.getNow();
                if (!hasTimePassed || nextRing?.ringAt < alarm.ring.ringAt)
                    alarm.ring = nextRing;
            }
        },

        getNextEventAt: () =>
            Math.min(
                ...getEnabledAlarms().map(
                    ({ ring }) => ring.ringAt + (ring.isRinging ? TIMEOUT_MS : 0)
                )
            ),

        /** Applies the events that are due and returns the number of rings that start. */
        applyDueEvents: () => {
            getRingingAlarms()
                .filter(({ ring }) => ring.ringAt + TIMEOUT_MS === clock.getNow())
                .forEach((alarm) => {
                    alarm.ring = findNextRing(alarm);
                });

            const dueAlarms = getEnabledAlarms().filter(
                ({ ring }) => !ring.isRinging && ring.ringAt === clock.getNow()
            );
            for (const { ring } of dueAlarms) ring.isRinging = true;
            return dueAlarms.length;
        }
    };
};
