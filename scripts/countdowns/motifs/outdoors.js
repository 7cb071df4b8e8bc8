const {
    BROWN,
    CORAL,
    CREAM,
    GOLD,
    NAVY,
    RED,
    TEAL,
    VIOLET,
    WHITE
} = require("../colors");
const { createBand, createMotif, mirrorLayer, repeatLayer } = require("../layers");
const paint = require("../paint");
const { drawCircle, drawLine, drawPath, drawRect } = require("../shapes");
const symbols = require("./symbols");

const drawTent = createMotif(() => [
    symbols.drawGlow(0, -14, { radius: 80, color: CORAL, opacity: 0.55 }),
    drawPath("M-12-48L34-43 62 0H20Z", paint.createShading(CORAL)),
    drawPath("M-46 0L-12-48 22 0Z", GOLD),
    drawPath("M-26 0Q-15-16-12-38Q-9-16 2 0Z", CREAM),
    drawLine("M-12-48L-62 1M34-43L76 1", CREAM, 0.6, { opacity: 0.6 })
]);

const drawFlame = createMotif(() => [
    symbols.drawGlow(0, -8, { radius: 24, opacity: 0.65 }),
    drawPath("M0 0C-9-2-6-11 0-20C6-11 9-2 0 0Z", paint.createVerticalFill(GOLD, CORAL)),
    drawPath("M0-1C-4-2-3-6 0-11C3-6 4-2 0-1Z", CREAM)
]);

const drawCampfire = createMotif(() => [
    drawLine("M-13 3L13-3M-13-3L13 3", BROWN, 4),
    mirrorLayer(drawFlame(4, -2, { angle: 22, scale: 0.85 })),
    drawFlame(0, -2, { scale: 1.4 })
]);

const drawFlag = createMotif(({ color = RED }) => [
    drawPath("M0-32Q7-36 13-32T26-32V-18Q19-14 13-18T0-18Z", paint.createShading(color)),
    drawLine("M0 2V-34", CREAM, 1.5)
]);

const drawHiker = createMotif(({ near }) => [
    drawRect(2, -40, 11, 19, CORAL, 4),
    drawLine("M0-22L-7-13-8-1M1-22L4-11 9-1", near, 4.5),
    drawLine("M-1-36L1-23", near, 9),
    drawLine("M-2-35L-8-28-15-30", near, 3.2),
    drawLine("M-15-34L-18 0M-9-48H4", near, 1.3),
    drawCircle(-2.5, -46.5, 4.4, near)
]);

const drawSkier = createMotif(() => [
    drawLine("M-26-4Q-24 0-18 0H24", GOLD, 2.4),
    drawLine("M8-24L-4-15 1-3", NAVY, 6.5),
    drawLine("M7-26L-6-36", RED, 11),
    drawLine("M-6-35L-8-26-17-25", paint.darkenColor(RED), 4),
    drawLine("M-17-25L22-14", NAVY, 1),
    drawCircle(-14, -43, 5.4, NAVY),
    drawLine("M-18-42H-14", GOLD, 2.6)
]);

const drawSkiSlope = createBand(() => [
    drawPath("M0 120Q190 100 360 0V200H0Z", paint.createVerticalFill(WHITE, "#b5cdf0")),
    drawLine("M360 22C300 44 350 62 276 84M360 27C308 47 356 66 278 88", "#a3bce6", 1.2)
]);

const drawCableCar = createMotif(() => [
    drawLine("M-300 215L120-86", NAVY, 1.2),
    drawLine("M-7 5L7-5M0 0Q7 12 0 24", NAVY, 3),
    drawRect(-24, 22, 48, 46, paint.createShading(RED), 12),
    repeatLayer(3, (index) => drawRect(-19 + index * 13.3, 30, 11.4, 17, "#d6f0fa", 3)),
    drawLine("M-22 54H22", CREAM, 2.4)
]);

const drawDeer = createMotif(({ near, color = near }) => [
    drawPath(
        "M-20-44L-22-58-32-59-33-63-23-70-17-70-9-75-12-67Q-9-52 0-50L22-49Q28-50 32-55L30-44Q32-34 27-27L30-18 28 0H25L25-17 17-29Q4-26-8-29L-10 0H-13L-15-30Q-20-35-20-44Z",
        color
    ),
    drawLine("M-7-31L-3-16-4-1M20-30L20-17 16-1", color, 2.6),
    drawLine(
        "M-21-70Q-30-80-27-94M-26-79L-34-84M-27-86L-21-92M-18-70Q-8-80-9-95M-12-78L-3-82M-10-86L-15-92",
        color,
        1.7
    )
]);

const drawSignpost = createMotif(() => {
    const drawSign = createMotif(({ color }) => [
        drawPath("M-30-10H28L40 0 28 10H-30Z", paint.createShading(color)),
        drawLine("M-20 0H4M11 0H22", CREAM, 3)
    ]);
    return [
        drawRect(-4, -130, 8, 134, paint.createShading(BROWN), 3),
        drawSign(0, -112, { color: CORAL, angle: -7 }),
        drawSign(0, -85, { color: TEAL, angle: -4, isFlipped: true }),
        drawSign(0, -58, { color: VIOLET, angle: 6 })
    ];
});

module.exports = {
    drawCableCar,
    drawCampfire,
    drawDeer,
    drawFlag,
    drawFlame,
    drawHiker,
    drawSignpost,
    drawSkiSlope,
    drawSkier,
    drawTent
};
