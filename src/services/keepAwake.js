import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

export const keepAwake = {
    acquireLock: activateKeepAwakeAsync,
    releaseLock: deactivateKeepAwake
};
