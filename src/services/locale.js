import { getCalendars, getLocales } from "expo-localization";

export const locale = {
    getPreferences: () => ({
        use24h: getCalendars()[0].uses24hourClock ?? true,
        units: getLocales()[0].temperatureUnit === "fahrenheit" ? "imperial" : "metric"
    })
};
