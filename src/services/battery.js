export const battery = {};
