import { getTodayForecast } from "@/domain/weather/todayForecast";

import { parseTime } from "../support/fixtures";
import { createRowsFixture } from "../support/weatherFixtures";

const COORDINATES = { lat: 53.55, lon: 9.99 };

const getForecastAt = (time, cacheFields) =>
    getTodayForecast({
        cache: {
            ...COORDINATES,
            fetchedAt: parseTime("2027-01-11T06:00"),
            utcOffsetSeconds: 3600,
            hourly: createRowsFixture({ 3: { tempC: 2 }, 16: { tempC: 14 } }),
            ...cacheFields
        },
        coordinates: COORDINATES,
        now: parseTime(time)
    });

test("a cache is usable at exactly 12 h", () => {
    expect(getForecastAt("2027-01-11T18:00").clothingIds).toEqual(["jacket"]);
});

test("a cache older than 12 h is unusable", () => {
    expect(getForecastAt("2027-01-11T18:00:01")).toBeNull();
});

test("a recent cache without rows for today is unusable", () => {
    const fetchedAt = parseTime("2027-01-11T23:50");

    expect(getForecastAt("2027-01-12T00:00", { fetchedAt })).toBeNull();
});

test("a cache for another location is unusable", () => {
    expect(getForecastAt("2027-01-11T06:01", { lat: 48.14 })).toBeNull();
});

test("the current temperature uses the offset of the forecast location", () => {
    const forecast = getForecastAt("2027-01-11T08:30", { utcOffsetSeconds: 9 * 3600 });

    expect(forecast.currentTempC).toBe(14);
});

test("the low and high include the night", () => {
    expect(getForecastAt("2027-01-11T08:00").wholeDay).toMatchObject({
        minTempC: 2,
        maxTempC: 14
    });
});
