import { createSelector } from "@reduxjs/toolkit";

import { getTodayForecast } from "@/domain/weather/todayForecast";
import { MINUTE_MS } from "@/utils/time";

import { selectNow } from "../reducers/clockReducer";
import { selectSettings } from "../reducers/settingsReducer";
import {
    selectIsWeatherLoading,
    selectWeatherCache,
    selectWeatherRequest
} from "../reducers/weatherReducer";

const REFRESH_INTERVAL_MS = 30 * MINUTE_MS;

/** Selects `{ lat, lon }`, or null until the user has chosen a location. */
export const selectCoordinates = createSelector(
    [(state) => selectSettings(state).lastLat, (state) => selectSettings(state).lastLon],
    (lat, lon) => (lat === null || lon === null ? null : { lat, lon })
);

/** Selects the result of getTodayForecast, or null. */
export const selectForecast = createSelector(
    [selectWeatherCache, selectCoordinates, selectNow],
    (cache, coordinates, now) =>
        coordinates && getTodayForecast({ cache, coordinates, now })
);

export const selectIsRefreshDue = (state) => {
    if (!selectCoordinates(state) || selectIsWeatherLoading(state)) return false;

    const isStale = (instant) => selectNow(state) - instant > REFRESH_INTERVAL_MS;
    const { failure, failedAt } = selectWeatherRequest(state);
    // A request that reached the provider counts towards its rate limit.
    if (failure === "badResponse") return isStale(failedAt);

    const forecast = selectForecast(state);
    return forecast === null || failure !== null || isStale(forecast.fetchedAt);
};
