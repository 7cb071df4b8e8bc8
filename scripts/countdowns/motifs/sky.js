const { CORAL, CREAM, GOLD, TEAL, VIOLET, WHITE } = require("../colors");
const { createBand, createMotif, repeatLayer } = require("../layers");
const paint = require("../paint");
const { drawCircle, drawLine, drawPath } = require("../shapes");
const symbols = require("./symbols");

const drawSun = createMotif(({ horizon, color = CREAM }) => [
    symbols.drawGlow(0, 0, { radius: 72, color: horizon }),
    drawCircle(0, 0, 34, color, 0.14),
    drawCircle(0, 0, 26, color)
]);

const CRATERS = [
    [-10, -9, 6],
    [9, 7, 8],
    [-9, 13, 3.5],
    [11, -14, 3],
    [-20, 3, 2.5]
];

const drawMoon = createMotif(() => [
    symbols.drawGlow(0, 0, { radius: 62, color: CREAM, opacity: 0.7 }),
    drawCircle(0, 0, 28, CREAM),
    CRATERS.map(([x, y, radius]) => drawCircle(x, y, radius, "#d8c6b4", 0.5))
]);

const drawCrescent = createMotif(({ color = CREAM }) => [
    symbols.drawGlow(0, 0, { radius: 50, color, opacity: 0.3 }),
    drawPath("M4-28A28 28 0 1 0 26 12A23 23 0 0 1 4-28Z", color)
]);

const drawCloud = createMotif(({ middle, color = WHITE }) =>
    drawPath(
        "M-38 0A10 10 0 0 1-33-19A14 14 0 0 1-14-27A19 19 0 0 1 21-23A12 12 0 0 1 36-16A8 8 0 0 1 38 0Z",
        paint.createVerticalFill(color, paint.mixColors(color, middle, 0.35))
    )
);

const drawCloudBank = createBand(({ far, horizon, getRandom }) =>
    repeatLayer(3, (row, depth) => {
        const color = paint.mixColors(
            far,
            paint.lightenColor(horizon, 0.6),
            0.4 + depth * 0.6
        );
        return repeatLayer(11, (index) =>
            drawCircle(
                index * 38 - row * 12,
                32 + row * 26 + getRandom(-7, 7),
                getRandom(27, 38),
                color
            )
        );
    })
);

const drawBird = createMotif(({ color }) =>
    drawPath("M-9-3Q-3-6 0 0Q4-7 10-5Q4-4 0 3Q-3-3-9-3Z", color)
);

const drawFlock = createMotif(({ near, color = near }) => [
    drawBird(0, 0, { color }),
    drawBird(22, -12, { color, scale: 0.7, angle: -10 }),
    drawBird(30, 8, { color, scale: 0.55, angle: 8 })
]);

const drawRainbow = createMotif(({ colors = [CORAL, GOLD, CREAM, TEAL, VIOLET] }) =>
    colors.map((color, index) => {
        const radius = 70 - index * 11;
        return drawLine(`M${-radius} 0V-20A1 1 0 0 1 ${radius}-20V0`, color, 10);
    })
);

const drawAurora = createMotif(({ color = "#6dffc0", getRandom }) => {
    const transparent = paint.applyAlpha(color, 0);
    const fill = paint.createVerticalFill(
        [0, paint.applyAlpha(VIOLET, 0)],
        [0.55, paint.applyAlpha(color, 0.3)],
        [0.92, color],
        [1, transparent]
    );
    return repeatLayer(260, (index, fraction) => {
        const bottom = Math.sin(fraction * 13) * 11 - fraction ** 2.5 * 125;
        const height = (22 + fraction ** 2 * 100) * getRandom(0.8, 1.1);
        return drawPath(
            `M${index * 1.4} ${bottom}h5v${-height}h-5Z`,
            fill,
            0.05 + fraction * 0.3
        );
    });
});

module.exports = {
    drawAurora,
    drawCloud,
    drawCloudBank,
    drawCrescent,
    drawFlock,
    drawMoon,
    drawRainbow,
    drawSun
};
