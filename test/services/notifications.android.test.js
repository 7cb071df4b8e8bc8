import nativeIntentLauncher from "expo-intent-launcher/build/ExpoIntentLauncher";
import * as Notifications from "expo-notifications";
import notifee, {
    AlarmType,
    AndroidNotificationSetting,
    EventType
} from "react-native-notify-kit";
import validateNotification from "react-native-notify-kit/src/validators/validateNotification";
import validateTrigger from "react-native-notify-kit/src/validators/validateTrigger";

import { foregroundService } from "@/services/foregroundService";
import { notificationGateway } from "@/services/notificationGateway";
import { permissions } from "@/services/permissions";

jest.mock("expo-notifications", () =>
    require("../support/nativeMocks/expoNotifications").createExpoNotificationsMock()
);
jest.mock("react-native-notify-kit", () => require("react-native-notify-kit/jest-mock"));
jest.mock("expo-intent-launcher/build/ExpoIntentLauncher", () => ({
    startActivity: jest.fn()
}));

const { DISABLED, ENABLED } = AndroidNotificationSetting;
const RING_AT = Date.parse("2027-01-11T06:00Z");
const PAYLOAD = {
    type: "ring",
    ringAt: RING_AT,
    title: "Work",
    body: "Time to wake up",
    soundLevel: "normal",
    vibrate: true,
    canSnooze: true
};

const mockSettings = (settings) =>
    notifee.getNotificationSettings.mockResolvedValue({
        android: { alarm: ENABLED, fullScreenIntent: ENABLED, ...settings }
    });

/** Returns the native arguments as the library's own validators produce them. */
const scheduleEntry = async (fields) => {
    await notificationGateway.schedule("entry-1", RING_AT, { ...PAYLOAD, ...fields });
    const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
    const [, channel] = Notifications.setNotificationChannelAsync.mock.calls.find(
        ([id]) => id === notification.android.channelId
    );
    return {
        ...validateNotification(notification),
        trigger: validateTrigger(trigger),
        channel
    };
};

beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse("2027-01-10T22:00Z") });
    Notifications.getPermissionsAsync.mockResolvedValue({
        status: "granted",
        granted: true
    });
    notifee.isChannelBlocked.mockResolvedValue(false);
    mockSettings();
});

describe("notificationGateway", () => {
    test("an entry is an alarm-clock trigger", async () => {
        const { trigger } = await scheduleEntry();

        expect(trigger).toMatchObject({
            timestamp: RING_AT,
            alarmManager: { type: AlarmType.SET_ALARM_CLOCK }
        });
    });

    test("a service entry starts a silent foreground service", async () => {
        expect(await scheduleEntry({ type: "service" })).toMatchObject({
            android: { asForegroundService: true },
            channel: { sound: null, enableVibrate: false }
        });
    });

    test("a backup entry loops on the alarm stream for 10 minutes", async () => {
        expect(await scheduleEntry({ type: "backup" })).toMatchObject({
            android: { loopSound: true, timeoutAfter: 600_000 },
            channel: {
                sound: "chime_normal.wav",
                audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM }
            }
        });
    });

    test("a silent backup only vibrates", async () => {
        const { channel } = await scheduleEntry({ type: "backup", soundLevel: "silent" });

        expect(channel).toMatchObject({ sound: null, enableVibrate: true });
    });

    test("Snooze is omitted at the limit", async () => {
        const { android } = await scheduleEntry({ canSnooze: false });

        expect(android.actions.map(({ title }) => title)).toEqual(["Dismiss"]);
    });

    test("a label is not interpreted as HTML", async () => {
        const { title } = await scheduleEntry({ title: "R&D <3" });

        expect(title).toBe("R&amp;D &lt;3");
    });

    test("schedule rejects without the exact-alarm permission", async () => {
        mockSettings({ alarm: DISABLED });

        await expect(scheduleEntry()).rejects.toMatchObject({
            code: "PERMISSION_DENIED"
        });
    });

    test("schedule rejects when a channel is blocked", async () => {
        notifee.isChannelBlocked.mockResolvedValueOnce(true);

        await expect(scheduleEntry()).rejects.toMatchObject({
            code: "PERMISSION_DENIED"
        });
    });

    test("schedule succeeds without the full-screen permission", async () => {
        mockSettings({ fullScreenIntent: DISABLED });

        await expect(scheduleEntry()).resolves.toMatchObject({ id: "entry-1" });
    });

    test("getEntryIds omits the media notification", async () => {
        notifee.getTriggerNotificationIds.mockResolvedValue(["pending"]);
        notifee.getDisplayedNotifications.mockResolvedValue([
            { id: "displayed", notification: { data: { ringAt: "1" } } },
            { id: "media", notification: {} }
        ]);

        expect(await notificationGateway.getEntryIds()).toEqual(["pending", "displayed"]);
    });

    test("a background action reaches the listener", async () => {
        const listener = jest.fn();
        notificationGateway.addEventListener(listener);
        const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;

        await handleEvent({
            type: EventType.ACTION_PRESS,
            detail: { pressAction: { id: "snooze" }, notification: await scheduleEntry() }
        });

        expect(listener).toHaveBeenCalledWith({ actionId: "snooze", ringAt: RING_AT });
    });
});

describe("permissions", () => {
    test("notifications are undetermined before the prompt and denied after a refusal", async () => {
        Notifications.getPermissionsAsync.mockResolvedValue({
            status: "denied",
            granted: false,
            canAskAgain: true
        });
        expect(await permissions.getStatuses()).toMatchObject({
            notifications: "undetermined"
        });

        await permissions.requestNotifications();

        expect(await permissions.getStatuses()).toMatchObject({
            notifications: "denied"
        });
    });

    test("the full-screen setting opens for this package", async () => {
        await permissions.openSettings("fullScreen");

        expect(nativeIntentLauncher.startActivity).toHaveBeenCalledWith(
            "android.settings.MANAGE_APP_USE_FULL_SCREEN_INTENT",
            { data: "package:app.slowdawn" }
        );
    });
});

test("foregroundService registers the runner with the library", () => {
    const runner = jest.fn();

    foregroundService.registerRunner(runner);

    expect(notifee.registerForegroundService).toHaveBeenCalledWith(runner);
});
