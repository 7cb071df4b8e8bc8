import * as v from "valibot";

import {
    createIntegerSchema,
    createRangeSchema,
    createTextSchema,
    dateSchema,
    idSchema,
    instantSchema
} from "./fields";

export const ALARM_RANGES = {
    timeMinutes: { minimum: 0, maximum: 1439 },
    intervalN: { minimum: 1, maximum: 30 },
    sunriseLeadMin: { minimum: 5, maximum: 60 },
    rampMin: { minimum: 0, maximum: 30 },
    maxVolume: { minimum: 0, maximum: 1 },
    snoozeMin: { minimum: 1, maximum: 30 },
    maxSnoozes: { minimum: 0, maximum: 10 }
};

const ANCHORED_REPEAT_TYPES = ["once", "everyNDays", "everyNthWeekday"];

const repeatSchema = v.pipe(
    v.object({
        type: v.picklist([...ANCHORED_REPEAT_TYPES, "weekdays", "dates"]),
        weekdays: v.array(createIntegerSchema({ minimum: 1, maximum: 7 })),
        intervalN: createIntegerSchema(
            ALARM_RANGES.intervalN,
            "Choose an interval of 1 to 30 days."
        ),
        anchorDate: v.nullable(dateSchema),
        dates: v.pipe(v.array(dateSchema), v.maxLength(366, "Choose up to 366 dates."))
    }),
    v.check(
        ({ type, anchorDate }) =>
            anchorDate !== null || !ANCHORED_REPEAT_TYPES.includes(type),
        "Choose a start date."
    )
);

const SUNRISE_MESSAGE = "Choose a sunrise of 5 to 60 minutes.";

export const alarmSchema = v.object({
    id: idSchema,
    kind: v.picklist(["alarm", "nap", "test"]),
    timeMinutes: createIntegerSchema(ALARM_RANGES.timeMinutes, "Choose a time."),
    fixedFireAt: v.nullable(instantSchema),
    label: createTextSchema(40, "Keep the label to 40 characters."),
    enabled: v.boolean(),
    repeat: repeatSchema,
    skipNextDate: v.nullable(dateSchema),
    sunriseLeadMin: v.union(
        [v.literal(0), createIntegerSchema(ALARM_RANGES.sunriseLeadMin, SUNRISE_MESSAGE)],
        SUNRISE_MESSAGE
    ),
    soundId: idSchema,
    rampMin: createIntegerSchema(
        ALARM_RANGES.rampMin,
        "Choose a fade-in of 0 to 30 minutes."
    ),
    maxVolume: createRangeSchema(ALARM_RANGES.maxVolume, "Choose a volume of 0 to 100%."),
    snoozeMin: createIntegerSchema(
        ALARM_RANGES.snoozeMin,
        "Choose a snooze of 1 to 30 minutes."
    ),
    maxSnoozes: createIntegerSchema(ALARM_RANGES.maxSnoozes, "Choose 0 to 10 snoozes."),
    vibrate: v.boolean(),
    pulsedLight: v.boolean(),
    quietMode: v.boolean(),
    adjustPlanId: v.nullable(idSchema),
    nextFireAt: v.nullable(instantSchema)
});
