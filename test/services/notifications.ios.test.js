import * as Notifications from "expo-notifications";

import { notificationGateway } from "@/services/notificationGateway";

jest.mock("expo-notifications", () =>
    require("../support/nativeMocks/expoNotifications").createExpoNotificationsMock()
);

const RING_AT = Date.parse("2027-01-11T06:00Z");
const PAYLOAD = {
    type: "chain",
    ringAt: RING_AT,
    title: "Work",
    body: "Time to wake up",
    soundLevel: "silent",
    canSnooze: true
};
const NOTIFICATION = {
    request: { identifier: "displayed", content: { data: { ringAt: RING_AT } } }
};

const scheduleEntry = () => notificationGateway.schedule("entry-1", RING_AT, PAYLOAD);

beforeEach(() => {
    Notifications.getPermissionsAsync.mockResolvedValue({
        status: "granted",
        ios: { allowsSound: true }
    });
});

test("an entry is a time-sensitive notification with a sound file", async () => {
    await scheduleEntry();

    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
        identifier: "entry-1",
        content: { interruptionLevel: "timeSensitive", sound: "chime_silent.wav" },
        trigger: { type: "date", date: RING_AT }
    });
});

test("both actions open the app", async () => {
    await scheduleEntry();

    expect(Notifications.setNotificationCategoryAsync.mock.lastCall[1]).toMatchObject([
        { identifier: "snooze", options: { opensAppToForeground: true } },
        { identifier: "dismiss", options: { opensAppToForeground: true } }
    ]);
});

test.each([{ status: "denied" }, { status: "granted", ios: { allowsSound: false } }])(
    "schedule rejects with the permission %j",
    async (permission) => {
        Notifications.getPermissionsAsync.mockResolvedValue(permission);

        await expect(scheduleEntry()).rejects.toMatchObject({
            code: "PERMISSION_DENIED"
        });
    }
);

test("cancel removes a pending or displayed entry", async () => {
    await notificationGateway.cancel("entry-1");

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
        "entry-1"
    );
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith("entry-1");
});

test("getEntryIds lists pending and displayed entries", async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
        { identifier: "pending" }
    ]);
    Notifications.getPresentedNotificationsAsync.mockResolvedValue([NOTIFICATION]);

    expect(await notificationGateway.getEntryIds()).toEqual(["pending", "displayed"]);
});

test("a cold start delivers the last response", () => {
    const listener = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValueOnce({
        actionIdentifier: "dismiss",
        notification: NOTIFICATION
    });

    notificationGateway.addEventListener(listener);

    expect(listener).toHaveBeenCalledWith({ actionId: "dismiss", ringAt: RING_AT });
});

test.each([
    { elapsedMs: 30_000, shouldPlaySound: false },
    { elapsedMs: 60_000, shouldPlaySound: true }
])(
    "in the foreground shouldPlaySound is $shouldPlaySound after $elapsedMs ms",
    async ({ elapsedMs, shouldPlaySound }) => {
        jest.useFakeTimers({ now: RING_AT + elapsedMs });
        notificationGateway.addEventListener(jest.fn());
        const [{ handleNotification }] =
            Notifications.setNotificationHandler.mock.lastCall;

        expect(await handleNotification(NOTIFICATION)).toMatchObject({ shouldPlaySound });
    }
);
