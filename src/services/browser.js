import { openBrowserAsync } from "expo-web-browser";

import { colors } from "@/theme/tokens";

export const browser = {
    /** Rejects on an Android device that has no browser. */
    openUrl: (url) =>
        openBrowserAsync(url, {
            toolbarColor: colors.background,
            controlsColor: colors.accent
        })
};
