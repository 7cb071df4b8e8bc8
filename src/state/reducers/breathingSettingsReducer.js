export const selectBreathingSettings = (state) => state.breathingSettings;

export default (state = {}) => state;
