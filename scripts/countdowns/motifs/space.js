const {
    BLUE,
    CORAL,
    CREAM,
    GOLD,
    NAVY,
    PINK,
    RED,
    SAND,
    SNOW,
    VIOLET,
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
const { drawCircle, drawLine, drawPath, drawRect } = require("../shapes");
const outdoors = require("./outdoors");
const symbols = require("./symbols");

const drawPlanet = createMotif(({ color = CORAL, hasRing = false }) => {
    const sphere = "M0-36A36 36 0 1 0 .1-36Z";
    return [
        hasRing && drawLine("M-62 0A62 15 0 0 1 62 0", SAND, 7, { opacity: 0.7 }),
        drawPath(sphere, paint.createShading(color)),
        clipLayer(sphere, [
            drawLine("M-40-22Q0-12 40-22M-40-4Q0 6 40-4M-40 20Q0 30 40 20", CREAM, 6, {
                opacity: 0.3
            }),
            drawPath("M14-40A44 44 0 0 1-34 24L0 50 50 30V-40Z", NAVY, 0.3)
        ]),
        hasRing && drawLine("M-62 0A62 15 0 0 0 62 0", SAND, 7)
    ];
});

const drawRocket = createMotif(() => [
    drawPath(
        "M-9 42L-24 170H24L9 42Z",
        paint.createVerticalFill(GOLD, paint.applyAlpha(CREAM, 0.3))
    ),
    outdoors.drawFlame(0, 38, { angle: 180, scale: 2.2 }),
    mirrorLayer(drawPath("M16 8Q36 22 32 50L12 34Z", RED)),
    drawPath(
        "M0-62C26-36 24 10 14 38H-14C-24 10-26-36 0-62Z",
        paint.createShading(WHITE)
    ),
    drawPath("M0-62Q12-50 16.5-33H-16.5Q-12-50 0-62Z", RED),
    drawCircle(0, -10, 11, NAVY),
    drawCircle(0, -10, 7.5, paint.createShading(BLUE)),
    drawLine("M0 18V46", RED, 4)
]);

const drawTelescope = createMotif(({ near }) => [
    drawLine("M0-46L-20 0M0-46L20 0M0-46V0", paint.lightenColor(near, 0.35), 2.6),
    transformLayer("translate(0 -52) rotate(-32)", [
        drawRect(-40, -3.5, 16, 7, GOLD, 1),
        drawRect(-28, -7, 58, 14, paint.createVerticalFill(WHITE, "#a9b4d6"), 2),
        drawRect(26, -9.5, 14, 19, GOLD, 2)
    ]),
    drawCircle(0, -47, 4, GOLD)
]);

const drawObservatory = createMotif(() => [
    drawLine("M6-52L34-80", "#7f8bb8", 9),
    drawPath("M-36-32A36 38 0 0 1 36-32Z", paint.createShading(SNOW)),
    drawPath("M2-70Q16-58 16-32H27Q27-58 12-68Z", NAVY),
    drawRect(-38, -32, 76, 36, paint.createShading("#a9b4d6")),
    drawLine("M-40-32H40", SNOW, 3.5),
    [-24, -4, 16].map((x) => drawRect(x, -21, 8, 13, GOLD, 4))
]);

const drawComet = createMotif(({ color = "#a8e6ff" }) => [
    drawPath(
        "M-3 0L-13-130H13L3 0Z",
        paint.createVerticalFill(paint.applyAlpha(color, 0), color),
        0.5
    ),
    drawPath(
        "M-2.5 0L0-110 2.5 0Z",
        paint.createVerticalFill(paint.applyAlpha(color, 0), WHITE)
    ),
    symbols.drawGlow(0, 0, { radius: 18, color }),
    drawCircle(0, 0, 3.6, WHITE)
]);

const PLOUGH_STARS = [
    [-70, -22],
    [-40, -28],
    [-20, -14],
    [6, 0],
    [12, 26],
    [52, 28],
    [60, -4]
];

const drawConstellation = createMotif(() => [
    drawLine(`M${PLOUGH_STARS.join(" ")} ${PLOUGH_STARS[3]}`, CREAM, 0.7, {
        opacity: 0.6
    }),
    PLOUGH_STARS.map(([x, y]) => [
        symbols.drawGlow(x, y, { radius: 12, opacity: 0.7 }),
        symbols.drawSparkle(x, y, { scale: 0.75 })
    ])
]);

const drawGalaxy = createMotif(({ getRandom }) =>
    transformLayer("scale(1 .6)", [
        symbols.drawGlow(0, 0, { radius: 120, color: VIOLET }),
        repeatRadially(2, () =>
            repeatLayer(420, (index, fraction) => {
                const radius = 6 + fraction * 84 + getRandom(-7, 7);
                const angle = fraction * 7.5 + getRandom(-0.2, 0.2);
                const [x, y] = [radius * Math.cos(angle), radius * Math.sin(angle)];
                const color = [CREAM, PINK, "#a8e6ff"][index % 3];
                return [
                    index % 4 === 0 &&
                        symbols.drawGlow(x, y, { color, radius: 17, opacity: 0.3 }),
                    drawCircle(x, y, getRandom(0.3, 1), color)
                ];
            })
        ),
        symbols.drawGlow(0, 0, { radius: 40, color: CREAM })
    ])
);

const drawEclipse = createMotif(({ top, getRandom }) => [
    symbols.drawGlow(0, 0, { radius: 84 }),
    repeatRadially(48, () =>
        drawPath(`M-4-34L0 ${-getRandom(48, 66)} 4-34Z`, CREAM, 0.16)
    ),
    drawCircle(0, 0, 38, CREAM),
    drawCircle(-0.8, 0.8, 36.6, top),
    symbols.drawSparkle(27, -26, { scale: 2.4, color: WHITE })
]);

/** `phase` runs from 0 (new moon) to 1 (full moon). */
const drawMoonPhase = createMotif(({ phase }) => [
    symbols.drawGlow(0, 0, { radius: 36, color: CREAM, opacity: phase * 0.6 }),
    drawCircle(0, 0, 18, CREAM, 0.14),
    drawPath(
        `M0-18A18 18 0 0 1 0 18A${Math.abs(phase * 36 - 18)} 18 0 0 ${Number(phase > 0.5)} 0-18Z`,
        CREAM
    )
]);

module.exports = {
    drawComet,
    drawConstellation,
    drawEclipse,
    drawGalaxy,
    drawMoonPhase,
    drawObservatory,
    drawPlanet,
    drawRocket,
    drawTelescope
};
