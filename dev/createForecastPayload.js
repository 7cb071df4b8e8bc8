// `precipitation` maps the hour of a row to millimetres.
const SAMPLE_DAYS = {
    rain: {
        minTempC: 7,
        maxTempC: 12,
        maxUvIndex: 2,
        precipitation: { 15: 0.3, 16: 0.6, 17: 1, 18: 0.8, 19: 0.3 }
    },
    snow: {
        minTempC: -6,
        maxTempC: -1,
        maxUvIndex: 1,
        precipitation: { 7: 0.4, 8: 1.2, 9: 2, 10: 1.6, 11: 0.7, 12: 0.2 }
    },
    sunny: { minTempC: 18, maxTempC: 29, maxUvIndex: 8, precipitation: {} },
    dry: { minTempC: 11, maxTempC: 19, maxUvIndex: 4, precipitation: {} },
    frost: { minTempC: -3, maxTempC: 3, maxUvIndex: 1, precipitation: {} }
};

const SNOW_CM_PER_MM = 0.7;

const createSeries = (getValue) =>
    Array.from({ length: 24 }, (_, hour) => Number(getValue(hour).toFixed(1)));

/** Returns 1 at `peakHour` and -1 twelve hours from it. */
const getDailyCosine = (hour, peakHour) => Math.cos(((hour - peakHour) * Math.PI) / 12);

/** Creates an Open-Meteo response body. `sampleName` is a key of SAMPLE_DAYS. */
export const createForecastPayload = ({ date, utcOffsetSeconds, sampleName }) => {
    const { minTempC, maxTempC, maxUvIndex, precipitation } = SAMPLE_DAYS[sampleName];
    const getPrecipMm = (hour) => precipitation[hour] ?? 0;

    return {
        utc_offset_seconds: utcOffsetSeconds,
        hourly: {
            time: Array.from(
                { length: 24 },
                (_, hour) => `${date}T${String(hour).padStart(2, "0")}:00`
            ),
            temperature_2m: createSeries(
                (hour) =>
                    minTempC +
                    ((maxTempC - minTempC) * (1 + getDailyCosine(hour, 15))) / 2
            ),
            precipitation: createSeries(getPrecipMm),
            snowfall: createSeries((hour) =>
                maxTempC < 0 ? getPrecipMm(hour) * SNOW_CM_PER_MM : 0
            ),
            wind_speed_10m: createSeries((hour) => 10 + 4 * getDailyCosine(hour, 16)),
            uv_index: createSeries((hour) =>
                Math.max(maxUvIndex * getDailyCosine(hour, 12), 0)
            )
        }
    };
};
