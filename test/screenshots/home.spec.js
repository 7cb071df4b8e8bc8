import {
    clickButton,
    expect,
    getPlayingAudio,
    jumpTo,
    openApp,
    test
} from "../e2e/support/appPage";
import { createAlarmFixture } from "../support/fixtures";
import { createFinishedEventFixture } from "../support/ringEventFixture";
import { captureScreen } from "./captureScreen";

const alarms = [createAlarmFixture({ label: "Work" })];
const settings = { lastLat: 53.55, lastLon: 9.99, placeName: "Hamburg" };

const SCENE_TIMES = {
    dawn: "05:42",
    morning: "08:15",
    midday: "12:30",
    afternoon: "16:48",
    dusk: "19:05",
    night: "22:47"
};

for (const [sceneName, time] of Object.entries(SCENE_TIMES)) {
    test(`home at ${sceneName}`, async ({ page }) => {
        await openApp(page, {
            time: `2027-01-11T${time}`,
            collections: { alarms, settings }
        });
        await captureScreen(page, `home-${sceneName}`);
    });
}

test("home without an alarm, in 12-hour time", async ({ page }) => {
    await openApp(page, {
        time: "2027-01-11T22:47",
        collections: { settings: { use24h: false } }
    });
    await captureScreen(page, "home-no-alarm");
});

test("home dimmed", async ({ page }) => {
    await openApp(page, { time: "2027-01-11T03:12", collections: { alarms, settings } });
    await clickButton(page, /03:12/);
    await page.getByTestId("scenery").waitFor({ state: "detached" });
    await captureScreen(page, "home-dimmed");
});

test("home with a nap and sleep music", async ({ page }) => {
    await openApp(page, { route: "/nap", collections: { alarms, settings } });
    await clickButton(page, "Start");
    await clickButton(page, "Back");
    await clickButton(page, "Play Night piano");
    await captureScreen(page, "home-running");
});

test("home with a snoozed alarm", async ({ page }) => {
    await openApp(page, { time: "2027-01-11T06:30", collections: { alarms, settings } });
    await jumpTo(page, "2027-01-11T07:00:01");
    await expect
        .poll(async () => (await getPlayingAudio(page))[0]?.currentTime)
        .toBeGreaterThan(0);
    await clickButton(page, "Snooze");
    await captureScreen(page, "home-snoozed");
});

test("home with three notices", async ({ page }) => {
    await openApp(page, {
        time: "2027-01-11T22:47",
        collections: {
            alarms,
            ringEvents: [createFinishedEventFixture({ state: "missed" })]
        },
        permissions: { notifications: "denied" },
        configureServices: (services) => {
            services.platform = "ios";
        }
    });
    await captureScreen(page, "home-notices");
    await clickButton(page, "1 more notice");
    await captureScreen(page, "home-notices-sheet");
});

test("torch", async ({ page }) => {
    await openApp(page, { route: "/torch" });
    await captureScreen(page, "torch");
    const slider = page.getByRole("slider");
    const { width, height } = await slider.boundingBox();
    await slider.click({ position: { x: width - 1, y: height / 2 } });
    await captureScreen(page, "torch-bright");
});
