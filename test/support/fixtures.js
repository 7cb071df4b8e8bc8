import moment from "moment-timezone";

// The browser tests import this file too, so it imports no application module.

export const TIME_ZONE = "Europe/Berlin";

/** Parses an ISO time. Without an offset it is a wall-clock time in `timeZone`. */
export const parseTime = (time, timeZone = TIME_ZONE) =>
    moment.tz(time, timeZone).valueOf();

export const createRepeatFixture = (fields) => ({
    type: "weekdays",
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    intervalN: 2,
    anchorDate: null,
    dates: [],
    ...fields
});

/** A daily alarm at 07:00. */
export const createAlarmFixture = (fields) => ({
    id: "alarm-1",
    kind: "alarm",
    timeMinutes: 420,
    fixedFireAt: null,
    label: "",
    enabled: true,
    repeat: createRepeatFixture(),
    skipNextDate: null,
    sunriseLeadMin: 20,
    soundId: "morning-birds",
    rampMin: 5,
    maxVolume: 0.8,
    snoozeMin: 9,
    maxSnoozes: 3,
    vibrate: true,
    pulsedLight: false,
    quietMode: false,
    adjustPlanId: null,
    nextFireAt: null,
    ...fields
});
