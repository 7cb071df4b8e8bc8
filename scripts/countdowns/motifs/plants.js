const { CORAL, CREAM, GOLD, GREEN, PINK, WHITE } = require("../colors");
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

const drawPine = createMotif(({ near, color = near }) => [
    drawRect(-1.5, -8, 3, 10, color),
    drawPath(
        "M0-60Q4-48 9-42L5-43Q9-32 14-26L8-27Q13-14 20-7Q0-3-20-7Q-13-14-8-27L-14-26Q-9-32-5-43L-9-42Q-4-48 0-60Z",
        color
    )
]);

const drawForest = createBand(({ near, color = near, treeScale = 0.5, getRandom }) => {
    const spacing = treeScale * 22;
    return repeatLayer(Math.ceil(370 / spacing), (index) =>
        drawPine(index * spacing + getRandom(-3, 3), getRandom(2, 5), {
            color,
            scale: treeScale * getRandom(0.55, 1.15)
        })
    );
});

const drawPalm = createMotif(({ near, color = near, trunkColor = color }) => [
    drawPath("M-5 0Q2-55-16-100L-11-101Q12-55 6 0Z", trunkColor),
    transformLayer(
        "translate(-14 -100) rotate(-8)",
        mirrorLayer(
            [-52, -16, 22, 54].map((angle) =>
                transformLayer(
                    `rotate(${angle})`,
                    drawPath("M0 0Q26-22 52 8L42 1 40 5 33-2 30 3 24-3 20 2 15-2Z", color)
                )
            )
        )
    )
]);

const drawTree = createMotif(({ color = GREEN }) => [
    drawCircle(-12, -32, 14, paint.darkenColor(color, 0.15)),
    drawCircle(12, -33, 15, paint.darkenColor(color, 0.08)),
    drawCircle(0, -47, 18, paint.createShading(color)),
    drawLine("M0 0V-38M0-20L-9-30M0-26L8-35", "#54332e", 2.6)
]);

const drawCactus = createMotif(({ near }) => [
    drawLine("M0 0V-56", near, 10),
    drawLine("M0-20Q-16-18-16-40M0-28Q15-26 15-47", near, 7)
]);

const drawLeaf = createMotif(({ color = GREEN }) => [
    drawPath("M0 0Q-10-13 0-26Q10-13 0 0Z", color),
    drawPath("M0 0V-26Q10-13 0 0Z", paint.darkenColor(color, 0.15))
]);

const drawSprig = createMotif(({ color = GREEN }) => [
    drawLine("M0 0V-66", color, 1.4),
    repeatLayer(5, (index) =>
        mirrorLayer(
            drawLeaf(0, -10 - index * 12, {
                color,
                angle: 48,
                scale: 0.85 - index * 0.06
            })
        )
    ),
    drawLeaf(0, -64, { color, scale: 0.65 })
]);

const drawBlossom = createMotif(({ color = CREAM }) => [
    repeatRadially(5, () => drawEllipse(0, -6.5, 4.6, 6, color)),
    drawCircle(0, 0, 3, GOLD)
]);

const drawRose = createMotif(({ color = PINK }) => [
    repeatRadially(6, () => drawCircle(0, -7, 6.5, paint.darkenColor(color, 0.08))),
    drawCircle(0, 0, 9.5, paint.lightenColor(color, 0.15)),
    drawLine(
        "M0 0Q3-1 2 2T-3 1T0-4.5T6 1M4 5Q-2 9-6 3M-7-1Q-6-7 0-8",
        paint.darkenColor(color, 0.22),
        1
    )
]);

const drawFlowerCluster = createMotif(({ color = PINK }) => [
    [-105, -55, 15, 70, 115, 190].map((angle) =>
        drawLeaf(0, 0, { angle, scale: 1.25, color: "#5aa67f" })
    ),
    drawBlossom(-16, 5, { scale: 0.8 }),
    drawRose(15, 6, { color: CREAM, scale: 0.7 }),
    drawRose(0, -2, { color })
]);

const drawMeadow = createBand(({ getRandom }) =>
    repeatLayer(34, (index) => {
        const x = index * 11 + getRandom(-4, 4);
        const y = getRandom(0, 28);
        return [
            drawLine(`M${x} ${y}q3 20-1 60`, "#58a878", 1),
            drawBlossom(x, y, {
                color: [CREAM, PINK, WHITE, CORAL][index % 4],
                scale: getRandom(0.3, 0.6)
            })
        ];
    })
);

const BRANCH_BLOSSOMS = [
    [-18, 2],
    [-36, 18],
    [-52, 8],
    [-72, 24],
    [-92, 22],
    [-44, 40],
    [-58, 54],
    [-8, 18]
];

const drawCherryBranch = createMotif(({ getRandom }) => [
    drawLine("M10 0Q-30 14-50 14T-96 24M-24 10Q-40 34-58 52", "#5c2f40", 2.6),
    BRANCH_BLOSSOMS.map(([x, y], index) =>
        drawBlossom(x, y, {
            color: index % 2 ? "#f76f9b" : WHITE,
            scale: getRandom(0.55, 0.85),
            angle: x
        })
    )
]);

module.exports = {
    drawBlossom,
    drawCactus,
    drawCherryBranch,
    drawFlowerCluster,
    drawForest,
    drawLeaf,
    drawMeadow,
    drawPalm,
    drawPine,
    drawRose,
    drawSprig,
    drawTree
};
