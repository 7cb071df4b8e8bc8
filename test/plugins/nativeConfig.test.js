import { execSync } from "node:child_process";

import { RING_ACTIVITY_CLASS } from "@/services/androidPackage";

const config = JSON.parse(
    execSync("npx expo config --type introspect --json", {
        env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" }
    })
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

const getPermissionNames = ({ isRemoved }) =>
    manifest["uses-permission"]
        .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
        .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

test("only the gateway's ring activity shows over the lock screen", () => {
    const lockScreenActivities = application.activity.filter(
        ({ $ }) => $["android:showWhenLocked"] === "true"
    );

    expect(
        lockScreenActivities.map(({ $ }) => config.android.package + $["android:name"])
    ).toEqual([RING_ACTIVITY_CLASS]);
});

test("the ring activity is private and turns the screen on", () => {
    expect(application.activity.at(-1).$).toMatchObject({
        "android:exported": "false",
        "android:turnScreenOn": "true"
    });
});

test("the foreground service has the systemExempted type", () => {
    expect(
        application.service.map(({ $ }) => $["android:foregroundServiceType"])
    ).toContain("systemExempted");
});

test.each([
    "USE_EXACT_ALARM",
    "USE_FULL_SCREEN_INTENT",
    "POST_NOTIFICATIONS",
    "RECEIVE_BOOT_COMPLETED",
    "VIBRATE",
    "FOREGROUND_SERVICE_SYSTEM_EXEMPTED"
])("the manifest declares %s", (name) => {
    expect(getPermissionNames({ isRemoved: false })).toContain(name);
});

test.each([
    "WRITE_SETTINGS",
    "SYSTEM_ALERT_WINDOW",
    "RECORD_AUDIO",
    "ACCESS_FINE_LOCATION",
    "READ_EXTERNAL_STORAGE"
])("the manifest blocks %s", (name) => {
    expect(getPermissionNames({ isRemoved: true })).toContain(name);
});

test("iOS has the time-sensitive entitlement", () => {
    expect(ios.entitlements["com.apple.developer.usernotifications.time-sensitive"]).toBe(
        true
    );
});

test("iOS has audio as its only background mode", () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(["audio"]);
});

test("both platforms allow plain HTTP streams and playlists", () => {
    expect(application.$["android:usesCleartextTraffic"]).toBe("true");
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
        NSAllowsArbitraryLoads: true
    });
});
