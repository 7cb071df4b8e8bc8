const { colord, extend } = require("colord");
const mixPlugin = require("colord/plugins/mix");

const { BLUE, CORAL, GOLD, PINK, TEAL, VIOLET } = require("./colors");
const { createGradient } = require("./svg");

extend([mixPlugin]);

const ACCENT_COLORS = [CORAL, GOLD, TEAL, PINK, BLUE, VIOLET];

const getAccentColor = (index) => ACCENT_COLORS[index % ACCENT_COLORS.length];

const mixColors = (start, end, fraction) => colord(start).mix(end, fraction).toHex();

const lightenColor = (color, fraction = 0.25) => mixColors(color, "#fffaf0", fraction);

const darkenColor = (color, fraction = 0.2) => mixColors(color, "#2a1245", fraction);

const applyAlpha = (color, alpha) => colord(color).alpha(alpha).toRgbString();

const createVerticalFill = (...stops) =>
    createGradient("linearGradient", { x2: 0, y2: 1 }, stops);

/** Fades downward from `color` to transparent. */
const createFade = (color) => createVerticalFill(color, applyAlpha(color, 0));

/** Shades `color` as a solid that is lit from the upper left. */
const createShading = (color) =>
    createGradient("linearGradient", { x2: 1, y2: 0.7 }, [
        lightenColor(color, 0.2),
        color,
        darkenColor(color, 0.16)
    ]);

const createGlow = (color) =>
    createGradient(
        "radialGradient",
        {},
        [1, 0.55, 0.24, 0.07, 0].map((alpha) => applyAlpha(color, alpha))
    );

module.exports = {
    applyAlpha,
    createFade,
    createGlow,
    createShading,
    createVerticalFill,
    darkenColor,
    getAccentColor,
    lightenColor,
    mixColors
};
