export const selectUserSounds = (state) => state.sounds;

export default (state = []) => state;
