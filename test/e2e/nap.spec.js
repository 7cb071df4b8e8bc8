import { colord } from "colord";

import {
    clickButton,
    dragDismissSlider,
    expect,
    getPlayingAudio,
    openApp,
    test
} from "./support/appPage";

const getSkyHue = async (page) => {
    const scenery = page.getByTestId("ring-scene").getByTestId("scenery");
    return colord(
        await scenery.evaluate((element) => getComputedStyle(element).backgroundColor)
    ).hue();
};

const startNap = async (page) => {
    await openApp(page, { permissions: {} });
    await clickButton(page, "Nap");
    await clickButton(page, "Start");
    await clickButton(page, "Continue");
    await expect(page.getByText("The light starts to rise at 14:15")).toBeVisible();
};

test("a nap rises from red to yellow, plays, snoozes and is dismissed", async ({
    page
}) => {
    await startNap(page);

    await page.clock.fastForward("15:00");
    expect(await getSkyHue(page)).toBeLessThan(5);

    await page.clock.fastForward("05:00");
    await expect.poll(() => getSkyHue(page)).toBe(50);
    await expect
        .poll(async () => (await getPlayingAudio(page))[0]?.currentTime)
        .toBeGreaterThan(0.5);
    expect(await getPlayingAudio(page)).toMatchObject([{ volume: 0.8 }]);

    await clickButton(page, "Snooze");
    await expect.poll(() => getPlayingAudio(page)).toEqual([]);

    await page.clock.fastForward("05:00");
    await expect
        .poll(async () => (await getPlayingAudio(page))[0]?.currentTime)
        .toBeGreaterThan(0);
    await dragDismissSlider(page);
    await expect(page.getByRole("button", { name: "Start" })).toBeVisible();
    expect(await getPlayingAudio(page)).toEqual([]);
});

test("a nap survives a reload", async ({ page }) => {
    await startNap(page);

    await page.reload();

    await expect(page.getByText("The light starts to rise at 14:15")).toBeVisible();
});
