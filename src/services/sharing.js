import { shareAsync } from "expo-sharing";
import { PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";

export const sharing = {
    /** Resolves to the URI of a temporary PNG of `view`, `width` by `height` pixels. */
    captureView: (view, { width, height }) => {
        // view-shot takes pixels on Android, but points on iOS.
        const pixelsPerUnit = Platform.OS === "ios" ? PixelRatio.get() : 1;
        return captureRef(view, {
            format: "png",
            width: width / pixelsPerUnit,
            height: height / pixelsPerUnit
        });
    },

    /**
     * Resolves when the share sheet closes, also after a cancel. The file stays in the
     * cache, because the receiving app may read it later.
     */
    shareImage: (uri) => shareAsync(uri, { mimeType: "image/png" })
};
