export const createFakeBrowser = () => ({});
