import { colord } from "colord";

import { getContrastRatio } from "@/theme/colorMath";
import { getSunrisePalette, getSunriseRingColors } from "@/theme/sunrise";

const PROGRESS_VALUES = Array.from({ length: 201 }, (_, index) => index / 200);

test("the sky's hue rises linearly from 0 to 50", () => {
    const hueErrors = PROGRESS_VALUES.map((progress) =>
        Math.abs(colord(getSunrisePalette(progress).sky[1]).hue() - 50 * progress)
    );

    expect(Math.max(...hueErrors)).toBeLessThan(1);
});

test("the large text keeps a contrast of 3:1 throughout", () => {
    const ratios = PROGRESS_VALUES.flatMap((progress) =>
        getSunrisePalette(progress)
            .sky.slice(0, 2)
            .map((skyColor) =>
                getContrastRatio(getSunriseRingColors(progress).text, skyColor)
            )
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(3);
});

test("the controls keep a contrast of 4.5:1 throughout", () => {
    const ratios = PROGRESS_VALUES.map(getSunriseRingColors).flatMap(
        ({ button, onButton, track, onTrack }) => [
            getContrastRatio(button, onButton),
            getContrastRatio(track, onTrack)
        ]
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
});
