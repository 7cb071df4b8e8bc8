import * as v from "valibot";

import { findDesign } from "../countdowns/designs";
import {
    createIntegerSchema,
    createTextSchema,
    idSchema,
    timeZoneSchema
} from "./fields";

export const MAX_TARGET_YEAR = 2999;

const TARGET_RANGE = { minimum: 0, maximum: Date.UTC(MAX_TARGET_YEAR + 1, 0) };

export const countdownSchema = v.object({
    id: idSchema,
    title: v.pipe(
        createTextSchema(60, "Keep the title to 60 characters."),
        v.nonEmpty("Give your countdown a title.")
    ),
    targetAt: createIntegerSchema(
        TARGET_RANGE,
        `Choose a date up to the year ${MAX_TARGET_YEAR}.`
    ),
    // The zone in which targetAt was chosen. It fixes the date of an all-day countdown.
    timeZone: timeZoneSchema,
    allDay: v.boolean(),
    unit: v.picklist(["days", "weeks", "minutes"]),
    designId: v.pipe(
        v.number(),
        v.check((designId) => findDesign(designId) !== undefined)
    )
});
