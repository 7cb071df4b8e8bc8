import * as v from "valibot";

import {
    localTimeSchema,
    measurementSchema,
    utcOffsetSchema
} from "../schemas/weatherCacheSchema";

// The day on which clocks go forward has 23 hours.
const MIN_ROW_COUNT = 23;

const seriesSchema = v.array(measurementSchema);

const requiredSeriesSchema = v.pipe(
    seriesSchema,
    v.someItem((value) => value !== null)
);

const responseSchema = v.object({
    utc_offset_seconds: utcOffsetSchema,
    hourly: v.pipe(
        v.object({
            time: v.pipe(v.array(localTimeSchema), v.minLength(MIN_ROW_COUNT)),
            temperature_2m: requiredSeriesSchema,
            precipitation: requiredSeriesSchema,
            snowfall: seriesSchema,
            wind_speed_10m: seriesSchema,
            uv_index: seriesSchema
        }),
        v.check((hourly) =>
            Object.values(hourly).every(({ length }) => length === hourly.time.length)
        )
    )
});

const getPrecipType = (precipMm, snowfallCm) => {
    if (snowfallCm > 0) return "snow";
    return precipMm > 0 ? "rain" : "none";
};

/** Maps an Open-Meteo `body` to `{ utcOffsetSeconds, hourly }`, or to null if it is malformed or partial. */
export const parseForecastResponse = (body) => {
    const { success, output } = v.safeParse(responseSchema, body);
    if (!success) return null;

    const { hourly } = output;
    return {
        utcOffsetSeconds: output.utc_offset_seconds,
        hourly: hourly.time.map((time, index) => ({
            time,
            tempC: hourly.temperature_2m[index],
            precipMm: hourly.precipitation[index],
            precipType: getPrecipType(
                hourly.precipitation[index],
                hourly.snowfall[index]
            ),
            windKph: hourly.wind_speed_10m[index],
            uvIndex: hourly.uv_index[index]
        }))
    };
};
