import axios from "axios";

import { parseForecastResponse } from "@/domain/weather/parseForecastResponse";
import { SECOND_MS } from "@/utils/time";

const FORECAST_URL = "https://api.open-meteo.com/v1/forecast";
const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

/** `adapter` optionally replaces the transport of axios. */
export const createWeatherClient = (adapter) => ({
    /** Resolves to `{ forecast }`, or to `{ failure }`: "noResponse" or "badResponse". */
    fetchForecast: async ({ lat, lon }) => {
        try {
            const { data } = await axios.get(FORECAST_URL, {
                adapter,
                timeout: REQUEST_TIMEOUT_MS,
                params: {
                    latitude: lat,
                    longitude: lon,
                    hourly: "temperature_2m,precipitation,snowfall,wind_speed_10m,uv_index",
                    timezone: "auto",
                    forecast_days: 1
                }
            });
            const forecast = parseForecastResponse(data);
            return forecast ? { forecast } : { failure: "badResponse" };
        } catch (error) {
            return { failure: error.response ? "badResponse" : "noResponse" };
        }
    }
});

export const weatherClient = createWeatherClient();
