import { SECOND_MS } from "@/utils/time";

import { createFixedAlarm } from "./alarm";

export const TEST_ALARM_DELAY_SECONDS = 15;

/** Copies the wake settings of `nextAlarm`, or uses the defaults if it is undefined. */
export const createTestAlarm = ({ id, nextAlarm, now, timeZone }) =>
    createFixedAlarm({
        fields: { ...nextAlarm, id, kind: "test", label: "Test alarm" },
        fireAt: now + TEST_ALARM_DELAY_SECONDS * SECOND_MS,
        timeZone
    });
