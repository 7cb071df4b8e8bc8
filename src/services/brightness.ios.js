import { getBrightnessAsync, setBrightnessAsync } from "expo-brightness";

// iOS brightness is global, so the user's level is saved before the first change.
let savedLevel = null;

export const brightness = {
    getLevel: getBrightnessAsync,

    setLevel: async (level) => {
        savedLevel ??= await getBrightnessAsync();
        await setBrightnessAsync(level);
    },

    restoreLevel: async () => {
        if (savedLevel === null) return;
        await setBrightnessAsync(savedLevel);
        savedLevel = null;
    }
};
