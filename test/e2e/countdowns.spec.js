import sharp from "sharp";

import { TEXT_AREA } from "../../src/domain/countdowns/cardLayout";
import {
    LONG_TEXT_COUNTDOWNS,
    createCountdownFixture
} from "../support/countdownFixtures";
import { clickButton, expect, openApp, test } from "./support/appPage";

const DEFAULT_DESIGN_PATH = "assets/countdowns/101.webp";
const VALUE_REGION = { left: 60, top: 140, width: 400, height: 160 };
const ILLUSTRATION_REGION = { left: 0, top: 450, width: 1080, height: 360 };
const CHANNEL_TOLERANCE = 24;

test.use({ deviceScaleFactor: 3 });

/** Returns the fraction of `region` in which `imagePath` differs from the bare design. */
const getChangedFraction = async (imagePath, region) => {
    const [actual, design] = await Promise.all(
        [imagePath, DEFAULT_DESIGN_PATH].map((path) =>
            sharp(path).extract(region).removeAlpha().raw().toBuffer()
        )
    );
    const changed = actual.filter(
        (value, index) => Math.abs(value - design[index]) > CHANNEL_TOLERANCE
    );
    return changed.length / actual.length;
};

test("Share captures the design and its text in a PNG 1080 pixels wide", async ({
    page
}, testInfo) => {
    const imagePath = testInfo.outputPath("countdown.png");
    await openApp(page, { route: "/countdowns" });
    await clickButton(page, "Add countdown");
    await page.getByRole("textbox", { name: "Title" }).fill("Madeira");
    await clickButton(page, /^Date/);
    await page.getByRole("checkbox", { name: "Thursday 21 January 2027" }).click();
    await clickButton(page, "Save");
    await expect(page.getByRole("button", { name: /^Madeira, 10 days/ })).toBeVisible();

    const download = page.waitForEvent("download");
    await clickButton(page, "Share Madeira");
    await (await download).saveAs(imagePath);

    expect(await sharp(imagePath).metadata()).toMatchObject({
        format: "png",
        width: 1080,
        height: 810
    });
    expect(await getChangedFraction(imagePath, ILLUSTRATION_REGION)).toBeLessThan(0.01);
    expect(await getChangedFraction(imagePath, VALUE_REGION)).toBeGreaterThan(0.05);
});

test("dragging a card to the left deletes it", async ({ page }) => {
    await openApp(page, {
        route: "/countdowns",
        collections: { countdowns: [createCountdownFixture()] }
    });
    await page.getByRole("button", { name: /^Madeira/ }).hover();

    await page.mouse.down();
    await page.mouse.move(10, 200, { steps: 20 });
    await page.mouse.up();

    await expect(page.getByText("No countdowns yet")).toBeVisible();
});

const measureTextArea = (element) => ({
    aspectRatio: element.offsetWidth / element.offsetHeight,
    // Glyphs may overhang their line by a few pixels; a clipped line is higher than that.
    isClipped: [...element.querySelectorAll("*")].some(
        (line) =>
            line.scrollWidth > line.clientWidth ||
            line.scrollHeight > line.clientHeight + 6
    )
});

test("the longest titles and values fit the text area without clipping", async ({
    page
}) => {
    await page.setViewportSize({ width: 820, height: 1180 });
    await openApp(page, {
        route: "/countdowns",
        collections: { countdowns: LONG_TEXT_COUNTDOWNS }
    });
    const textAreas = page.getByTestId("countdown-text");
    await expect(textAreas).toHaveCount(LONG_TEXT_COUNTDOWNS.length);

    for (const textArea of await textAreas.all()) {
        const text = await textArea.textContent();
        const { aspectRatio, isClipped } = await textArea.evaluate(measureTextArea);

        expect(isClipped, text).toBe(false);
        expect(aspectRatio, text).toBeGreaterThanOrEqual(
            TEXT_AREA.width / TEXT_AREA.height
        );
    }
});
