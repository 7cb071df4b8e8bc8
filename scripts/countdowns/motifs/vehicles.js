const { BLUE, BROWN, CORAL, CREAM, GOLD, NAVY, RED, TEAL, WHITE } = require("../colors");
const {
    createMotif,
    mirrorLayer,
    repeatLayer,
    repeatRadially,
    transformLayer
} = require("../layers");
const paint = require("../paint");
const { drawCircle, drawLine, drawPath, drawRect } = require("../shapes");
const plants = require("./plants");
const symbols = require("./symbols");

const GLASS = "#bfe6f5";

const drawWheel = createMotif(() => [
    drawCircle(0, 0, 11, NAVY),
    drawCircle(0, 0, 6, CREAM),
    drawCircle(0, 0, 2.5, "#aab0c4")
]);

const drawAirplane = createMotif(() => [
    drawLine("M-62 3H-420", WHITE, 3, { opacity: 0.4 }),
    drawPath("M12-5L-14-30H-23L-10-5Z", "#b9c4de"),
    drawPath("M-38-6L-53-29H-62L-56-2Z", CORAL),
    drawPath(
        "M-58-7H38Q54-6 62 3Q60 9 40 9H-24Q-46 6-58-7Z",
        paint.createVerticalFill(WHITE, "#d5dcef")
    ),
    drawLine("M-28-1H36", NAVY, 2.4, { dashes: "0.1 5.5" }),
    drawPath("M45-4Q51-3 55 0H45Z", NAVY),
    drawRect(-2, 14, 17, 8, CORAL, 4),
    drawPath("M16 4L-22 38H-33L-10 4ZM-44-2L-58 11H-65L-55-3Z", "#e9eefa")
]);

const drawHotAirBalloon = createMotif(({ color = CORAL, stripeColor = CREAM }) => [
    drawLine("M-10 50L-7 66M10 50L7 66", NAVY, 0.9),
    [1, 0.7, 0.28].map((width, index) =>
        transformLayer(
            `scale(${width} 1)`,
            drawPath(
                "M-11 50C-22 32-44 20-44-6A44 42 0 0 1 44-6C44 20 22 32 11 50Z",
                paint.createShading(index === 1 ? stripeColor : color)
            )
        )
    ),
    drawRect(-12, 48, 24, 5, paint.darkenColor(color, 0.35), 2),
    drawPath("M-9 64H9L7 77H-7Z", paint.createShading(BROWN))
]);

const drawCamper = createMotif(({ color = TEAL }) => [
    symbols.drawShadow(0, 0, { radius: 70 }),
    drawLine("M-30-68v5M22-68v5", NAVY, 2),
    drawPath("M-52-70Q0-80 48-70Q0-64-52-70Z", CORAL),
    drawPath("M-60-34V-50Q-60-64-44-64H38Q52-64 58-34Z", CREAM),
    drawPath("M-60-36H58Q62-24 60-10H-60Z", paint.createShading(color)),
    repeatLayer(3, (index) => drawRect(-51 + index * 25, -57, 21, 16, NAVY, 4)),
    drawPath("M26-57H41Q47-55 50-41H26Z", NAVY),
    drawLine("M-62-11H62M16-30h5", CREAM, 3),
    drawCircle(57, -27, 3.6, GOLD),
    mirrorLayer(drawWheel(35, -10))
]);

const drawCar = createMotif(({ color = CREAM }) => [
    symbols.drawShadow(0, 0, { radius: 68 }),
    drawPath(
        "M-60-10C-58-44-32-60-6-60Q18-60 27-39Q58-36 61-10Z",
        paint.createShading(color)
    ),
    drawPath("M-36-38Q-28-52-11-53V-38ZM-6-53Q12-54 19-38H-6Z", GLASS),
    mirrorLayer([
        drawPath("M17-10A19 19 0 0 1 55-10Z", paint.darkenColor(color, 0.14)),
        drawWheel(36, -10)
    ]),
    drawCircle(53, -28, 3.6, GOLD),
    drawLine("M-4-32h6", NAVY, 1.6)
]);

const drawCarriage = createMotif(({ color = RED }) => [
    drawLine("M-20-2h8M12-2h8", NAVY, 4),
    drawRect(-27, -24, 54, 21, paint.createShading(color), 5),
    drawLine("M-23-24H23", CREAM, 2.6),
    repeatLayer(5, (index) => drawRect(-23 + index * 9.6, -19.5, 7.4, 8, "#ffeab0", 1.5)),
    drawLine("M-26-8H26", CREAM, 0.8)
]);

const drawTram = createMotif(() => [
    drawLine("M-200-36H200M0-25L-7-30 2-36", NAVY, 0.6),
    drawCarriage(0, 0, { color: "#f0a020" }),
    repeatLayer(5, (index) => drawRect(-23 + index * 9.6, -19.5, 7.4, 8, NAVY, 1.5))
]);

const drawShip = createMotif(() => [
    [-22, 8].map((x) => [
        drawPath(`M${x}-50l3-20h15l1 20Z`, CORAL),
        drawRect(x + 2.5, -72, 16, 5, NAVY, 1)
    ]),
    repeatLayer(3, (deck) => [
        drawPath(
            `M${deck * 14 - 72} ${-22 - deck * 11}l8-11H${70 - deck * 15}v11Z`,
            paint.createVerticalFill(WHITE, "#dde3f2")
        ),
        drawLine(`M${deck * 14 - 58} ${-28 - deck * 11}H${64 - deck * 15}`, BLUE, 3, {
            dashes: "3 6"
        })
    ]),
    drawPath("M-98-26L-70-23H84L76 4H-76Z", NAVY),
    drawLine("M-66-14H70", GOLD, 3, { dashes: "0.1 9" }),
    drawLine("M-82 4H120", WHITE, 2.4, { opacity: 0.8 })
]);

const drawBicycle = createMotif(({ color = RED }) => [
    mirrorLayer(
        transformLayer("translate(36 -24)", [
            repeatRadially(14, () => drawLine("M0 0V22", CREAM, 0.5)),
            drawLine("M0-23A23 23 0 1 0 .1-23", NAVY, 3)
        ])
    ),
    drawLine("M-36-24L-16-56-5-23ZM-5-23L25-57-15-52M36-24L22-68", color, 3),
    drawLine("M-24-62H-11M22-68Q20-75 10-72M-5-23l5 9h5", NAVY, 3.2),
    plants.drawFlowerCluster(40, -71, { scale: 0.55 }),
    drawPath("M27-67H53L49-51H31Z", paint.createShading(BROWN))
]);

module.exports = {
    drawAirplane,
    drawBicycle,
    drawCamper,
    drawCar,
    drawCarriage,
    drawHotAirBalloon,
    drawShip,
    drawTram
};
