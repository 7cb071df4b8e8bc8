import { clickButton, openApp, test } from "../e2e/support/appPage";
import { captureScreen } from "./captureScreen";

const MEDITATION_IDS = [
    "body-scan",
    "quiet-forest",
    "let-the-day-go",
    "soften-and-release",
    "first-light",
    "clear-start"
];

test("meditation list and players", async ({ page }) => {
    await openApp(page, { route: "/meditation" });
    await captureScreen(page, "meditation-list");
    for (const [index, id] of MEDITATION_IDS.entries()) {
        await page
            .getByRole("button", { name: /\d min/ })
            .nth(index)
            .click();
        await page.getByRole("slider").click({ position: { x: 130, y: 24 } });
        await captureScreen(page, `meditation-playing-${id}`);
        await clickButton(page, "Back");
    }
    await captureScreen(page, "meditation-list-playing");
});

test("meditation from ready to finished", async ({ page }) => {
    await openApp(page, { route: "/meditation/first-light" });
    await captureScreen(page, "meditation-ready");
    await clickButton(page, "Play");
    await page.getByRole("slider").click({ position: { x: 346, y: 24 } });
    await page.getByText("Go gently into your day.").waitFor();
    await captureScreen(page, "meditation-finished");
});

test("meditation that fails to play", async ({ page }) => {
    await openApp(page, {
        route: "/meditation/let-the-day-go",
        configureServices: ({ audio }) => {
            audio.createPlayer = () => {
                throw new Error("Resource not found");
            };
        }
    });
    await clickButton(page, "Play");
    await captureScreen(page, "meditation-failed");
});
