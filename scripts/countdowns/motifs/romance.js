const { CORAL, CREAM, GOLD, GREEN, NAVY, PINK, RED, WHITE } = require("../colors");
const { createMotif, mirrorLayer, repeatLayer, transformLayer } = require("../layers");
const paint = require("../paint");
const { drawCircle, drawLine, drawPath, drawRect } = require("../shapes");
const plants = require("./plants");
const symbols = require("./symbols");

const drawRings = createMotif(() => [
    symbols.drawShadow(0, 40, { radius: 62 }),
    drawLine("M-22-32A34 34 0 1 0-21.9-32", "#e8a33d", 8),
    drawLine("M22-34A35 35 0 1 0 22.1-34", GOLD, 7),
    drawLine("M-22-32A34 34 0 0 1 12 2", "#e8a33d", 8),
    drawLine("M-54-8A34 34 0 0 1-34-29M55 12A35 35 0 0 1 36 33", CREAM, 2, {
        opacity: 0.8
    }),
    drawPath("M22-35L4-54 12-65H32L40-54Z", "#cdeeff"),
    drawPath("M22-35L14-54 22-65 30-54Z", WHITE),
    drawLine("M5-54H39", "#8fc6ea", 0.8),
    symbols.drawSparkle(42, -68, { scale: 1.3 })
]);

const drawFloralArch = createMotif(() => [
    drawLine("M-50 0V-96A50 50 0 0 1 50-96V0", CREAM, 4),
    mirrorLayer([
        drawPath("M4-144Q46-140 52-96L50-60 58 0H40L47-60Q40-116 4-144Z", WHITE, 0.65),
        plants.drawFlowerCluster(50, -6, { scale: 0.7 })
    ]),
    repeatLayer(7, (index) =>
        transformLayer(
            `translate(0 -96) rotate(${index * 30 - 90})`,
            plants.drawFlowerCluster(0, -50, {
                scale: 0.58,
                color: index % 2 ? CORAL : PINK
            })
        )
    )
]);

const drawCouple = createMotif(({ near, gownColor = WHITE }) => [
    drawLine("M-15-34V-2M-9-34V-2", near, 5.5),
    drawRect(-20, -63, 16, 33, near, 6),
    drawCircle(-10, -71, 6.2, near),
    drawPath("M9-73Q26-62 30-34Q16-42 9-73Z", WHITE, 0.55),
    drawCircle(6, -66, 5.8, near),
    drawCircle(12, -69, 3.2, near),
    drawPath("M2-58H12L11-44Q22-26 38 0H-8Q-4-28 3-44Z", paint.createShading(gownColor)),
    drawLine("M-10-57L-3-45 9-43M6-56L-1-51-7-58", near, 3)
]);

const drawFlute = createMotif(() => [
    drawPath("M-13-112H13C17-76 12-56 0-50C-12-56-17-76-13-112Z", WHITE, 0.35),
    drawPath(
        "M-12.5-96H12.5C13-74 10-59 0-54C-10-59-13-74-12.5-96Z",
        paint.createShading(GOLD)
    ),
    drawLine("M0-51V-2M-14 0Q0-4 14 0", CREAM, 2.4),
    drawLine("M-4-66V-92M4-72V-128M-3-104V-122", CREAM, 2, { dashes: "0.1 9" })
]);

const drawDove = createMotif(() => [
    drawPath("M6-6Q4-34 20-48Q26-24 18-4Z", "#dcdff2"),
    drawPath("M38-9L46-6 38-3Z", GOLD),
    drawPath(
        "M39-8C34-20 22-16 17-6C8-28-14-42-38-42Q-36-32-28-28Q-30-20-20-17Q-20-8-8-4L-14 6-48 8Q-44 16-36 17Q-36 25-28 27L-10 16C14 24 34 14 39-8Z",
        paint.createVerticalFill(WHITE, "#ebe9f7")
    ),
    drawCircle(32, -9, 1.3, NAVY)
]);

const drawBouquet = createMotif(() => [
    drawLine("M-8 0L6-60M0 2V-60M8 0L-6-60", GREEN, 2.6),
    [-42, -16, 14, 42].map((angle) =>
        plants.drawSprig(0, -48, { angle, color: "#5aa67f" })
    ),
    plants.drawFlowerCluster(0, -96, { color: RED }),
    plants.drawFlowerCluster(-22, -74, { color: CORAL, angle: -30 }),
    plants.drawFlowerCluster(22, -74, { angle: 30 }),
    plants.drawRose(0, -66, { color: RED }),
    symbols.drawBow(0, -32, { color: CREAM })
]);

const drawEnvelope = createMotif(() => [
    drawPath("M-56-26L0-66 56-26V40H-56Z", "#e3b79a"),
    drawRect(-45, -52, 90, 80, WHITE, 3),
    drawLine("M-22-38H22M-32-27H32M-28-17H28", "#d9a6a6", 2),
    drawPath("M-56-26L0 12 56-26V40H-56Z", "#f7dfc4"),
    drawPath("M-56 40L0 0 56 40Z", CREAM),
    symbols.drawHeart(0, 8, { scale: 0.6 })
]);

const drawHeartBalloon = createMotif(({ color = RED }) => [
    drawLine("M0 18C-6 40 6 60 0 90", CREAM, 0.7),
    symbols.drawHeart(0, 0, { color })
]);

module.exports = {
    drawBouquet,
    drawCouple,
    drawDove,
    drawEnvelope,
    drawFloralArch,
    drawFlute,
    drawHeartBalloon,
    drawRings
};
