import sharp from "sharp";

import { getContrastRatio } from "../../src/theme/colorMath";
import { createAlarmFixture } from "../support/fixtures";
import { expect, openApp, test } from "./support/appPage";

const SCENE_TIMES = ["05:48", "08:48", "12:48", "16:48", "19:48", "22:48"];
const VIEWPORTS = [
    { width: 320, height: 568 },
    { width: 390, height: 844 },
    { width: 844, height: 390 },
    { width: 1180, height: 820 }
];
const MIN_LARGE_FONT_SIZE = 24;

/** Runs in the page. The box excludes the line's leading, where no glyph is drawn. */
const measureTexts = (elements) =>
    elements.map((element) => {
        const { color, fontSize } = getComputedStyle(element);
        const { left, top, width, height } = element.getBoundingClientRect();
        const box = { left, top: top + height * 0.2, width, height: height * 0.6 };
        return { text: element.textContent, color, fontSize: parseFloat(fontSize), box };
    });

const getLowestContrast = ({ color, box }, { data, info }) => {
    let lowestContrast = Infinity;
    for (let y = Math.ceil(box.top); y < box.top + box.height; y += 2) {
        for (let x = Math.ceil(box.left); x < box.left + box.width; x += 4) {
            const [r, g, b] = data.subarray((y * info.width + x) * info.channels);
            lowestContrast = Math.min(
                lowestContrast,
                getContrastRatio(color, { r, g, b })
            );
        }
    }
    return lowestContrast;
};

const findLowContrastTexts = async (page) => {
    const texts = await page
        .getByTestId("home-backdrop")
        .getByText(/./)
        .evaluateAll(measureTexts);
    const screenshot = await page.screenshot({
        style: "* { color: transparent !important }"
    });
    // The median filter removes stars, which are narrower than a glyph.
    const background = await sharp(screenshot)
        .median(5)
        .raw()
        .toBuffer({ resolveWithObject: true });

    expect(texts.length).toBeGreaterThan(10);
    return texts
        .map((text) => ({ ...text, contrast: getLowestContrast(text, background) }))
        .filter(
            ({ contrast, fontSize }) =>
                contrast < (fontSize >= MIN_LARGE_FONT_SIZE ? 3 : 4.5)
        );
};

// axe-core cannot judge text on a gradient, so these tests read the pixels behind it.
for (const time of SCENE_TIMES) {
    test(`Home's text meets WCAG AA on the scenery at ${time}`, async ({ page }) => {
        await openApp(page, {
            time: `2027-01-11T${time}`,
            collections: {
                alarms: [createAlarmFixture()],
                settings: { lastLat: 53.55, lastLon: 9.99, placeName: "Hamburg" }
            }
        });

        for (const viewport of VIEWPORTS) {
            await page.setViewportSize(viewport);
            await page.reload();
            await page.getByText(time).waitFor();

            expect
                .soft(await findLowContrastTexts(page), `width ${viewport.width}`)
                .toEqual([]);
        }
    });
}
