import fs from "node:fs";
import path from "node:path";
import sharp from "sharp";

import { CARD_SIZE, IMAGE_SIZE, TEXT_AREA } from "@/domain/countdowns/cardLayout";
import { DESIGNS, DESIGN_FAMILIES } from "@/domain/countdowns/designs";
import { getContrastRatio } from "@/theme/colorMath";

const PIXELS_PER_UNIT = IMAGE_SIZE.width / CARD_SIZE.width;
const TEXT_REGION = Object.fromEntries(
    Object.entries(TEXT_AREA).map(([name, length]) => [name, length * PIXELS_PER_UNIT])
);
const BYTES_PER_PIXEL = 3;

const getImagePath = ({ id }) =>
    path.join(__dirname, `../../assets/countdowns/${id}.webp`);

const readTextAreaColors = async (design) => {
    const pixels = await sharp(getImagePath(design))
        .extract(TEXT_REGION)
        .raw()
        .toBuffer();
    const byteCount = pixels.length;
    const rgbValues = new Set();
    for (let offset = 0; offset < byteCount; offset += BYTES_PER_PIXEL) {
        rgbValues.add(pixels.readUIntBE(offset, BYTES_PER_PIXEL));
    }
    return [...rgbValues].map((value) => `#${value.toString(16).padStart(6, "0")}`);
};

test("there are 12 families of 10 designs", () => {
    const designCounts = DESIGN_FAMILIES.map(
        (name) => DESIGNS.filter(({ family }) => family === name).length
    );

    expect(designCounts).toEqual(Array(12).fill(10));
});

test.each(["id", "name"])("each design has its own %s", (field) => {
    expect(new Set(DESIGNS.map((design) => design[field])).size).toBe(120);
});

test("each design has a bundled image", () => {
    expect(DESIGNS.filter(({ source }) => source === undefined)).toEqual([]);
});

test("the images total less than 5 MB", () => {
    const totalBytes = DESIGNS.reduce(
        (sum, design) => sum + fs.statSync(getImagePath(design)).size,
        0
    );

    expect(totalBytes).toBeLessThan(5_000_000);
});

test.each(DESIGNS)(
    "design $id has a contrast of 4.5:1 at each pixel of the text area",
    async (design) => {
        const colors = await readTextAreaColors(design);

        const ratios = colors.map((color) => getContrastRatio(color, design.textColor));

        expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    }
);
