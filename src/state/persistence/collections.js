import * as v from "valibot";

import { adjustPlanSchema } from "@/domain/schemas/adjustPlanSchema";
import { alarmSchema } from "@/domain/schemas/alarmSchema";
import { breathingSettingsSchema } from "@/domain/schemas/breathingSettingsSchema";
import { countdownSchema } from "@/domain/schemas/countdownSchema";
import { meditationSettingsSchema } from "@/domain/schemas/meditationSettingsSchema";
import { ringEventSchema } from "@/domain/schemas/ringEventSchema";
import { napSettingsSchema, settingsSchema } from "@/domain/schemas/settingsSchema";
import { sleepSettingsSchema } from "@/domain/schemas/sleepSettingsSchema";
import { soundSchema } from "@/domain/schemas/soundSchema";
import { weatherCacheSchema } from "@/domain/schemas/weatherCacheSchema";

import { selectBreathingSettings } from "../reducers/breathingSettingsReducer";
import { selectCountdowns } from "../reducers/countdownsReducer";
import { selectMeditationSettings } from "../reducers/meditationSettingsReducer";
import { selectSleepSettings } from "../reducers/sleepSettingsReducer";
import { selectUserSounds } from "../reducers/soundsReducer";
import { selectWeatherCache } from "../reducers/weatherReducer";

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
    },
    { name: "sounds", schema: v.array(soundSchema), selectData: selectUserSounds },
    {
        name: "countdowns",
        schema: v.array(countdownSchema),
        selectData: selectCountdowns
    },
    { name: "weatherCache", schema: weatherCacheSchema, selectData: selectWeatherCache },
    {
        name: "sleepSettings",
        schema: sleepSettingsSchema,
        selectData: selectSleepSettings
    },
    {
        name: "breathingSettings",
        schema: breathingSettingsSchema,
        selectData: selectBreathingSettings
    },
    {
        name: "meditationSettings",
        schema: meditationSettingsSchema,
        selectData: selectMeditationSettings
    }
];
