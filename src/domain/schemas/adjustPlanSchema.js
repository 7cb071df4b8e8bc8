import * as v from "valibot";

import { dateSchema, idSchema } from "./fields";

export const adjustPlanSchema = v.object({
    id: idSchema,
    alarmId: idSchema,
    kind: v.picklist(["jetLag", "timeChange"]),
    targetZone: v.string(),
    // The destination of a jet-lag plan.
    placeName: v.optional(v.string()),
    departureDate: dateSchema,
    stepMin: v.picklist([10, 60]),
    targetOffsetMin: v.pipe(v.number(), v.integer()),
    startDate: dateSchema
});
