import { clickButton, expect, getPlayingAudio, openApp, test } from "./support/appPage";

const getPosition = async (page) => (await getPlayingAudio(page))[0]?.currentTime;

const clickSeekBar = async (page, fraction) => {
    const slider = page.getByRole("slider", { name: "Position" });
    const { width, height } = await slider.boundingBox();
    await slider.click({ position: { x: width * fraction, y: height / 2 } });
};

test.beforeEach(async ({ page }) => {
    await openApp(page, { route: "/meditation" });
    await clickButton(page, "First light, 4 min");
    await expect.poll(() => getPosition(page)).toBeGreaterThan(0.5);
});

test("a meditation plays its track and shows the first caption", async ({ page }) => {
    await expect(page.getByText("Good morning. There is no need")).toBeVisible();

    expect(await getPlayingAudio(page)).toMatchObject([
        { src: expect.stringContaining("first-light") }
    ]);
});

test("a click on the seek bar moves the audio", async ({ page }) => {
    await clickSeekBar(page, 0.5);

    await expect.poll(() => getPosition(page)).toBeGreaterThan(121);
    expect(await getPosition(page)).toBeLessThan(150);
});

test("a meditation plays to its end and stops", async ({ page }) => {
    await clickSeekBar(page, 0.99);

    await expect(page.getByText("Go gently into your day.")).toBeVisible();
    expect(await getPlayingAudio(page)).toEqual([]);
});
