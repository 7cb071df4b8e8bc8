import * as v from "valibot";

import { adjustPlanSchema } from "@/domain/schemas/adjustPlanSchema";
import { alarmSchema } from "@/domain/schemas/alarmSchema";
import { ringEventSchema } from "@/domain/schemas/ringEventSchema";
import { napSettingsSchema, settingsSchema } from "@/domain/schemas/settingsSchema";

/** One storage key each. `schema` is an array schema or an object schema. */
export const COLLECTIONS = [
    {
        name: "ringEvents",
        schema: v.array(ringEventSchema),
        selectData: (state) => state.schedule.ringEvents
    },
    {
        name: "adjustPlans",
        schema: v.array(adjustPlanSchema),
        selectData: (state) => state.schedule.adjustPlans
    },
    {
        name: "alarms",
        schema: v.array(alarmSchema),
        selectData: (state) => state.schedule.alarms
    },
    // Stored until acknowledged, because a launch by an alarm has no screen to report on.
    {
        name: "damagedCollections",
        schema: v.array(v.string()),
        selectData: (state) => state.storage.damagedCollections
    },
    { name: "settings", schema: settingsSchema, selectData: (state) => state.settings },
    {
        name: "napSettings",
        schema: napSettingsSchema,
        selectData: (state) => state.napSettings
    }
];
