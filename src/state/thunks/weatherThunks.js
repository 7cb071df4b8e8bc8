import { hasMoved, toLocationSettings } from "@/domain/weather/coordinates";

import { selectSettings, settingsChanged } from "../reducers/settingsReducer";
import {
    forecastFailed,
    forecastReceived,
    forecastRequested,
    selectWeatherRequest
} from "../reducers/weatherReducer";
import { selectCoordinates, selectIsRefreshDue } from "../selectors/weatherSelectors";

/** Fetches the forecast and supersedes any pending request. Never prompts for a permission. */
export const refreshWeather =
    () =>
    async (dispatch, getState, { services }) => {
        const requestId = services.ids.createId();
        const isSuperseded = () =>
            selectWeatherRequest(getState()).pendingId !== requestId;
        dispatch(forecastRequested(requestId));

        const isDeviceLocation = selectSettings(getState()).placeName === null;
        if (isDeviceLocation) {
            const { position } = await services.location.getPosition();
            if (isSuperseded()) return;
            if (position && hasMoved(selectCoordinates(getState()), position))
                dispatch(settingsChanged(toLocationSettings(position)));
        }

        const coordinates = selectCoordinates(getState());
        const { forecast, failure } =
            await services.weatherClient.fetchForecast(coordinates);
        if (isSuperseded()) return;
        dispatch(
            forecast
                ? forecastReceived({ ...coordinates, ...forecast })
                : forecastFailed(failure)
        );
    };

export const refreshWeatherIfDue = () => async (dispatch, getState) => {
    if (selectIsRefreshDue(getState())) await dispatch(refreshWeather());
};

/** `location` is a city, or the device's position, which has no `name`. */
export const setWeatherLocation = (location) => (dispatch) => {
    dispatch(settingsChanged(toLocationSettings(location)));
    dispatch(refreshWeather());
};

/** Prompts for the permission if necessary. Resolves to `{ failure }` as location.getPosition does. */
export const switchToDeviceLocation =
    () =>
    async (dispatch, getState, { services }) => {
        const initialCoordinates = selectCoordinates(getState());
        await services.location.requestPermission();
        const { position, failure } = await services.location.getPosition();

        const isSuperseded = selectCoordinates(getState()) !== initialCoordinates;
        if (isSuperseded) return {};
        if (position) dispatch(setWeatherLocation(position));
        return { failure };
    };
