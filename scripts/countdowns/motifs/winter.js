const {
    BLUE,
    BROWN,
    CORAL,
    CREAM,
    GOLD,
    GREEN,
    NAVY,
    PINK,
    RED,
    SNOW,
    WHITE
} = require("../colors");
const {
    clipLayer,
    createMotif,
    mirrorLayer,
    repeatLayer,
    repeatRadially,
    transformLayer
} = require("../layers");
const paint = require("../paint");
const { drawCircle, drawEllipse, drawLine, drawPath, drawRect } = require("../shapes");
const plants = require("./plants");
const streets = require("./streets");
const sweets = require("./sweets");
const symbols = require("./symbols");

const TREE_ORNAMENTS = [
    [-30, -24],
    [2, -20],
    [32, -27],
    [-14, -44],
    [18, -56],
    [-20, -62],
    [2, -76],
    [-8, -98],
    [12, -92]
];

const drawFestiveTree = createMotif(() => [
    drawRect(-7, -16, 14, 18, BROWN, 2),
    repeatLayer(4, (tier) =>
        transformLayer(
            `translate(0 ${-14 - tier * 29}) scale(${1 - tier * 0.19})`,
            drawPath(
                "M0-78Q24-26 58-4Q0 12-58-4Q-24-26 0-78Z",
                paint.createVerticalFill("#0d4f42", "#38a673")
            )
        )
    ),
    drawLine("M-38-34Q4-22 32-48M-26-70Q4-58 24-80M-14-104Q4-98 14-110", CREAM, 2.2, {
        dashes: "0.1 6"
    }),
    TREE_ORNAMENTS.map(([x, y], index) =>
        drawCircle(x, y, 4.2, paint.createShading([RED, GOLD, PINK][index % 3]))
    ),
    symbols.drawGlow(0, -138, { radius: 36 }),
    symbols.drawStar(0, -138, { scale: 1.15, color: "#ffe9a3" })
]);

const drawBauble = createMotif(({ color }) => [
    symbols.drawCord(0, -30),
    drawRect(-6, -35, 12, 9, GOLD, 2),
    drawCircle(0, 0, 28, paint.createShading(color)),
    drawLine("M-26-8Q0 0 26-8M-25 10Q0 19 25 10", CREAM, 1.8),
    drawLine("M-24 2Q0 10 25 2", CREAM, 4, { dashes: "0.1 8" }),
    drawLine("M-18-15Q-14-21-7-22", WHITE, 2.6, { opacity: 0.6 })
]);

const drawSnowman = createMotif(() => [
    symbols.drawShadow(0, -2, { radius: 46 }),
    mirrorLayer(drawLine("M22-72L52-90M43-85L45-97M43-85L56-82", BROWN, 2.4)),
    drawCircle(0, -32, 35, paint.createShading(WHITE)),
    drawCircle(0, -71, 26, paint.createShading(WHITE)),
    drawCircle(0, -106, 20, paint.createShading(WHITE)),
    drawLine("M-17-91Q0-82 17-91M11-87L16-66", RED, 8),
    drawPath("M-22-119V-124H-14V-146H14V-124H22V-119Z", NAVY),
    drawRect(-14, -130, 28, 5, RED),
    drawPath("M0-107L-19-101 0-100Z", CORAL),
    drawLine("M-7-111h.1M7-111h.1M-2-72h.1M-2-60h.1M-2-38h.1", NAVY, 4.4)
]);

const drawStocking = createMotif(({ color }) => {
    const outline = "M-14 10H14V56Q14 68 2 72L-18 79C-36 82-40 62-26 57L-14 51Z";
    return [
        sweets.drawCandyCane(2, 22, { scale: 0.42, angle: 8 }),
        drawPath(outline, paint.createShading(color)),
        clipLayer(outline, [
            drawCircle(-32, 72, 14, CREAM),
            drawCircle(15, 66, 12, CREAM)
        ]),
        symbols.drawSnowflake(0, 37, { scale: 0.2 }),
        drawRect(-18, 2, 36, 17, WHITE, 6)
    ];
});

const drawMenorah = createMotif(() => [
    symbols.drawShadow(0, 0),
    drawPath("M-28 0Q-4-8-3-22H3Q4-8 28 0Z", paint.createShading(GOLD)),
    drawLine("M0-10V-96", GOLD, 4.5),
    sweets.drawCandle(0, -97, { color: BLUE, scale: 0.85 }),
    [14, 28, 42, 56].map((radius) =>
        mirrorLayer([
            drawLine(
                `M0 ${radius - 84}A${radius} ${radius} 0 0 0 ${radius}-84m-3 0h6`,
                GOLD,
                3.6
            ),
            sweets.drawCandle(radius, -86, { color: BLUE, scale: 0.85 })
        ])
    )
]);

const drawSnowGlobe = createMotif(({ getRandom }) => {
    const sphere = "M0-138A58 58 0 1 0 .1-138Z";
    return [
        symbols.drawShadow(0, 0, { radius: 60 }),
        drawPath(sphere, paint.createVerticalFill("#27408f", "#8fbcec")),
        clipLayer(sphere, [
            drawEllipse(0, -28, 74, 26, SNOW),
            plants.drawPine(34, -48, { color: GREEN, scale: 0.85 }),
            streets.drawHouse(-14, -47, { roofColor: SNOW, scale: 0.62 }),
            repeatLayer(50, () =>
                drawCircle(
                    getRandom(-56, 56),
                    getRandom(-138, -50),
                    getRandom(0.6, 1.5),
                    WHITE
                )
            )
        ]),
        drawLine(sphere, WHITE, 1.6, { opacity: 0.6 }),
        drawLine("M-48-94Q-42-120-18-127", WHITE, 4, { opacity: 0.5 }),
        drawPath("M-38-30H38L48 0H-48Z", paint.createShading(BROWN)),
        drawLine("M-39-29H39M-47-2H47", GOLD, 4)
    ];
});

const drawWreath = createMotif(() => [
    symbols.drawCord(0, -50),
    drawLine("M0-42A42 42 0 1 0 .1-42", "#14573f", 20),
    repeatRadially(22, (index) => [
        plants.drawLeaf(0, -44, {
            angle: 55,
            scale: 0.95,
            color: index % 2 ? GREEN : "#58b583"
        }),
        plants.drawLeaf(0, -42, { angle: 125, scale: 0.75 })
    ]),
    repeatRadially(9, () => [
        drawCircle(0, -46, 3.4, RED),
        drawCircle(5, -41, 3, RED),
        drawCircle(17, -42, 2, GOLD)
    ]),
    symbols.drawBow(0, 44, { scale: 1.35, color: GOLD })
]);

module.exports = {
    drawBauble,
    drawFestiveTree,
    drawMenorah,
    drawSnowGlobe,
    drawSnowman,
    drawStocking,
    drawWreath
};
