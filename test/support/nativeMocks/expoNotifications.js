/** A jest.mock factory for expo-notifications, which throws on import outside a phone. */
export const createExpoNotificationsMock = () => {
    const functionNames = [
        "addNotificationReceivedListener",
        "addNotificationResponseReceivedListener",
        "cancelAllScheduledNotificationsAsync",
        "cancelScheduledNotificationAsync",
        "clearLastNotificationResponse",
        "dismissAllNotificationsAsync",
        "dismissNotificationAsync",
        "getAllScheduledNotificationsAsync",
        "getLastNotificationResponse",
        "getPermissionsAsync",
        "getPresentedNotificationsAsync",
        "requestPermissionsAsync",
        "scheduleNotificationAsync",
        "setNotificationCategoryAsync",
        "setNotificationChannelAsync",
        "setNotificationHandler"
    ];

    return {
        ...jest.requireActual(
            "expo-notifications/build/NotificationChannelManager.types"
        ),
        ...jest.requireActual("expo-notifications/build/Notifications.types"),
        ...Object.fromEntries(functionNames.map((name) => [name, jest.fn()])),
        DEFAULT_ACTION_IDENTIFIER: "expo.modules.notifications.actions.DEFAULT"
    };
};
