import {
    getBrightnessAsync,
    restoreSystemBrightnessAsync,
    setBrightnessAsync
} from "expo-brightness";

// Android brightness belongs to the current window; the system setting never changes.
export const brightness = {
    getLevel: getBrightnessAsync,
    setLevel: setBrightnessAsync,
    restoreLevel: restoreSystemBrightnessAsync
};
