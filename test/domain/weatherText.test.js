import { describeOutlook } from "@/domain/weather/describeOutlook";
import {
    formatPrecipitation,
    formatTemperature,
    formatUvIndex,
    formatWindSpeed
} from "@/domain/weather/formatMeasurements";

import {
    SNOW_FIELDS,
    createRainFields,
    createRowsFixture
} from "../support/weatherFixtures";

const TIME_FORMAT = { use24h: true };

test.each([
    [-0.4, "metric", "0°"],
    [-3.6, "metric", "−4°"],
    [12, "imperial", "54°"]
])("%s °C in %s units is %s", (tempC, units, expected) => {
    expect(formatTemperature(tempC, units)).toBe(expected);
});

test.each([
    [0.3, "metric", "0.3 mm"],
    [0, "imperial", "0 in"],
    [0.1, "imperial", "< 0.01 in"],
    [3, "imperial", "0.12 in"]
])("%s mm in %s units is %s", (precipMm, units, expected) => {
    expect(formatPrecipitation(precipMm, units)).toBe(expected);
});

test("14 km/h in imperial units is 9 mph", () => {
    expect(formatWindSpeed(14, "imperial")).toBe("9 mph");
});

test.each([formatTemperature, formatPrecipitation, formatWindSpeed, formatUvIndex])(
    "%p formats null as a dash",
    (formatValue) => {
        expect(formatValue(null, "metric")).toBe("–");
    }
);

test.each([
    [8, "Rain from 14:00"],
    [14, "Rain until 16:00"],
    [16, "Dry from now on"]
])("rain in the 15:00 and 16:00 rows reads at hour %s as %s", (currentHour, expected) => {
    const rows = createRowsFixture({ 15: createRainFields(1), 16: createRainFields(1) });

    expect(describeOutlook({ rows, currentHour }, TIME_FORMAT)).toBe(expected);
});

test("snow in the last row continues into the night", () => {
    const rows = createRowsFixture({ 23: SNOW_FIELDS });

    expect(describeOutlook({ rows, currentHour: 23 }, TIME_FORMAT)).toBe(
        "Snow into the night"
    );
});

test("a day without precipitation is dry all day", () => {
    const rows = createRowsFixture();

    expect(describeOutlook({ rows, currentHour: 8 }, TIME_FORMAT)).toBe("Dry all day");
});
