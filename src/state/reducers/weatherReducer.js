import { createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";

import { weatherCacheSchema } from "@/domain/schemas/weatherCacheSchema";

import { storageLoaded } from "../actions";

const weatherSlice = createSlice({
    name: "weather",
    initialState: {
        // A complete WeatherCache, or an empty object.
        cache: {},
        request: { pendingId: null, failure: null, failedAt: null }
    },
    reducers: {
        forecastRequested: (state, { payload: requestId }) => {
            state.request = { pendingId: requestId, failure: null, failedAt: null };
        },
        forecastReceived: (state, { payload: forecast, meta }) => {
            state.cache = { ...forecast, fetchedAt: meta.now };
            state.request.pendingId = null;
        },
        forecastFailed: (state, { payload: failure, meta }) => {
            state.request = { pendingId: null, failure, failedAt: meta.now };
        }
    },
    extraReducers: (builder) => {
        builder.addCase(storageLoaded, (state, { payload: { weatherCache } }) => {
            // Loading drops each damaged field, and the remaining fields are of no use.
            if (v.is(weatherCacheSchema, weatherCache)) state.cache = weatherCache;
        });
    }
});

export const { forecastFailed, forecastReceived, forecastRequested } =
    weatherSlice.actions;

export const selectWeatherCache = (state) => state.weather.cache;
export const selectWeatherRequest = (state) => state.weather.request;
export const selectIsWeatherLoading = (state) => state.weather.request.pendingId !== null;

export default weatherSlice.reducer;
