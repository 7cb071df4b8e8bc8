import * as v from "valibot";

import { alarmSchema } from "./alarmSchema";
import { dateSchema, idSchema, instantSchema, timeZoneSchema } from "./fields";

export const ringEventSchema = v.object({
    id: idSchema,
    alarmId: idSchema,
    kind: alarmSchema.entries.kind,
    label: v.string(),
    date: dateSchema,
    timeZone: timeZoneSchema,
    scheduledAt: instantSchema,
    // The end of the latest snooze or pause.
    resumeAt: v.nullable(instantSchema),
    finishedAt: v.nullable(instantSchema),
    state: v.picklist([
        "scheduled",
        "ramping",
        "ringing",
        "snoozed",
        "dismissed",
        "missed"
    ]),
    snoozeCount: v.pipe(v.number(), v.integer()),
    fallbackReason: v.nullable(v.string()),
    isMissAcknowledged: v.boolean()
});
