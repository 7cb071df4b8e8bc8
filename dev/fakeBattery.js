export const createFakeBattery = () => ({});
