export const selectMeditationSettings = (state) => state.meditationSettings;

export default (state = {}) => state;
