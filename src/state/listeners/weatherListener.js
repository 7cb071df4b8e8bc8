export const registerWeatherListener = () => {};
