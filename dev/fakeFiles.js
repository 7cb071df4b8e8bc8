export const createFakeFiles = () => ({});
