// `units` is "metric" or "imperial". Each function accepts null for an unknown value.

const UNKNOWN_VALUE = "–";
const MM_PER_INCH = 25.4;
const KM_PER_MILE = 1.609344;

export const formatTemperature = (tempC, units) => {
    if (tempC === null) return UNKNOWN_VALUE;
    const degrees = Math.round(units === "imperial" ? tempC * 1.8 + 32 : tempC);
    return `${degrees}°`.replace("-", "−");
};

export const formatPrecipitation = (precipMm, units) => {
    if (precipMm === null) return UNKNOWN_VALUE;
    if (units === "metric") return `${Number(precipMm.toFixed(1))} mm`;

    const inches = Number((precipMm / MM_PER_INCH).toFixed(2));
    return inches === 0 && precipMm > 0 ? "< 0.01 in" : `${inches} in`;
};

export const formatWindSpeed = (windKph, units) => {
    if (windKph === null) return UNKNOWN_VALUE;
    return units === "imperial"
        ? `${Math.round(windKph / KM_PER_MILE)} mph`
        : `${Math.round(windKph)} km/h`;
};

// Rounds down, so that "6" never appears without the advice for UV 6.
export const formatUvIndex = (uvIndex) =>
    uvIndex === null ? UNKNOWN_VALUE : String(Math.floor(uvIndex));
