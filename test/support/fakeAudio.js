export const createFakeAudio = () => ({});
