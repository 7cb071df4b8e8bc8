// A "row" is one element of WeatherCache.hourly.

export const getRowHour = ({ time }) => Number(time.slice(11, 13));

// Rounding removes floating-point error, which could cross a threshold.
const sumAmounts = (...amounts) =>
    Math.round(amounts.reduce((sum, amount) => sum + amount) * 100) / 100;

const aggregateField = (rows, field, aggregateValues) => {
    const values = rows.map((row) => row[field]).filter((value) => value !== null);
    return values.length > 0 ? aggregateValues(...values) : null;
};

/** Returns the extremes and totals of `rows`. A figure is null if no row has a value for it. */
export const summarizeRows = (rows) => {
    const rainRows = rows.filter(({ precipType }) => precipType === "rain");

    return {
        minTempC: aggregateField(rows, "tempC", Math.min),
        maxTempC: aggregateField(rows, "tempC", Math.max),
        precipMm: aggregateField(rows, "precipMm", sumAmounts),
        rainMm: aggregateField(rainRows, "precipMm", sumAmounts),
        hasSnow: rows.some(({ precipType }) => precipType === "snow"),
        maxWindKph: aggregateField(rows, "windKph", Math.max),
        maxUvIndex: aggregateField(rows, "uvIndex", Math.max)
    };
};
