import { HOUR_MS, SECOND_MS } from "@/utils/time";

import { getLocalDate, getLocalHour } from "../calendar";
import { getClothingIds, getCondition, summarizeDaytime } from "./clothing";
import { getRowHour, summarizeRows } from "./hourlyRows";

const MAX_CACHE_AGE_MS = 12 * HOUR_MS;

/**
 * Returns what the screens show of `cache`, or null if it is for other `coordinates`, is
 * older than 12 h, or has no daytime temperature for today at that location.
 */
export const getTodayForecast = ({ cache, coordinates, now }) => {
    if (cache.lat !== coordinates.lat || cache.lon !== coordinates.lon) return null;
    if (now - cache.fetchedAt > MAX_CACHE_AGE_MS) return null;

    const wallClockMs = now + cache.utcOffsetSeconds * SECOND_MS;
    const today = getLocalDate(wallClockMs, "UTC");
    const currentHour = getLocalHour(wallClockMs, "UTC");
    const rows = cache.hourly.filter(({ time }) => time.startsWith(today));
    const daytime = summarizeDaytime(rows);
    if (daytime.maxTempC === null) return null;

    return {
        fetchedAt: cache.fetchedAt,
        rows,
        currentHour,
        currentTempC: rows.find((row) => getRowHour(row) === currentHour)?.tempC ?? null,
        wholeDay: summarizeRows(rows),
        daytime,
        condition: getCondition(daytime),
        clothingIds: getClothingIds(daytime)
    };
};
