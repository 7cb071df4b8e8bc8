import escapeHtml from "escape-html";
import notifee, {
    AlarmType,
    AndroidCategory,
    AndroidImportance,
    AndroidVisibility,
    EventType,
    TriggerType
} from "react-native-notify-kit";

import { assertCanScheduleAlarms } from "@/domain/permissions";
import { RING_TIMEOUT_MS } from "@/domain/ring/ringEvent";
import { colors } from "@/theme/tokens";

import { getChannelId } from "./androidChannels";
import { RING_ACTIVITY_CLASS } from "./androidPackage";
import { permissions } from "./permissions";

const SNOOZE_ACTION = { title: "Snooze", pressAction: { id: "snooze" } };
const DISMISS_ACTION = { title: "Dismiss", pressAction: { id: "dismiss" } };
const FORWARDED_EVENT_TYPES = [
    EventType.DELIVERED,
    EventType.PRESS,
    EventType.ACTION_PRESS
];

const getTypeOptions = (fireAt, { type, ringAt, canSnooze }) => {
    if (type === "service")
        return { asForegroundService: true, ongoing: true, autoCancel: false };

    return {
        actions: canSnooze ? [SNOOZE_ACTION, DISMISS_ACTION] : [DISMISS_ACTION],
        loopSound: type === "backup",
        timeoutAfter: Math.max(ringAt + RING_TIMEOUT_MS - fireAt, 1)
    };
};

const createNotification = (id, fireAt, payload) => ({
    id,
    // The library parses the title as HTML, and it contains the user's label.
    title: escapeHtml(payload.title),
    body: payload.body,
    data: { ringAt: String(payload.ringAt) },
    android: {
        channelId: getChannelId(payload),
        category: AndroidCategory.ALARM,
        importance: AndroidImportance.HIGH,
        visibility: AndroidVisibility.PUBLIC,
        smallIcon: "notification_icon",
        color: colors.accent,
        pressAction: { id: "default" },
        fullScreenAction: { id: "ring", launchActivity: RING_ACTIVITY_CLASS },
        ...getTypeOptions(fireAt, payload)
    }
});

export const notificationGateway = {
    schedule: async (id, fireAt, payload) => {
        // Without the exact-alarm permission the library silently schedules an inexact alarm.
        assertCanScheduleAlarms(await permissions.getStatuses());
        await notifee.createTriggerNotification(createNotification(id, fireAt, payload), {
            type: TriggerType.TIMESTAMP,
            timestamp: fireAt,
            alarmManager: { type: AlarmType.SET_ALARM_CLOCK }
        });
    },

    cancel: (id) => notifee.cancelNotification(id),

    cancelAll: () => notifee.cancelAllNotifications(),

    getEntryIds: async () => {
        const pendingIds = await notifee.getTriggerNotificationIds();
        const displayedNotifications = await notifee.getDisplayedNotifications();
        const ownNotifications = displayedNotifications.filter(
            ({ notification }) => notification.data?.ringAt
        );
        return [...pendingIds, ...ownNotifications.map(({ id }) => id)];
    },

    addEventListener: (listener) => {
        const handleEvent = async ({ type, detail }) => {
            if (!FORWARDED_EVENT_TYPES.includes(type)) return;

            await listener({
                actionId: type === EventType.ACTION_PRESS ? detail.pressAction.id : null,
                ringAt: Number(detail.notification.data.ringAt)
            });
        };

        notifee.onForegroundEvent(handleEvent);
        notifee.onBackgroundEvent(handleEvent);
    }
};
