import * as v from "valibot";

import { createRangeSchema, instantSchema } from "./fields";

// null means that the provider has no value, which is not zero.
export const measurementSchema = v.nullable(v.number());

// A wall-clock time at the forecast location: "YYYY-MM-DDTHH:mm".
export const localTimeSchema = v.pipe(v.string(), v.isoDateTime());

export const utcOffsetSchema = createRangeSchema({ minimum: -86_400, maximum: 86_400 });

export const weatherCacheSchema = v.object({
    lat: v.number(),
    lon: v.number(),
    fetchedAt: instantSchema,
    utcOffsetSeconds: utcOffsetSchema,
    hourly: v.array(
        v.object({
            time: localTimeSchema,
            tempC: measurementSchema,
            // The sum over the hour that ends at `time`, snow included.
            precipMm: measurementSchema,
            precipType: v.picklist(["none", "rain", "snow"]),
            windKph: measurementSchema,
            uvIndex: measurementSchema
        })
    )
});
