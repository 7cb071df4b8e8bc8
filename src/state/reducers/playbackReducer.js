export const selectPlayback = (state) => state.playback;

export default (state = {}) => state;
