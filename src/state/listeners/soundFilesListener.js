export const registerSoundFilesListener = () => {};
