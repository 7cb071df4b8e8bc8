export const LOCATION_PRIVACY_MESSAGE =
    "Only your approximate location is sent to Open-Meteo, to get the forecast.";

/** The texts for each `failure` of weatherClient.fetchForecast. */
export const REQUEST_FAILURE_TEXTS = {
    noResponse: {
        title: "No connection",
        advice: "Check your connection and try again."
    },
    badResponse: {
        title: "Couldn’t update",
        advice: "The weather service has a problem. Try again in a while."
    }
};
