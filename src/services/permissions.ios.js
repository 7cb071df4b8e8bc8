import { getPermissionsAsync, requestPermissionsAsync } from "expo-notifications";
import { Linking } from "react-native";

export const permissions = {
    getStatuses: async () => {
        const { status, ios } = await getPermissionsAsync();
        // A notification that may not play a sound does not vibrate either.
        return {
            notifications: status === "granted" && !ios.allowsSound ? "denied" : status
        };
    },

    requestNotifications: () =>
        requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),

    openSettings: () => Linking.openSettings()
};
