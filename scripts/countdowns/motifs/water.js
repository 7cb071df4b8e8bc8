const { CORAL, CREAM, NAVY, PINK, SAND, WHITE } = require("../colors");
const { clipLayer, createBand, createMotif, repeatLayer } = require("../layers");
const paint = require("../paint");
const { drawCircle, drawLine, drawPath, drawRect } = require("../shapes");

const drawSea = createBand(({ far, near, horizon, getRandom }) => [
    drawRect(0, 0, 360, 100, paint.createVerticalFill(far, near)),
    repeatLayer(34, (index, depth) =>
        drawLine(
            `M${getRandom(-10, 350)} ${2 + depth * 85}h${getRandom(8, 20 + depth * 24)}`,
            horizon,
            0.6 + depth * 0.6,
            { opacity: 0.25 }
        )
    )
]);

const drawReflection = createMotif(({ color = CREAM, getRandom }) =>
    repeatLayer(12, (index, depth) => {
        const width = getRandom(26, 56) * (1 - depth * 0.65);
        return drawLine(
            `M${getRandom(-6, 6) - width / 2} ${2 + index * 4.6}h${width}`,
            color,
            1.8,
            { opacity: 0.85 - depth * 0.65 }
        );
    })
);

const drawWaves = createBand(({ far, near, count = 4 }) =>
    repeatLayer(count, (index, depth) => {
        const crests = `M${-10 - index * 19} ${index * 16}${"q24 15 48 0".repeat(10)}`;
        const color = paint.mixColors(far, near, depth);
        return [
            drawPath(`${crests}V200H-80Z`, color),
            drawLine(crests, paint.lightenColor(color, 0.45), 1.4)
        ];
    })
);

const drawBeach = createBand(() => {
    const shoreline = "M-5 62C50 66 70 44 130 46S220 24 270 27S340 16 365 18";
    return [
        drawSea(0, { far: "#2aa6c4", near: "#8cf0d6" }),
        drawLine(shoreline, WHITE, 20, { opacity: 0.3 }),
        drawLine(shoreline, WHITE, 8),
        drawPath(`${shoreline}V120H-5Z`, paint.createVerticalFill(SAND, "#e8ac72"))
    ];
});

const drawWaterfall = createMotif(({ far, near, getRandom }) => [
    drawPath(
        "M-110 150L-84 96-62 84-56 30-44 6-18 0H20L48-10 90-4V150Z",
        paint.mixColors(far, near, 0.6)
    ),
    drawPath(
        "M-44 6L-30 40-40 92-70 150H-110L-84 96-62 84-56 30ZM48-10L40 50 56 96 48 150H90V-4Z",
        near,
        0.35
    ),
    drawPath(
        "M-16 0H18Q23 60 25 146H-24Q-22 60-16 0Z",
        paint.createVerticalFill("#8fdcdc", WHITE)
    ),
    repeatLayer(16, () =>
        drawLine(
            `M${getRandom(-14, 16)} ${getRandom(3, 100)}v${getRandom(14, 40)}`,
            WHITE,
            1.2,
            { opacity: 0.7 }
        )
    ),
    repeatLayer(12, (index) =>
        drawCircle(index * 6 - 33, getRandom(140, 147), getRandom(5, 11), WHITE, 0.75)
    )
]);

const drawFish = createMotif(({ color = CORAL }) => {
    const body = "M-20 0Q-4-20 16 0Q-4 18-20 0Z";
    return [
        drawPath(
            "M12 0L26-10Q22 0 26 10ZM-8-8Q2-19 8-5Z",
            paint.darkenColor(color, 0.12)
        ),
        drawPath(body, color),
        clipLayer(body, drawLine("M-7-12Q-3 0-7 12M5-12Q8 0 5 12", CREAM, 3.5)),
        drawCircle(-13, -1.5, 1.4, NAVY)
    ];
});

const drawCoral = createMotif(({ color = PINK }) =>
    drawLine(
        "M0 0V-52M0-12Q-22-14-22-40M0-22Q18-24 18-48M-20-26Q-32-26-33-36M14-29Q29-28 30-39M0-36Q-10-38-11-56",
        color,
        6
    )
);

const drawWhaleTail = createMotif(({ near }) => [
    drawPath(
        "M-22 10Q-8-22-9-42C-30-44-56-54-60-82C-40-70-14-82 0-62C12-84 38-74 56-88C54-58 30-46 10-42Q12-16 28 10Z",
        paint.createShading(near)
    ),
    drawLine("M-48-56v22M-36-46v26M-24-40v14M28-42v22M42-52v28", WHITE, 1.4, {
        dashes: "3 6",
        opacity: 0.7
    })
]);

module.exports = {
    drawBeach,
    drawCoral,
    drawFish,
    drawReflection,
    drawSea,
    drawWaterfall,
    drawWaves,
    drawWhaleTail
};
