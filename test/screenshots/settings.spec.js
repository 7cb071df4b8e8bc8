import { clickButton, openApp, test } from "../e2e/support/appPage";
import { createFinishedEventFixture } from "../support/ringEventFixture";
import { captureScreen } from "./captureScreen";

test("settings", async ({ page }) => {
    await openApp(page, { route: "/settings" });
    await captureScreen(page, "settings");
    await clickButton(page, /Units/);
    await captureScreen(page, "settings-units");
    await clickButton(page, "Close");
    await clickButton(page, "Ring a test alarm");
    await captureScreen(page, "settings-test-alarm");
});

test("readiness", async ({ page }) => {
    const ringEvents = [
        createFinishedEventFixture({ date: "2027-01-07", snoozeCount: 2 }),
        createFinishedEventFixture({ date: "2027-01-08", state: "missed" }),
        createFinishedEventFixture({ fallbackReason: "STREAM_OFFLINE" })
    ];
    await openApp(page, { route: "/settings/readiness", collections: { ringEvents } });
    await captureScreen(page, "readiness");
    await page.getByText(/2 snoozes/).scrollIntoViewIfNeeded();
    await captureScreen(page, "readiness-history");
});

test("readiness with denied permissions", async ({ page }) => {
    await openApp(page, {
        route: "/settings",
        permissions: { notifications: "denied", unrestrictedBattery: "denied" }
    });
    await captureScreen(page, "settings-denied");
    await clickButton(page, /Not ready/);
    await captureScreen(page, "readiness-denied");
});

test("about", async ({ page }) => {
    await openApp(page, { route: "/settings/about" });
    await captureScreen(page, "about");
    await page.getByText("Lucide icons").scrollIntoViewIfNeeded();
    await captureScreen(page, "about-credits");
});
