export const playlistClient = {};
