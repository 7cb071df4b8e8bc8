const { BLUE, BROWN, CORAL, CREAM, GOLD, NAVY, RED, SAND, WHITE } = require("../colors");
const { clipLayer, createMotif, mirrorLayer, repeatLayer } = require("../layers");
const paint = require("../paint");
const { drawCircle, drawEllipse, drawLine, drawPath, drawRect } = require("../shapes");
const outdoors = require("./outdoors");
const streets = require("./streets");
const symbols = require("./symbols");

const drawSailboat = createMotif(({ color = CORAL }) => [
    drawPath("M2-96Q36-60 42-16H2Z", paint.createShading(CREAM)),
    drawPath("M-3-84Q-14-48-3-16H-40Q-28-56-3-84Z", paint.createShading(color)),
    drawLine("M0-8V-102", NAVY, 1.6),
    drawPath("M0-103L13-99 0-95Z", RED),
    drawPath("M-46-11H46Q40 3 28 4H-26Q-38 2-46-11Z", NAVY),
    drawLine("M-40-7H41", CREAM, 1.2)
]);

const drawLighthouse = createMotif(() => {
    const tower = "M-17 0L-10-84H10L17 0Z";
    return [
        drawPath("M0-95L120-128V-66Z", CREAM, 0.25),
        symbols.drawGlow(0, -95, { radius: 50 }),
        drawPath(tower, CREAM),
        clipLayer(tower, [
            drawLine("M-24-8L24-20M-24-38L24-50M-24-68L24-80", RED, 14),
            drawPath("M5-90H20V0H7Z", NAVY, 0.2)
        ]),
        drawRect(-8, -103, 16, 17, "#fff0b0"),
        drawPath("M-12-102L0-116 12-102Z", RED),
        drawLine("M-14-85H14M-14-91H14M-14-91v6M14-91v6M-8-102v17M8-102v17", NAVY, 1.4),
        drawPath("M-4 0V-9A4 4 0 0 1 4-9V0Z", NAVY)
    ];
});

const drawParasol = createMotif(({ color = RED }) => [
    drawLine("M0 0V-98", BROWN, 2.4),
    drawPath(
        "M-56-62Q-44-94 0-94T56-62Q45-68 34-62Q23-68 11-62Q0-68-11-62Q-23-68-34-62Q-45-68-56-62Z",
        color
    ),
    mirrorLayer(drawPath("M0-94Q26-88 34-62Q23-68 11-62Q9-84 0-94Z", CREAM))
]);

const drawDeckchair = createMotif(({ color = BLUE }) => [
    drawLine("M-24 0L22-42M-24-16L22 0M12-32L20-1", BROWN, 2.4),
    drawPath("M22-43Q10-2-26-14L-22-19Q2-16 15-43Z", color)
]);

const drawBeachHut = createMotif(({ color }) => {
    const wall = "M-24 0V-46L0-66 24-46V0Z";
    return [
        symbols.drawShadow(0, 2, { radius: 34 }),
        drawPath(wall, CREAM),
        clipLayer(
            wall,
            repeatLayer(5, (index) => drawRect(index * 10.6 - 24, -70, 5.6, 70, color))
        ),
        drawLine("M-28-43L0-67 28-43", paint.darkenColor(color, 0.3), 5),
        drawRect(-9, -34, 18, 34, paint.darkenColor(color, 0.3), 2),
        drawCircle(0, -24, 4, CREAM),
        drawRect(-27, -1, 54, 4, BROWN, 1)
    ];
});

const drawSurfboard = createMotif(({ color }) => {
    const outline = "M-11 0C-22-50-16-96 0-120C16-96 22-50 11 0Z";
    return [
        drawPath(outline, paint.createShading(color)),
        clipLayer(outline, [
            drawLine("M-22-58L22-74", CREAM, 9),
            drawLine("M-22-46L22-62M0-120V0", CREAM, 1.6)
        ]),
        drawEllipse(0, 1, 19, 4.5, "#e3ad72")
    ];
});

const drawPier = createMotif(({ near }) => [
    drawLine("M0 0H230", near, 4),
    drawLine("M0-8H230", near, 0.9),
    repeatLayer(15, (index) => drawLine(`M${3 + index * 16}-8V20m0-4l16-14`, near, 1.4)),
    drawPath("M138 0V-26H130Q156-34 164-52Q172-34 198-26H190V0Z", near),
    repeatLayer(4, (index) => drawRect(143 + index * 11.5, -22, 7, 12, GOLD, 3)),
    repeatLayer(3, (index) => streets.drawStreetLamp(8 + index * 46, 0, { scale: 0.28 }))
]);

const drawSandcastle = createMotif(() => {
    const drawTurret = createMotif(() => [
        drawPath(
            "M-16 0L-13-40-16-43V-54H-9V-48H-4V-54H4V-48H9V-54H16V-43L13-40 16 0Z",
            paint.createShading("#e6ac62")
        ),
        drawRect(-3, -36, 6, 11, BROWN, 3)
    ]);
    return [
        symbols.drawShadow(0, 1, { radius: 66 }),
        outdoors.drawFlag(0, -86, { scale: 0.8 }),
        drawTurret(0, -22, { scale: 1.25 }),
        drawRect(-34, -32, 68, 32, "#d99a54"),
        drawTurret(-38, 0),
        drawTurret(38, 0),
        drawPath("M-10 0V-13A10 10 0 0 1 10-13V0Z", BROWN)
    ];
});

const drawIsland = createMotif(() => [
    drawEllipse(0, 1, 92, 9, WHITE, 0.4),
    drawPath("M-80 0Q-30-24 10-20T80 0Q0 9-80 0Z", paint.createShading(SAND))
]);

module.exports = {
    drawBeachHut,
    drawDeckchair,
    drawIsland,
    drawLighthouse,
    drawParasol,
    drawPier,
    drawSailboat,
    drawSandcastle,
    drawSurfboard
};
