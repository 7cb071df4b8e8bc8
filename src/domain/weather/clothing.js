import { getRowHour, summarizeRows } from "./hourlyRows";

const DAYTIME_START_HOUR = 7;
const DAYTIME_END_HOUR = 21;

/** Summarises the rows that the clothing rule reads. The result is called `daytime`. */
export const summarizeDaytime = (rows) =>
    summarizeRows(
        rows.filter(
            (row) =>
                getRowHour(row) >= DAYTIME_START_HOUR &&
                getRowHour(row) <= DAYTIME_END_HOUR
        )
    );

const isRainy = ({ rainMm }) => rainMm > 0.2;

const isSunny = ({ maxUvIndex }) => maxUvIndex >= 6;

const getTemperatureClothingIds = ({ maxTempC }) => {
    if (maxTempC < 5) return ["coat", "hat", "gloves"];
    if (maxTempC <= 15) return ["jacket"];
    return maxTempC <= 25 ? ["lightLayers"] : ["tShirt"];
};

export const getClothingIds = (daytime) => {
    const clothingIds = [
        ...(isRainy(daytime) ? ["umbrella"] : []),
        ...(daytime.hasSnow ? ["warmCoat", "boots"] : []),
        ...getTemperatureClothingIds(daytime),
        ...(isSunny(daytime) ? ["sunglasses", "sunscreen"] : [])
    ];
    // The warm coat replaces a coat or jacket.
    return daytime.hasSnow
        ? clothingIds.filter((id) => id !== "coat" && id !== "jacket")
        : clothingIds;
};

/** Returns "snow", "rain", "sunny" or "dry", by the thresholds of the clothing rule. */
export const getCondition = (daytime) => {
    if (daytime.hasSnow) return "snow";
    if (isRainy(daytime)) return "rain";
    return isSunny(daytime) ? "sunny" : "dry";
};
