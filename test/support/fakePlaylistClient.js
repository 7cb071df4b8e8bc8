export const createFakePlaylistClient = () => ({});
