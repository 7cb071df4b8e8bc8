export const registerPlaybackListener = () => {};
