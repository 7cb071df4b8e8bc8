import { clickButton, expect, getPlayingAudio, openApp, test } from "./support/appPage";

const time = "2027-01-11T22:00";

const getVolumes = async (page) =>
    (await getPlayingAudio(page)).map(({ volume }) => volume);

const waitForAudio = (page, expectedCount) =>
    expect
        .poll(async () =>
            (await getPlayingAudio(page)).filter(({ currentTime }) => currentTime > 0.5)
        )
        .toHaveLength(expectedCount);

const countBrightnessRestores = ({ brightness }) => {
    globalThis.restoreCount = 0;
    brightness.restoreLevel = async () => globalThis.restoreCount++;
};

test("a sleep timer fades real audio and ends dark on the night clock", async ({
    page
}) => {
    await openApp(page, {
        time,
        collections: { sleepSettings: { timerSoundId: "wind", timerVolume: 0.6 } },
        configureServices: countBrightnessRestores
    });
    await clickButton(page, "Sleep timer");
    await clickButton(page, "Start");
    await waitForAudio(page, 1);

    await page.clock.fastForward("15:00");
    await expect.poll(() => getVolumes(page)).toEqual([expect.closeTo(0.3, 1)]);

    await page.clock.fastForward("15:00");
    await expect(page.getByTestId("dimmed-clock")).toBeVisible();
    expect(await getPlayingAudio(page)).toEqual([]);
    expect(await page.evaluate(() => globalThis.restoreCount)).toBe(0);
});

test("a ready mix plays three real loops after its screen is left", async ({ page }) => {
    await openApp(page, { time });
    await clickButton(page, "Sounds");
    await page.getByRole("radio", { name: "Falling asleep" }).click();
    await clickButton(page, "Back");
    await waitForAudio(page, 3);

    await clickButton(page, "Sleep sounds, playing");
    await clickButton(page, "Pause");

    await expect.poll(() => getPlayingAudio(page)).toEqual([]);
});
