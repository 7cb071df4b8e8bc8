export const selectWeatherCache = (state) => state.weather;

export default (state = {}) => state;
