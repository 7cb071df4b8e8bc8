export const createFakeWeatherClient = () => ({});
