import {
    Accuracy,
    getCurrentPositionAsync,
    getForegroundPermissionsAsync,
    getLastKnownPositionAsync,
    hasServicesEnabledAsync,
    requestForegroundPermissionsAsync
} from "expo-location";
import { Linking } from "react-native";

import { MINUTE_MS, SECOND_MS } from "@/utils/time";

const POSITION_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_POSITION_AGE_MS = 15 * MINUTE_MS;
const UNAVAILABLE_RESULT = { failure: "unavailable" };

const readPosition = async () => {
    // iOS reports the permission as denied while location services are off.
    if (!(await hasServicesEnabledAsync())) return { failure: "disabled" };
    if (!(await getForegroundPermissionsAsync()).granted) return { failure: "denied" };

    const { coords } =
        (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
        (await getCurrentPositionAsync({
            accuracy: Accuracy.Low,
            mayShowUserSettingsDialog: false
        }));
    return { position: { lat: coords.latitude, lon: coords.longitude } };
};

export const location = {
    requestPermission: () => requestForegroundPermissionsAsync(),

    /** Never prompts. Resolves to `{ position }`, or to `{ failure }`: "denied", "disabled" or "unavailable". */
    getPosition: async () => {
        let timeoutId;
        // expo-location has no timeout option.
        const timeout = new Promise((resolve) => {
            timeoutId = setTimeout(
                () => resolve(UNAVAILABLE_RESULT),
                POSITION_TIMEOUT_MS
            );
        });

        try {
            return await Promise.race([readPosition(), timeout]);
        } catch {
            return UNAVAILABLE_RESULT;
        } finally {
            clearTimeout(timeoutId);
        }
    },

    openSettings: () => Linking.openSettings()
};
