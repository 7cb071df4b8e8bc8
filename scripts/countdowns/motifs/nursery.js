const {
    BROWN,
    CORAL,
    CREAM,
    GOLD,
    NAVY,
    PINK,
    SAND,
    TEAL,
    VIOLET,
    WHITE
} = require("../colors");
const {
    createBand,
    createMotif,
    mirrorLayer,
    repeatLayer,
    repeatRadially,
    transformLayer
} = require("../layers");
const paint = require("../paint");
const { drawCircle, drawEllipse, drawLine, drawPath, drawRect } = require("../shapes");
const sky = require("./sky");
const symbols = require("./symbols");

const drawPram = createMotif(({ color = TEAL }) => [
    symbols.drawShadow(0, 0, { radius: 56 }),
    drawLine("M-26-16L16-48M26-16L-16-48M-44-72L-54-96H-68", NAVY, 3),
    drawPath(
        "M4-74V-122A46 48 0 0 1 50-74Z",
        paint.createShading(paint.darkenColor(color, 0.15))
    ),
    drawLine("M4-74L24-117M4-74L42-100M4-74V-121", CREAM, 1.4),
    drawPath("M-46-74H50Q50-36 14-36H-10Q-46-36-46-74Z", paint.createShading(color)),
    drawLine("M-46-74H50", CREAM, 5),
    symbols.drawHeart(2, -54, { scale: 0.4, color: CREAM }),
    mirrorLayer(
        transformLayer("translate(26 -16)", [
            drawCircle(0, 0, 16, NAVY),
            drawCircle(0, 0, 12.5, CREAM),
            repeatRadially(8, () => drawLine("M0 0V12", NAVY, 1))
        ])
    )
]);

const drawCribMobile = createMotif(() => [
    symbols.drawCord(0, -12, { color: CREAM }),
    drawLine("M-48 4V58M-17-9V106M17-9V44M48 4V92", CREAM, 0.9),
    drawLine("M-48 4Q0-26 48 4", SAND, 4),
    symbols.drawStar(-48, 64, { scale: 1.3 }),
    sky.drawCloud(-17, 124, { scale: 0.62 }),
    sky.drawCrescent(17, 60, { scale: 0.62, color: GOLD }),
    symbols.drawHeart(48, 98, { scale: 0.6, color: PINK })
]);

const drawDuck = createMotif(() => [
    drawPath("M-34-46Q-46-46-50-43Q-44-35-31-38Z", CORAL),
    drawPath("M-26-28C-42-8-28 8 0 8S42-10 40-34Q26-22 4-28Z", paint.createShading(GOLD)),
    drawCircle(-16, -45, 20, paint.createShading(GOLD)),
    drawPath("M-6-16Q10-20 24-17Q18 2 2-3Q-6-7-6-16Z", "#f0a830"),
    drawCircle(-23, -49, 2.5, NAVY),
    drawCircle(-16, -40, 4, CORAL, 0.45)
]);

const drawTeddy = createMotif(({ color = "#c98d58" }) => [
    symbols.drawShadow(0, 0, { radius: 56 }),
    mirrorLayer([
        drawLine("M22-60L39-38", paint.darkenColor(color, 0.1), 18),
        drawCircle(25, -113, 12, color),
        drawCircle(25, -113, 6.5, SAND)
    ]),
    drawEllipse(0, -36, 31, 35, paint.createShading(color)),
    drawEllipse(0, -32, 18, 21, SAND),
    drawEllipse(0, -91, 33, 29, paint.createShading(color)),
    drawEllipse(0, -82, 13, 10.5, SAND),
    mirrorLayer([
        drawCircle(30, -14, 15, color),
        drawCircle(31, -13, 8.5, SAND),
        drawCircle(13, -96, 2.8, NAVY),
        drawLine("M0-85V-81Q3-76 6-80", NAVY, 1.2)
    ]),
    drawEllipse(0, -86, 4.5, 3.2, NAVY),
    symbols.drawBow(0, -60, { scale: 0.65 })
]);

const drawBodysuit = createMotif(({ color }) => [
    drawPath(
        "M-10 0Q0 9 10 0L20 1 36 15 27 26 20 21V50Q9 53 7 65H-7Q-9 53-20 50V21L-27 26-36 15-20 1Z",
        paint.createShading(color)
    ),
    drawLine("M-10 1Q0 10 10 1", CREAM, 2.4),
    symbols.drawStar(0, 29, { color: CREAM, scale: 0.8 }),
    mirrorLayer(drawRect(14, -7, 4, 13, BROWN, 1.5))
]);

const drawClothesline = createBand(() => drawLine("M-5 10Q180 30 365-40", CREAM, 1.6));

const drawToyBlock = createMotif(({ color, drawEmblem, emblemScale = 1 }) => [
    drawRect(-23, -46, 46, 46, paint.createShading(color), 6),
    drawRect(-17, -40, 34, 34, CREAM, 4),
    drawEmblem(0, -23, { color, scale: emblemScale })
]);

const drawStackingToy = createMotif(() => [
    repeatLayer(5, (index) =>
        drawRect(
            index * 5 - 32,
            -13 - index * 12.5,
            64 - index * 10,
            13,
            paint.createShading(paint.getAccentColor(index)),
            6.5
        )
    ),
    drawCircle(0, -71, 9, paint.createShading(VIOLET))
]);

const drawElephant = createMotif(({ color = "#93a7d6" }) => [
    symbols.drawShadow(4, 0, { radius: 52 }),
    drawLine("M-12-30V-9M28-30V-9", paint.darkenColor(color, 0.08), 19),
    drawLine("M44-44Q54-40 53-28", color, 2.6),
    drawEllipse(8, -42, 39, 30, paint.createShading(color)),
    drawLine("M-42-52Q-68-44-66-76", color, 12),
    drawCircle(-26, -60, 25, color),
    drawEllipse(-4, -60, 18, 23, paint.darkenColor(color, 0.14)),
    drawEllipse(-4, -60, 12, 16.5, "#f5bccb"),
    drawCircle(-35, -64, 2.4, NAVY),
    drawCircle(-31, -54, 4, PINK, 0.7)
]);

const drawSheep = createMotif(() => [
    drawLine("M-14 14L-20 32M-6 16L-10 33M12 16L16 33M18 12L26 29", NAVY, 3.6),
    transformLayer("scale(1 .75)", [
        repeatRadially(10, () => drawCircle(0, -22, 11, CREAM)),
        drawCircle(0, 0, 24, CREAM)
    ]),
    drawEllipse(-31, -6, 10, 12, "#e0b49a"),
    drawLine("M-40-12l-6 3M-22-12l6 3", "#e0b49a", 5),
    [-37, -31, -25].map((x) => drawCircle(x, -17, 5, WHITE)),
    drawLine("M-37-6q2 2 4 0M-29-6q2 2 4 0", NAVY, 1)
]);

const drawSleepingMoon = createMotif(() => [
    sky.drawCrescent(0, 0, { color: "#ffe08f" }),
    drawLine("M-20 0q3 3.5 7 1M-13 13q4 3 7 0", BROWN, 1),
    drawCircle(-19, 8, 3, CORAL, 0.45),
    drawLine("M4-28Q14-26 15-14", CREAM, 0.4),
    symbols.drawStar(15, -10, { scale: 0.45, color: CREAM })
]);

module.exports = {
    drawBodysuit,
    drawClothesline,
    drawCribMobile,
    drawDuck,
    drawElephant,
    drawPram,
    drawSheep,
    drawSleepingMoon,
    drawStackingToy,
    drawTeddy,
    drawToyBlock
};
