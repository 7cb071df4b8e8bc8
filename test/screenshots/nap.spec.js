import { clickButton, jumpTo, openApp, test } from "../e2e/support/appPage";
import { createAlarmFixture } from "../support/fixtures";
import { captureScreen } from "./captureScreen";

test("nap set-up", async ({ page }) => {
    await openApp(page, {
        route: "/nap",
        permissions: {},
        configureServices: ({ permissions }) => {
            permissions.promptAnswer = "denied";
        }
    });
    await captureScreen(page, "nap-ready");
    await clickButton(page, /Wake me with/);
    await captureScreen(page, "nap-wake-mode");
    await clickButton(page, "Close");
    await clickButton(page, "Start");
    await captureScreen(page, "nap-permission-primer");
    await clickButton(page, "Continue");
    await captureScreen(page, "nap-permission-denied");
});

test("nap from start to snooze", async ({ page }) => {
    await openApp(page, { route: "/nap" });
    await clickButton(page, "Start");
    await captureScreen(page, "nap-running");
    await jumpTo(page, "2027-01-11T14:06");
    await captureScreen(page, "nap-dimmed");
    await jumpTo(page, "2027-01-11T14:15:20");
    await captureScreen(page, "ring-sunrise-start");
    await jumpTo(page, "2027-01-11T14:17:20");
    await captureScreen(page, "ring-sunrise-middle");
    await clickButton(page, "Pause until 14:20");
    await captureScreen(page, "nap-paused");
    await jumpTo(page, "2027-01-11T14:20:30");
    await captureScreen(page, "ring-ringing");
    await clickButton(page, "Snooze");
    await captureScreen(page, "nap-snoozed");
});

test("pulsed light", async ({ page }) => {
    await openApp(page, {
        route: "/nap",
        collections: { napSettings: { wakeMode: "pulsedLight" } }
    });
    await clickButton(page, "Start");
    await page.getByText("minutes left").waitFor();
    await page.clock.pauseAt("2027-01-11T14:21:01+01:00");
    await captureScreen(page, "ring-pulse-off");
});

test("overlapping rings without a sunrise, in 12-hour time", async ({ page }) => {
    const alarms = ["Pick Grandma up from the airport", "Medicine"].map((label) =>
        createAlarmFixture({ id: label, label, sunriseLeadMin: 0, maxSnoozes: 0 })
    );
    await openApp(page, {
        time: "2027-01-11T06:50",
        collections: { alarms, settings: { use24h: false } }
    });
    await jumpTo(page, "2027-01-11T07:00");
    await captureScreen(page, "ring-dark");
});

test("damaged data", async ({ page }) => {
    await openApp(page, { collections: { alarms: [{}] } });
    await captureScreen(page, "error-damaged-data");
});

test("unreadable storage", async ({ page }) => {
    await openApp(page, {
        configureServices: (services) => {
            services.storage = {
                getItem: () => Promise.reject(new Error("Read failed"))
            };
        }
    });
    await captureScreen(page, "error-unreadable-storage");
});

test("unknown route", async ({ page }) => {
    await openApp(page, { route: "/unknown" });
    await captureScreen(page, "error-not-found");
});
