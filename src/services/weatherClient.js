export const weatherClient = {};
