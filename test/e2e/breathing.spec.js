import { clickButton, expect, openApp, test } from "./support/appPage";

/** Returns the disc's width and opacity near the start and at the end of the first inhale. */
const sampleFirstInhale = async (page) => {
    const sampleDisc = () =>
        page.getByTestId("breathing-disc").evaluate((element) => ({
            width: element.getBoundingClientRect().width,
            opacity: Number(getComputedStyle(element.parentElement).opacity)
        }));

    await openApp(page, { route: "/breathing" });
    await page.clock.pauseAt(new Date("2027-01-11T14:10+01:00"));
    await clickButton(page, "Start");
    await page.clock.runFor(100);
    const exhaled = await sampleDisc();
    await page.clock.runFor(2400);
    return { exhaled, inhaled: await sampleDisc() };
};

test("the circle grows during an inhale", async ({ page }) => {
    const { exhaled, inhaled } = await sampleFirstInhale(page);

    expect(inhaled.width / exhaled.width).toBeCloseTo(1.6, 1);
});

test("with Reduce Motion the circle brightens at a constant size", async ({ page }) => {
    await page.emulateMedia({ reducedMotion: "reduce" });

    const { exhaled, inhaled } = await sampleFirstInhale(page);

    expect(inhaled.width).toBe(exhaled.width);
    expect(inhaled.opacity - exhaled.opacity).toBeCloseTo(0.3, 1);
});
