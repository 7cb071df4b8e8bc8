import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { getPermissionsAsync, requestPermissionsAsync } from "expo-notifications";
import notifee, { AndroidNotificationSetting } from "react-native-notify-kit";

import { ensureChannels } from "./androidChannels";
import { PACKAGE_NAME } from "./androidPackage";

// Android reports "denied" with canAskAgain both before the prompt and after one refusal.
let hasPrompted = false;

const toStatus = (isDenied) => (isDenied ? "denied" : "granted");

const getNotificationStatus = async () => {
    const channelIds = await ensureChannels();
    const { status, granted, canAskAgain } = await getPermissionsAsync();
    if (status !== "granted")
        return !granted && canAskAgain && !hasPrompted ? "undetermined" : "denied";

    const blockedFlags = await Promise.all(
        channelIds.map((id) => notifee.isChannelBlocked(id))
    );
    return toStatus(blockedFlags.includes(true));
};

const SETTINGS_OPENERS = {
    notifications: () => notifee.openNotificationSettings(),
    exactAlarms: () => notifee.openAlarmPermissionSettings(),
    fullScreen: () =>
        startActivityAsync(ActivityAction.MANAGE_APP_USE_FULL_SCREEN_INTENT, {
            data: `package:${PACKAGE_NAME}`
        }),
    unrestrictedBattery: () => notifee.openBatteryOptimizationSettings()
};

export const permissions = {
    getStatuses: async () => {
        const [notifications, { android }, isBatteryOptimized] = await Promise.all([
            getNotificationStatus(),
            notifee.getNotificationSettings(),
            notifee.isBatteryOptimizationEnabled()
        ]);

        return {
            notifications,
            exactAlarms: toStatus(android.alarm === AndroidNotificationSetting.DISABLED),
            fullScreen: toStatus(
                android.fullScreenIntent === AndroidNotificationSetting.DISABLED
            ),
            unrestrictedBattery: toStatus(isBatteryOptimized)
        };
    },

    requestNotifications: async () => {
        await requestPermissionsAsync();
        hasPrompted = true;
    },

    openSettings: (name) => SETTINGS_OPENERS[name]()
};
