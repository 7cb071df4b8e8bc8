const { BLUE, CORAL, CREAM, GOLD, NAVY, PINK, RED, VIOLET, WHITE } = require("../colors");
const {
    clipLayer,
    createBand,
    createMotif,
    repeatLayer,
    repeatRadially,
    transformLayer
} = require("../layers");
const paint = require("../paint");
const { drawCircle, drawEllipse, drawLine, drawPath, drawRect } = require("../shapes");
const symbols = require("./symbols");

const drawBalloon = createMotif(({ color }) => [
    drawLine("M0 30C-7 55 7 75 0 112", CREAM, 0.8, { opacity: 0.8 }),
    drawPath(
        "M0 27L4 33H-4ZM0 28C-14 26-23 10-23-3A23 24 0 0 1 23-3C23 10 14 26 0 28Z",
        paint.createShading(color)
    ),
    drawLine("M-16-6Q-15-17-6-20", WHITE, 3, { opacity: 0.55 })
]);

const drawGift = createMotif(
    ({ color = CORAL, ribbonColor = CREAM, width = 56, height = 46 }) => [
        drawRect(-width / 2, -height, width, height, paint.createShading(color), 3),
        drawRect(-width / 2, 11 - height, width, 4, paint.darkenColor(color)),
        drawRect(
            -width / 2 - 3,
            -height,
            width + 6,
            12,
            paint.lightenColor(color, 0.12),
            3
        ),
        drawRect(-4.5, -height, 9, height, ribbonColor),
        symbols.drawBow(0, -height - 1, { color: ribbonColor, scale: 0.9 })
    ]
);

const drawPartyHat = createMotif(({ color }) => {
    const cone = "M-28-4L0-80 28-4Q0 6-28-4Z";
    return [
        drawPath(cone, paint.createShading(color)),
        clipLayer(cone, drawLine("M-30-12L30-34M-30-34L30-56M-30-54L30-76", CREAM, 6)),
        repeatLayer(9, (index, fraction) =>
            drawCircle(index * 6.8 - 27, Math.sin(fraction * Math.PI) * 4 - 4, 4.6, CREAM)
        ),
        transformLayer(
            "translate(0 -81)",
            repeatRadially(12, () => drawLine("M0 0V8", WHITE, 2.6))
        )
    ];
});

const drawPopper = createMotif(({ getRandom }) => {
    const cone = "M0 0L-24-70H24Z";
    return [
        drawPath(cone, paint.createShading(GOLD)),
        clipLayer(cone, drawLine("M-30-8L30-28M-30-28L30-48M-30-48L30-68", RED, 7)),
        drawEllipse(0, -70, 24, 7, paint.darkenColor(GOLD, 0.45)),
        repeatLayer(7, (index) =>
            transformLayer(
                `translate(0 -52) rotate(${index * 9 - 27}) scale(${getRandom(0.8, 1.2)})`,
                [
                    drawLine(
                        "M0-22V-52q0-12 6-18t-2-14t0-14t0-14",
                        paint.getAccentColor(index),
                        3
                    ),
                    symbols.drawStar(0, -128, {
                        scale: 0.55,
                        color: paint.getAccentColor(index + 1)
                    })
                ]
            )
        )
    ];
});

/** Returns a motif that hangs `drawItem(index)` along a sagging cord of `width`. */
const createGarland = (spacing, drawItem) =>
    createMotif(({ width = 380, sag = 24 }) => [
        drawLine(`M0 0Q${width / 2} ${sag * 2} ${width} 0`, CREAM, 1, { opacity: 0.8 }),
        repeatLayer(Math.round(width / spacing), (index, fraction) => {
            const y = 4 * sag * fraction * (1 - fraction);
            const angle =
                (Math.atan((4 * sag * (1 - 2 * fraction)) / width) * 180) / Math.PI;
            return transformLayer(
                `translate(${fraction * width} ${y}) rotate(${angle})`,
                drawItem(index)
            );
        })
    ]);

const drawBunting = createGarland(23, (index) =>
    drawPath("M-10 0H10L0 24Z", paint.createShading(paint.getAccentColor(index)))
);

const drawStringLights = createGarland(18, () => [
    symbols.drawGlow(0, 5, { radius: 13, opacity: 0.8 }),
    drawEllipse(0, 4.5, 2.6, 3.4, CREAM)
]);

const drawDiscoBall = createMotif(({ getRandom }) => [
    symbols.drawCord(0, 0, { color: CREAM }),
    symbols.drawGlow(0, 0, { radius: 84, color: PINK, opacity: 0.7 }),
    drawCircle(0, 0, 50, NAVY),
    repeatLayer(12, (row) =>
        repeatLayer(12, (column) => {
            const getCorner = (rowOffset, columnOffset) => {
                const latitude = ((row + rowOffset) * Math.PI) / 12;
                const longitude = ((column + columnOffset) * Math.PI) / 12;
                return [
                    -50 * Math.sin(latitude) * Math.cos(longitude),
                    -50 * Math.cos(latitude)
                ];
            };
            const color = paint.lightenColor(
                [VIOLET, BLUE, PINK][(row + column * 2) % 3],
                getRandom(0.1, 1.1 - (row + column) / 26)
            );
            return drawPath(
                `M${getCorner(0, 0)} ${getCorner(0, 0.93)} ${getCorner(0.93, 0.93)} ${getCorner(0.93, 0)}Z`,
                color
            );
        })
    ),
    symbols.drawSparkle(-26, -28, { scale: 2.2, color: WHITE })
]);

const drawCrowd = createBand(({ near, getRandom }) =>
    repeatLayer(17, (index) =>
        transformLayer(
            `translate(${index * 22 + 3} ${getRandom(-5, 7)}) rotate(${getRandom(-8, 8)})`,
            [
                drawCircle(0, 0, 7.5, near),
                drawPath("M-22 60L-13 16Q-12 8 0 8T13 16L22 60Z", near),
                index % 3 !== 1 && drawLine("M10 14L17 0 15-17", near, 4.6),
                index % 4 === 0 && drawLine("M-10 14L-17 0-19-16", near, 4.6)
            ]
        )
    )
);

const drawSpotlight = createMotif(({ color }) =>
    drawPath(
        "M-2 0L-26-230H26L2 0Z",
        paint.createVerticalFill(paint.applyAlpha(color, 0), color),
        0.7
    )
);

module.exports = {
    drawBalloon,
    drawBunting,
    drawCrowd,
    drawDiscoBall,
    drawGift,
    drawPartyHat,
    drawPopper,
    drawSpotlight,
    drawStringLights
};
