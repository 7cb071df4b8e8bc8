export const HAMBURG_SETTINGS = { lastLat: 53.55, lastLon: 9.99, placeName: "Hamburg" };

/** 24 dry rows of 12 °C for 11 January. `fieldsByHour` overrides fields of single rows. */
export const createRowsFixture = (fieldsByHour = {}, sharedFields = {}) =>
    Array.from({ length: 24 }, (_, hour) => ({
        time: `2027-01-11T${String(hour).padStart(2, "0")}:00`,
        tempC: 12,
        precipMm: 0,
        precipType: "none",
        windKph: 10,
        uvIndex: 1,
        ...sharedFields,
        ...fieldsByHour[hour]
    }));

export const createRainFields = (precipMm) => ({ precipMm, precipType: "rain" });

export const SNOW_FIELDS = { precipMm: 1, precipType: "snow" };
