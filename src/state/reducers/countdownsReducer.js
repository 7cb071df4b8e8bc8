export const selectCountdowns = (state) => state.countdowns;

export default (state = []) => state;
