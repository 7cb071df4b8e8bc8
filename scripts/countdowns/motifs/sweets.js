const {
    BROWN,
    CORAL,
    CREAM,
    GOLD,
    GREEN,
    NAVY,
    PINK,
    RED,
    SNOW,
    TEAL,
    WHITE
} = require("../colors");
const {
    clipLayer,
    createMotif,
    mirrorLayer,
    repeatLayer,
    repeatRadially
} = require("../layers");
const paint = require("../paint");
const { drawCircle, drawEllipse, drawLine, drawPath, drawRect } = require("../shapes");
const outdoors = require("./outdoors");
const plants = require("./plants");
const symbols = require("./symbols");

const drawCandle = createMotif(({ color = TEAL, height = 24 }) => [
    drawRect(-3, -height, 6, height, color, 1.5),
    repeatLayer(Math.floor(height / 7), (index) =>
        drawLine(`M-2.2 ${-3 - index * 7}l4.4-2.5`, CREAM, 1.4)
    ),
    outdoors.drawFlame(0, -height - 1, { scale: 0.7 })
]);

const drawCakeTier = createMotif(({ width, color, icingColor = CREAM }) => [
    drawRect(-width / 2, -36, width, 36, paint.createShading(color), 5),
    drawRect(-width / 2, -13, width, 4, paint.lightenColor(color, 0.5)),
    drawPath(
        `M${-width / 2}-32q0-5 5-5h${width - 10}q5 0 5 5v5${"v3a4 4 0 0 1-8 0v-2a4 4 0 0 0-8 0v-1".repeat(Math.floor(width / 16))}v4a4 4 0 0 1-8 0Z`,
        icingColor
    )
]);

const drawCakeStand = createMotif(() => [
    symbols.drawShadow(0, 0, { radius: 52 }),
    drawPath("M-24 0Q-6-4-6-15H6Q6-4 24 0Z", paint.createShading(SNOW)),
    drawRect(-62, -19, 124, 5, SNOW, 2.5)
]);

const drawBirthdayCake = createMotif(() => [
    drawCakeStand(0, 0),
    drawCakeTier(0, -19, { width: 104, color: PINK }),
    drawCakeTier(0, -56, { width: 72, color: CORAL }),
    repeatLayer(4, (index) =>
        drawCandle(index * 16 - 24, -93, { color: paint.getAccentColor(index + 1) })
    )
]);

const drawWeddingCake = createMotif(() => [
    drawCakeStand(0, 0),
    [104, 72, 40].map((width, index) =>
        drawCakeTier(0, -19 - index * 36, { width, color: "#fbe3cf", icingColor: WHITE })
    ),
    plants.drawFlowerCluster(-30, -56, { scale: 0.7 }),
    plants.drawFlowerCluster(22, -92, { scale: 0.55, color: CORAL }),
    plants.drawFlowerCluster(38, -25, { scale: 0.55 }),
    symbols.drawHeart(0, -139, { scale: 0.55, color: GOLD })
]);

const drawSprinkles = createMotif(({ getRandom }) =>
    repeatLayer(12, (index) =>
        drawLine(
            `M${(index % 6) * 7 - 18} ${getRandom(-9, 9)}l${getRandom(-2, 2)} 1.6`,
            paint.getAccentColor(index),
            1.6
        )
    )
);

const drawCherry = createMotif(() => [
    drawLine("M0-4Q1-13 7-16", GREEN, 1.2),
    drawCircle(0, 0, 6.5, paint.createShading(RED)),
    drawCircle(-2, -2, 1.5, WHITE, 0.7)
]);

const drawCupcake = createMotif(({ color, icingColor = CREAM }) => [
    symbols.drawShadow(0, 0, { radius: 32 }),
    drawPath("M-29-34H29L21 0H-21Z", paint.createShading(color)),
    drawLine(
        "M-18-32L-13-2M-6-32L-4-2M6-32L4-2M18-32L13-2",
        paint.darkenColor(color),
        1.2
    ),
    drawRect(-33, -48, 66, 18, paint.createShading(icingColor), 9),
    drawRect(-25, -61, 50, 17, paint.createShading(icingColor), 8.5),
    drawRect(-15, -71, 30, 14, paint.createShading(icingColor), 7),
    drawSprinkles(0, -48),
    drawCherry(0, -76)
]);

const drawIceCream = createMotif(({ colors }) => {
    const cone = "M0 0L-22-62H22Z";
    return [
        drawPath(cone, paint.createShading("#e6ac62")),
        clipLayer(
            cone,
            repeatLayer(9, (index) =>
                mirrorLayer(drawLine(`M-30 ${10 - index * 10}l60-40`, BROWN, 0.8))
            )
        ),
        colors.map((color, index) =>
            drawPath(
                `M-24 ${-68 - index * 27}a24 26 0 0 1 48 0a6 6 0 0 1-6 10q-5 4-11 0q-7 6-14 0q-6 4-11 0a6 6 0 0 1-6-10Z`,
                paint.createShading(color)
            )
        ),
        drawSprinkles(0, -49 - colors.length * 27, { scale: 0.85 }),
        drawCherry(0, -71 - colors.length * 27)
    ];
});

const drawDoughnut = createMotif(({ color }) => [
    drawLine("M0-25A25 25 0 1 0 .1-25", "#e0a25c", 29),
    repeatRadially(11, () => drawCircle(0, -25, 11.5, color)),
    repeatRadially(17, (index) =>
        drawLine(
            `M0 ${-19 - (index % 3) * 5}l${index % 2 ? 3 : -2}-2`,
            index % 2 ? WHITE : paint.getAccentColor(index / 2),
            1.8
        )
    )
]);

const drawGingerbread = createMotif(() => [
    drawLine("M-32-62L0-58 32-62M-17-10L-6-42V-58H6V-42L17-10", "#c47f45", 22),
    drawCircle(0, -88, 23, "#c47f45"),
    mirrorLayer([
        drawCircle(8, -92, 2.6, NAVY),
        drawCircle(14, -84, 3.4, CORAL, 0.7),
        drawLine("M31-71q-4 3 0 6t0 6t0 6M7-13q2-5 6-2t6-3t6-2", CREAM, 1.8)
    ]),
    drawLine("M-8-82Q0-74 8-82", CREAM, 2.2),
    symbols.drawBow(0, -65, { scale: 0.5 }),
    [-49, -38].map((y) => drawCircle(0, y, 3.2, CREAM))
]);

const drawCandyCane = createMotif(() => {
    const outline =
        "M-5 0V-80A22 22 0 0 1 39-80A5 5 0 0 1 29-80A12 12 0 0 0 5-80V0A5 5 0 0 1-5 0Z";
    return [
        drawPath(outline, WHITE),
        clipLayer(
            outline,
            repeatLayer(9, (index) => drawLine(`M-10 ${8 - index * 14}l60-30`, RED, 6))
        )
    ];
});

const drawMug = createMotif(({ color = RED }) => [
    drawLine("M-8-58q-7-8 0-16t0-16M8-58q-7-8 0-16", WHITE, 2.4, { opacity: 0.45 }),
    drawLine("M22-40C44-42 44-12 20-12", paint.darkenColor(color, 0.12), 6),
    drawPath("M-25-50H25V-12Q25 0 12 0H-12Q-25 0-25-12Z", paint.createShading(color)),
    drawEllipse(0, -50, 25, 4.5, CREAM),
    drawEllipse(0, -49.5, 21, 3, BROWN),
    symbols.drawHeart(0, -23, { scale: 0.45, color: CREAM })
]);

module.exports = {
    drawBirthdayCake,
    drawCandle,
    drawCandyCane,
    drawCupcake,
    drawDoughnut,
    drawGingerbread,
    drawIceCream,
    drawMug,
    drawWeddingCake
};
