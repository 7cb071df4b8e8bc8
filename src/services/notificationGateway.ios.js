import * as Notifications from "expo-notifications";

import { assertCanScheduleAlarms } from "@/domain/permissions";
import { MINUTE_MS } from "@/utils/time";

import { SOUND_FILES } from "./notificationSounds";
import { permissions } from "./permissions";

// The app plays at media volume, which may be low, so the chain joins in after this time.
const FOREGROUND_MUTE_MS = MINUTE_MS;

const createAction = (identifier, buttonTitle) => ({
    identifier,
    buttonTitle,
    options: { opensAppToForeground: true }
});

const CATEGORY_ACTIONS = {
    snoozableRing: [createAction("snooze", "Snooze"), createAction("dismiss", "Dismiss")],
    finalRing: [createAction("dismiss", "Dismiss")]
};

const getRingAt = (notification) => notification.request.content.data.ringAt;

const getForegroundBehavior = async (notification) => ({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldSetBadge: false,
    shouldPlaySound: Date.now() >= getRingAt(notification) + FOREGROUND_MUTE_MS
});

export const notificationGateway = {
    schedule: async (id, fireAt, { title, body, ringAt, soundLevel, canSnooze }) => {
        assertCanScheduleAlarms(await permissions.getStatuses());

        const categoryIdentifier = canSnooze ? "snoozableRing" : "finalRing";
        await Notifications.setNotificationCategoryAsync(
            categoryIdentifier,
            CATEGORY_ACTIONS[categoryIdentifier]
        );
        await Notifications.scheduleNotificationAsync({
            identifier: id,
            content: {
                title,
                body,
                categoryIdentifier,
                data: { ringAt },
                sound: SOUND_FILES[soundLevel],
                interruptionLevel: "timeSensitive"
            },
            trigger: {
                type: Notifications.SchedulableTriggerInputTypes.DATE,
                date: fireAt
            }
        });
    },

    cancel: async (id) => {
        await Notifications.cancelScheduledNotificationAsync(id);
        await Notifications.dismissNotificationAsync(id);
    },

    cancelAll: async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
    },

    getEntryIds: async () => {
        const pendingRequests = await Notifications.getAllScheduledNotificationsAsync();
        const displayedNotifications =
            await Notifications.getPresentedNotificationsAsync();
        return [
            ...pendingRequests,
            ...displayedNotifications.map(({ request }) => request)
        ].map(({ identifier }) => identifier);
    },

    addEventListener: (listener) => {
        const handleResponse = ({ actionIdentifier, notification }) => {
            Notifications.clearLastNotificationResponse();
            const isPress = actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER;
            return listener({
                actionId: isPress ? null : actionIdentifier,
                ringAt: getRingAt(notification)
            });
        };

        Notifications.setNotificationHandler({
            handleNotification: getForegroundBehavior
        });
        Notifications.addNotificationReceivedListener((notification) =>
            listener({ actionId: null, ringAt: getRingAt(notification) })
        );
        Notifications.addNotificationResponseReceivedListener(handleResponse);

        const coldStartResponse = Notifications.getLastNotificationResponse();
        if (coldStartResponse) handleResponse(coldStartResponse);
    }
};
