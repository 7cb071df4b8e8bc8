const { BROWN, CORAL, CREAM, GOLD, SAND, WHITE } = require("../colors");
const { createMotif, mirrorLayer, repeatLayer, repeatRadially } = require("../layers");
const paint = require("../paint");
const { drawCircle, drawEllipse, drawLine, drawPath, drawRect } = require("../shapes");
const symbols = require("./symbols");

const drawFirework = createMotif(({ color = GOLD, getRandom }) => [
    symbols.drawGlow(0, 0, { radius: 56, color, opacity: 0.4 }),
    repeatRadially(26, (index) => {
        const length = getRandom(38, 48) * (index % 2 ? 0.72 : 1);
        return [
            drawPath(
                `M0-6L-1.3 ${-length}a1.3 1.3 0 0 1 2.6 0Z`,
                index % 2 ? paint.lightenColor(color, 0.7) : color
            ),
            drawCircle(0, -length - 6, 1.1, CREAM)
        ];
    })
]);

const drawSparkler = createMotif(({ getRandom }) => [
    drawLine("M0 0V170", "#b9b2c4", 1.6),
    drawLine("M0 0V70", "#7d7489", 4),
    symbols.drawGlow(0, 0, { radius: 60 }),
    repeatRadially(34, () =>
        drawLine(`M0-5V${-getRandom(16, 48)}m-3-4l3 4 3-4m-3 4v-6`, "#ffe9a3", 0.7)
    ),
    symbols.drawSparkle(0, 0, { scale: 2, color: WHITE })
]);

const drawBottle = createMotif(({ getRandom }) => [
    repeatLayer(70, (index, fraction) =>
        drawCircle(
            getRandom(-34, 34) * fraction,
            -134 - fraction * 70,
            getRandom(0.8, 3.2),
            index % 2 ? GOLD : CREAM
        )
    ),
    drawPath(
        "M-21-5V-62C-21-84-8-88-7-112H7C8-88 21-84 21-62V-5Q21 0 15 0H-15Q-21 0-21-5Z",
        paint.createShading("#1f7a55")
    ),
    drawPath("M-7-130H7Q7-102 13-88L0-80-13-88Q-7-102-7-130Z", paint.createShading(GOLD)),
    drawRect(-21, -54, 42, 34, paint.createShading(CREAM)),
    symbols.drawStar(0, -37, { scale: 0.9, color: "#d9982b" }),
    drawPath("M14-176l3-11a7 6 15 1 1 9 3l-3 11Z", SAND)
]);

const drawCoupe = createMotif(() => [
    drawPath("M-17-36H17Q16-19 0-18Q-16-19-17-36Z", WHITE, 0.35),
    drawPath("M-15-32H15Q12-21 0-20Q-12-21-15-32Z", paint.createShading(GOLD)),
    drawLine("M0-18V-1M-9 0H9", CREAM, 1.5)
]);

/** The origin is the foot of the top glass. */
const drawGlassTower = createMotif(() =>
    repeatLayer(4, (row) =>
        repeatLayer(row + 1, (column) => drawCoupe(column * 35 - row * 17.5, row * 37))
    )
);

const drawPaperLantern = createMotif(() => [
    symbols.drawCord(0, -26),
    symbols.drawGlow(0, 0, { radius: 58, color: CORAL, opacity: 0.7 }),
    drawEllipse(0, 0, 32, 26, paint.createShading("#f0413c")),
    symbols.drawGlow(0, 2, { radius: 26, opacity: 0.8 }),
    mirrorLayer(drawLine("M3-25Q14 0 3 25M8-25Q36 0 8 25", GOLD, 0.8)),
    drawLine("M-10-26H10M-10 26H10", GOLD, 5),
    drawLine("M0 28V58M0 38L-4 57M0 38L4 57", GOLD, 1.5)
]);

const drawSkyLantern = createMotif(() => [
    symbols.drawGlow(0, 4, { radius: 44, color: CORAL, opacity: 0.65 }),
    drawPath(
        "M-11 20L-18-12Q-18-24 0-24T18-12L11 20Z",
        paint.createVerticalFill(CORAL, GOLD, "#fff0b0")
    ),
    drawEllipse(0, 20, 11, 3, WHITE)
]);

const drawHourglass = createMotif(() => [
    symbols.drawShadow(0, 0, { radius: 56 }),
    drawPath(
        "M-32-132H32C34-92 5-84 4-70C5-56 34-48 32-8H-32C-34-48-5-56-4-70C-5-84-34-92-32-132Z",
        WHITE,
        0.25
    ),
    drawPath(
        "M-20-96H20Q6-82 1-72V-44Q20-34 29-9H-29Q-20-34-1-44V-72Q-6-82-20-96Z",
        paint.createShading(GOLD)
    ),
    drawLine("M-25-124Q-25-110-19-102", WHITE, 2.4, { opacity: 0.6 }),
    mirrorLayer(drawLine("M39-8V-132", "#d9982b", 3.4)),
    [-141, -9].map((y) => drawRect(-46, y, 92, 9, paint.createShading(BROWN), 4))
]);

module.exports = {
    drawBottle,
    drawFirework,
    drawGlassTower,
    drawHourglass,
    drawPaperLantern,
    drawSkyLantern,
    drawSparkler
};
