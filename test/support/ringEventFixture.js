import { TIME_ZONE, parseTime } from "./fixtures";

/** A dismissed RingEvent at 07:00 on `date`. */
export const createFinishedEventFixture = ({ date = "2027-01-11", ...fields } = {}) => ({
    id: `alarm-1/${date}/420`,
    alarmId: "alarm-1",
    kind: "alarm",
    label: "Work",
    date,
    timeZone: TIME_ZONE,
    scheduledAt: parseTime(`${date}T07:00`),
    resumeAt: null,
    finishedAt: parseTime(`${date}T07:10`),
    state: "dismissed",
    snoozeCount: 0,
    fallbackReason: null,
    isMissAcknowledged: false,
    ...fields
});
