const { BROWN, CORAL, CREAM, GOLD, NAVY, RED, SAND, WHITE } = require("../colors");
const { createMotif, mirrorLayer, repeatLayer, transformLayer } = require("../layers");
const paint = require("../paint");
const { drawCircle, drawEllipse, drawLine, drawPath, drawRect } = require("../shapes");
const symbols = require("./symbols");

const drawCap = createMotif(({ color = NAVY }) => [
    drawPath("M-30-28H30V-6Q0 8-30-6Z", paint.darkenColor(color, 0.4)),
    drawPath("M-58-32L0-12 58-32V-29L0-9-58-29Z", paint.lightenColor(color, 0.35)),
    drawPath("M-58-32L0-52 58-32 0-12Z", paint.createShading(color)),
    drawLine("M0-32L40-25V-6", GOLD, 1.8),
    drawEllipse(0, -32, 4, 2.4, GOLD),
    drawPath("M38-8H42L46 10H34Z", GOLD)
]);

const drawDiploma = createMotif(() => [
    drawRect(-66, -12, 132, 24, paint.createVerticalFill(WHITE, CREAM, SAND), 5),
    drawEllipse(64, 0, 7, 12, SAND),
    drawLine("M64 0q3-4 0-7q-5 2-4 9t6 6", BROWN, 1),
    drawRect(-6, -12.5, 12, 25, RED),
    symbols.drawBow(0, 0, { scale: 1.1 })
]);

const drawBookStack = createMotif(({ count, getRandom }) => [
    symbols.drawShadow(0, 0, { radius: 66 }),
    repeatLayer(count, (index) =>
        transformLayer(
            `translate(${getRandom(-7, 7)} ${-index * 19}) scale(${(index % 2 ? -1 : 1) * (1 - index * 0.05)} 1)`,
            [
                drawPath(
                    "M54-19H-46A9.5 9.5 0 0 0-46 0H54V-3H51V-16H54Z",
                    paint.darkenColor(
                        paint.getAccentColor(index * 2 + Math.floor(index / 3)),
                        0.1
                    )
                ),
                drawPath("M51-15.5H-43A6 6 0 0 0-43-3.5H51Z", CREAM),
                drawLine("M-36-11.5H50M-24-7.5H50", SAND, 0.9)
            ]
        )
    )
]);

const drawOpenBook = createMotif(() =>
    mirrorLayer([
        drawPath("M0 4Q40-4 88 2L74-42H0Z", RED),
        drawPath("M0 0Q36-12 82-3L68-50Q30-60 0-44Z", paint.createShading(CREAM)),
        repeatLayer(4, (row) =>
            drawLine(`M10 ${row * 9 - 39}q24-10 ${50 + row * 3}-3`, BROWN, 1.2, {
                opacity: 0.45
            })
        )
    ])
);

const drawTrophy = createMotif(() => [
    symbols.drawShadow(0, 0),
    mirrorLayer(drawLine("M32-110H52Q54-78 22-72", "#e8a33d", 6)),
    drawPath(
        "M-36-122H36C36-80 24-62 6-56Q4-34 20-26H-20Q-4-34-6-56C-24-62-36-80-36-122Z",
        paint.createShading(GOLD)
    ),
    drawLine("M-37-122H37", "#ffe9a3", 5),
    symbols.drawStar(0, -94, { color: CREAM, scale: 1.3 }),
    drawRect(-32, -27, 64, 27, paint.createShading(BROWN), 3),
    drawRect(-17, -19, 34, 11, GOLD, 2)
]);

const drawMedal = createMotif(() => [
    drawPath("M-12-36L-58-190H-28L12-36Z", paint.darkenColor(RED)),
    drawPath("M-12-36L28-190H58L12-36Z", RED),
    drawLine("M0-38L43-190", CREAM, 6),
    drawRect(-14, -42, 28, 8, "#e8a33d", 3),
    drawCircle(0, 0, 38, paint.createShading(GOLD)),
    drawCircle(0, 0, 29, "#e8a33d"),
    symbols.drawStar(0, 0, { scale: 1.9, color: "#ffe9a3" })
]);

const drawOwl = createMotif(() => [
    drawEllipse(0, -42, 35, 42, paint.createShading(BROWN)),
    drawEllipse(0, -26, 22, 24, SAND),
    drawLine("M-12-30q4 5 8 0q4 5 8 0q4 5 8 0M-8-19q4 5 8 0q4 5 8 0", BROWN, 1.2),
    mirrorLayer([
        drawPath("M32-52Q46-26 28-8Q20-30 32-52Z", paint.darkenColor(BROWN, 0.3)),
        drawCircle(14, -57, 14, CREAM),
        drawCircle(13, -56, 6.5, NAVY),
        drawCircle(15, -58, 2, WHITE),
        drawLine("M8-2v4M13-2v4", GOLD, 3.4)
    ]),
    drawPath("M-5-49H5L0-39Z", CORAL),
    drawCap(2, -74, { scale: 0.72, angle: 6 })
]);

const drawPencil = createMotif(({ color }) => [
    drawPath("M0 0L10 26H-10Z", SAND),
    drawPath("M0 0L3.8 10H-3.8Z", color),
    drawPath("M-10 26q3-5 6.5 0q3.5-5 7 0q3.5-5 6.5 0V240H-10Z", color),
    drawPath("M3.5 26q3.5-5 6.5 0V240H3.5Z", NAVY, 0.18),
    drawPath("M-10 26q3-5 6.5 0V240H-10Z", WHITE, 0.22)
]);

const drawPaperPlane = createMotif(() => [
    drawLine("M-26 26C-50 70-110 112-130 86S-80 62-100 100S-220 120-300 96", WHITE, 1.6, {
        dashes: "4 7"
    }),
    drawPath("M44-28L-18 6-16 32 2 14Z", "#b9c4de"),
    drawPath("M44-28L-46-6-20 8ZM44-28L-10 12 20 28Z", WHITE)
]);

const drawStaircase = createMotif(() =>
    repeatLayer(6, (index) => [
        drawRect(
            index * 52,
            -20 - index * 22,
            53,
            160,
            paint.createShading(paint.getAccentColor(index))
        ),
        drawRect(index * 52 - 2, -22 - index * 22, 55, 5, CREAM, 2)
    ])
);

module.exports = {
    drawBookStack,
    drawCap,
    drawDiploma,
    drawMedal,
    drawOpenBook,
    drawOwl,
    drawPaperPlane,
    drawPencil,
    drawStaircase,
    drawTrophy
};
