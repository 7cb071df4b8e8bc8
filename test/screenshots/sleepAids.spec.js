import { clickButton, jumpTo, openApp, test } from "../e2e/support/appPage";
import { createAlarmFixture } from "../support/fixtures";
import { captureScreen } from "./captureScreen";

const time = "2027-01-11T22:47";
const FADE_DELAY_MS = 1200;

const clickControl = (page, role, name) =>
    page.getByRole(role, { name, exact: true }).click();

test("sleep timer set-up", async ({ page }) => {
    await openApp(page, { route: "/sleep-timer", time });
    await captureScreen(page, "timer-ready");
    await clickControl(page, "switch", "Sunset light");
    await captureScreen(page, "timer-ready-no-sunset");
    await clickButton(page, "Start");
    await page.waitForFunction(() => [...globalThis.audioElements][0]?.currentTime > 0);
    await page.evaluate(() => [...globalThis.audioElements][0].pause());
    await captureScreen(page, "timer-interrupted");
});

test("sleep timer sunset", async ({ page }) => {
    await openApp(page, { route: "/sleep-timer", time });
    await clickButton(page, "Start");
    await captureScreen(page, "timer-running");
    await jumpTo(page, "2027-01-11T22:58");
    await page.waitForTimeout(FADE_DELAY_MS);
    await captureScreen(page, "timer-sunset-middle");
    await jumpTo(page, "2027-01-11T23:09");
    await clickButton(page, "Show the time left");
    await page.waitForTimeout(FADE_DELAY_MS);
    await captureScreen(page, "timer-sunset-late");
});

test("sound mixer", async ({ page }) => {
    await openApp(page, { route: "/sounds", time });
    await captureScreen(page, "mixer-empty");
    await clickControl(page, "radio", "Falling asleep");
    await captureScreen(page, "mixer-preset");
    await clickControl(page, "radio", "Nature");
    await captureScreen(page, "mixer-playing");
    await clickControl(page, "radio", "Stop at…");
    await captureScreen(page, "mixer-stop-time");
    await clickButton(page, "Set stop time");
    await clickButton(page, "Pause");
    await clickControl(page, "radio", "Home");
    await captureScreen(page, "mixer-paused");
    await clickControl(page, "checkbox", "Fan");
    await captureScreen(page, "mixer-full");
});

test("playback on Home", async ({ page }) => {
    await openApp(page, { time });
    await clickButton(page, "Play Night piano");
    await captureScreen(page, "home-sleep-music");
    await clickButton(page, "Sleep timer");
    await clickButton(page, "Start");
    await clickButton(page, "Back");
    await captureScreen(page, "home-sleep-timer");
});

test("sound mixer on iOS with an alarm due", async ({ page }) => {
    await openApp(page, {
        route: "/sounds",
        time,
        collections: {
            alarms: [createAlarmFixture()],
            settings: { use24h: false },
            sleepSettings: { hasMixStopTime: true }
        },
        configureServices: (services) => {
            services.platform = "ios";
        }
    });
    await clickControl(page, "radio", "Early morning");
    await captureScreen(page, "mixer-ios");
});
