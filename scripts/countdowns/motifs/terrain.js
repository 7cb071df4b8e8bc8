const { CREAM, SNOW, WHITE } = require("../colors");
const {
    clipLayer,
    createBand,
    createMotif,
    repeatLayer,
    transformLayer
} = require("../layers");
const paint = require("../paint");
const { drawLine, drawPath, drawRect } = require("../shapes");

const BOTTOM_EDGE = "V270H-5Z";

/** Sums three sine waves; `roughness` weights the two short ones. */
const createProfile = ({ amplitude, roughness, getRandom }) => {
    const phase = getRandom(0, 100);
    const points = repeatLayer(124, (index) => {
        const x = index * 3 - 5;
        const detail =
            Math.abs(Math.sin(x / 31 + phase * 2)) * 1.2 +
            Math.sin(x / 7 + phase) * 0.12 -
            0.7;
        return [x, amplitude * (Math.sin(x / 62 + phase) + roughness * detail)];
    });
    return `M${points.join(" ")}${BOTTOM_EDGE}`;
};

const drawRidges = createBand(
    ({ far, near, count = 4, gap = 17, amplitude = 8, roughness = 1.2, getRandom }) =>
        repeatLayer(count, (index, depth) =>
            transformLayer(
                `translate(0 ${index * gap})`,
                drawPath(
                    createProfile({ amplitude, roughness, getRandom }),
                    paint.mixColors(far, near, depth)
                )
            )
        )
);

const drawHills = (y, options) => drawRidges(y, { count: 3, roughness: 0, ...options });

const drawSnowfield = (y) =>
    drawHills(y, { far: "#a9bde6", near: SNOW, amplitude: 6, gap: 14 });

const drawFloor = createBand(({ far, near, color = far }) => [
    drawRect(0, 0, 360, 110, paint.createVerticalFill(color, near)),
    drawLine("M0 0H360", WHITE, 0.8, { opacity: 0.18 })
]);

/** The origin is the summit. */
const drawPeak = createMotif(({ far, near, horizon, getRandom }) => {
    const createEdge = (slope) =>
        repeatLayer(8, (index) => [
            (index + 1) * 20 * slope + getRandom(-6, 6),
            (index + 1) * 20
        ]);
    const outline = `M${createEdge(-0.9).reverse().join(" ")} 0 0 ${createEdge(0.85).join(" ")}Z`;
    const snowLine = repeatLayer(13, (index) => [
        60 - index * 10,
        (index % 2 ? 47 : 33) + getRandom(-6, 6)
    ]);

    return clipLayer(outline, [
        drawPath(
            outline,
            paint.createVerticalFill(paint.mixColors(far, near, 0.45), far)
        ),
        drawPath(`M-60-5H60L${snowLine.join(" ")}Z`, paint.lightenColor(horizon, 0.75)),
        drawPath(`M0 0L${createEdge(-0.15).join(" ")}H-160V0Z`, near, 0.33)
    ]);
});

const drawVolcano = createMotif(({ far, near }) => {
    const outline = "M-170 125Q-55 85-15 2L-5 4 4 1 14 3Q55 85 170 125Z";
    return clipLayer(outline, [
        drawPath(outline, paint.createVerticalFill(near, far)),
        drawPath("M-50 0H50L38 46 24 36 20 54 8 39-1 57-9 38-22 51-23 35-42 48Z", CREAM),
        drawPath("M4 0Q18 80 70 125H170V0Z", near, 0.16)
    ]);
});

/** The origin is the middle of the flat top. */
const drawCliff = createMotif(({ far, near }) => [
    drawPath(
        "M-78 110L-64 62-54 52-50 22-40 14-44 2-20-1H30L90 6V110Z",
        paint.mixColors(far, near, 0.85)
    ),
    drawPath(
        "M-44 2L-20 6-26 34-40 52-42 84-58 110H-78L-64 62-54 52-50 22-40 14Z",
        far,
        0.35
    )
]);

const drawMesa = createMotif(({ far, near }) => [
    drawPath(
        "M-70 0L-36-28-33-76-24-82H4L9-74 11-44H16L18-70H25L29-28 68 0Z",
        paint.mixColors(far, near, 0.45)
    ),
    drawPath("M-70 0L-36-28-33-76-24-82H-15L-18-30-28 0Z", near, 0.35),
    drawLine("M-32-58H8M-33-47H9M-34-29H27", near, 1, { opacity: 0.2 })
]);

module.exports = {
    drawCliff,
    drawFloor,
    drawHills,
    drawMesa,
    drawPeak,
    drawRidges,
    drawSnowfield,
    drawVolcano
};
