import { clickButton, openApp, test } from "../e2e/support/appPage";
import { captureScreen } from "./captureScreen";

const tapBreaths = async (page, { tapCount, intervalMs }) => {
    for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
        await clickButton(page, /Tap as you inhale/);
        await page.clock.fastForward(intervalMs);
    }
};

test("breathing set-up", async ({ page }) => {
    await openApp(page, { route: "/breathing" });
    await captureScreen(page, "breathing-setup");
    await clickButton(page, "Measure my pace");
    await tapBreaths(page, { tapCount: 2, intervalMs: 4000 });
    await captureScreen(page, "breathing-measuring");
    await tapBreaths(page, { tapCount: 3, intervalMs: 4000 });
    await captureScreen(page, "breathing-measured");
    await clickButton(page, "Start over");
    await tapBreaths(page, { tapCount: 5, intervalMs: 30_000 });
    await captureScreen(page, "breathing-measurement-rejected");
});

test("breathing from start to finish", async ({ page }) => {
    await openApp(page, { route: "/breathing" });
    await clickButton(page, "Start");
    await page.clock.fastForward("04:00");
    await captureScreen(page, "breathing-running");
    await page.clock.fastForward("04:00");
    await captureScreen(page, "breathing-finished");
});
