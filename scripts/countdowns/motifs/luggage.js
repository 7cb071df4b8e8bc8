const { BROWN, CORAL, CREAM, GOLD, NAVY, RED } = require("../colors");
const { clipLayer, createMotif, mirrorLayer, transformLayer } = require("../layers");
const paint = require("../paint");
const { drawCircle, drawLine, drawPath, drawRect } = require("../shapes");
const symbols = require("./symbols");

const drawSuitcase = createMotif(({ color = CORAL }) => [
    drawLine("M-12-58V-67H12V-58", paint.darkenColor(BROWN), 4),
    drawRect(-45, -60, 90, 60, paint.createShading(color), 9),
    mirrorLayer([
        drawRect(25, -60, 7, 60, paint.darkenColor(color, 0.35)),
        drawRect(23.5, -44, 10, 7, GOLD, 2)
    ]),
    drawCircle(-8, -38, 10, CREAM),
    symbols.drawStar(-8, -38, { scale: 0.55, color }),
    transformLayer("rotate(-12)", drawRect(0, -21, 22, 13, GOLD, 2))
]);

const drawMapPin = createMotif(({ color = RED }) => [
    symbols.drawShadow(0, 0, { radius: 14 }),
    drawPath(
        "M0 0C-8-14-18-22-18-34A18 18 0 0 1 18-34C18-22 8-14 0 0Z",
        paint.createShading(color)
    ),
    drawCircle(0, -34, 7, CREAM)
]);

const drawMap = createMotif(() => {
    const outline = "M-120-36L-56-46 4-36 66-48 120-38 146 34 76 24 4 38-72 26-146 38Z";
    return [
        drawLine(outline, CREAM, 6),
        clipLayer(outline, [
            drawPath(outline, "#8ed3e6"),
            drawPath(
                "M-150-20Q-90-50-56-24T-50 14T-150 26ZM10-50Q-14-14 30-4T70 20T150 10V-50Z",
                "#b5dd9a"
            ),
            drawPath("M-56-50H4V40H-74ZM66-50H150V40H78Z", NAVY, 0.1)
        ]),
        drawLine("M-92 4C-50-34-30 34 10 14S50-24 80-14", RED, 2, { dashes: "3 6" })
    ];
});

module.exports = { drawMap, drawMapPin, drawSuitcase };
