import { expect, jumpTo, openApp, test } from "./support/appPage";

const dimClock = async (page) => {
    await page.mouse.click(60, 460);
    await page.getByTestId("scenery").waitFor({ state: "detached" });
};

const installFrameCounter = () => {
    const requestFrame = globalThis.requestAnimationFrame;
    globalThis.frameCount = 0;
    globalThis.requestAnimationFrame = (callback) => {
        globalThis.frameCount++;
        return requestFrame(callback);
    };
};

const getFrameCount = (page) => page.evaluate(() => globalThis.frameCount);

test("the waking tap does not press the control below it", async ({ page }) => {
    await openApp(page);
    const torchButton = page.getByRole("button", { name: "Torch" });
    const { x, y } = await torchButton.boundingBox();
    await dimClock(page);

    await page.mouse.click(x + 30, y + 20);

    await expect(torchButton).toBeVisible();
    await expect(page).toHaveURL("/");
});

test("an hour on the dimmed clock requests no animation frame", async ({ page }) => {
    await openApp(page, { time: "2027-01-11T04:30" });
    await page.evaluate(installFrameCounter);
    await dimClock(page);
    await page.clock.runFor("00:02");
    const fadeFrameCount = await getFrameCount(page);

    await page.clock.runFor("01:00:00");

    await expect(page.getByText("05:30")).toBeVisible();
    expect(fadeFrameCount).toBeGreaterThan(0);
    expect(await getFrameCount(page)).toBe(fadeFrameCount);
});

test("a new scene is half visible after 1.5 s", async ({ page }) => {
    await openApp(page, { time: "2027-01-11T20:50" });
    await page.clock.pauseAt(new Date("2027-01-11T20:59+01:00"));
    await jumpTo(page, "2027-01-11T21:00");
    const fadeLayer = page.getByTestId("scenery-fade");
    await fadeLayer.waitFor();

    await page.clock.runFor(1500);

    const opacity = await fadeLayer.evaluate((layer) => getComputedStyle(layer).opacity);
    expect(Number(opacity)).toBeCloseTo(0.5, 1);
});
