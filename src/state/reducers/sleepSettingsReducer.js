export const selectSleepSettings = (state) => state.sleepSettings;

export default (state = {}) => state;
