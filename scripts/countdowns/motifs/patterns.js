const { CORAL, GOLD, NAVY, PINK, VIOLET, WHITE } = require("../colors");
const { createBand, createMotif, repeatLayer, transformLayer } = require("../layers");
const paint = require("../paint");
const { drawCircle, drawLine, drawPath, drawRect } = require("../shapes");
const symbols = require("./symbols");

const TILE_SIZE = 45;
const TILE_PATHS = [
    "M0 0H45A45 45 0 0 1 0 45Z",
    "M22.5 6A16.5 16.5 0 1 0 22.6 6Z",
    "M0 45A45 45 0 0 1 45 0A45 45 0 0 1 0 45Z",
    "M0 0L45 45H0Z",
    "M0 22.5A1 1 0 0 1 45 22.5ZM0 45A1 1 0 0 1 45 45Z"
];

/** Fills the cells right of the text and below it, in a staircase outline. */
const drawTiles = createBand(({ colors, getRandom }) =>
    [6, 6, 6, 5, 3, 0].map((firstColumn, row) =>
        repeatLayer(8 - firstColumn, (index) => {
            const colorIndex = row * 2 + firstColumn + index;
            return transformLayer(
                `translate(${(firstColumn + index) * TILE_SIZE} ${row * TILE_SIZE})`,
                [
                    drawRect(
                        0,
                        0,
                        TILE_SIZE,
                        TILE_SIZE,
                        colors[colorIndex % colors.length]
                    ),
                    drawPath(
                        TILE_PATHS[Math.floor(getRandom(0, TILE_PATHS.length))],
                        colors[(colorIndex + 2) % colors.length]
                    )
                ]
            );
        })
    )
);

const drawStripes = createBand(({ colors }) =>
    colors.map((color, index) => {
        const radius = 44 + index * 15;
        return drawLine(
            `M-10 ${index * 15}H216a${radius} ${radius} 0 0 0 ${radius} ${-radius}V-300`,
            color,
            15.4
        );
    })
);

const drawRibbon = createBand(({ startColor, endColor }) =>
    repeatLayer(44, (index, fraction) =>
        drawLine(
            `M-10 ${fraction * 50}C110 ${90 - fraction * 130} ${250 + fraction * 90} ${fraction * 150 - 30} ${290 + fraction * 110} ${fraction * 110 - 220}`,
            paint.mixColors(startColor, endColor, fraction),
            0.9
        )
    )
);

const drawConcentricDiscs = createMotif(({ startColor, endColor }) =>
    repeatLayer(7, (index, fraction) =>
        drawCircle(
            0,
            0,
            100 - index * 14,
            paint.mixColors(startColor, endColor, fraction)
        )
    )
);

const drawPebble = createMotif(({ color }) =>
    drawPath(
        "M-50-14C-48-34-14-38 10-36S54-26 50-11S18 1-4 0S-52 0-50-14Z",
        paint.createShading(color)
    )
);

const drawColumn = createMotif(({ color }) => [
    drawPath("M-24 0L0 13V200H-24Z", color),
    drawPath("M24 0L0 13V200H24Z", paint.darkenColor(color, 0.35)),
    drawPath("M-24 0L0-13 24 0 0 13Z", paint.lightenColor(color, 0.45))
]);

const drawColumns = createBand(({ getRandom }) =>
    repeatLayer(4, (row, depth) =>
        repeatLayer(9, (index, fraction) =>
            drawColumn(
                index * 48 - (row % 2) * 24,
                row * 22 - fraction ** 3 * 190 * (1 - depth * 0.8) + getRandom(-9, 9),
                {
                    color: paint.mixColors(VIOLET, row % 2 ? CORAL : PINK, fraction)
                }
            )
        )
    )
);

const drawSphere = createMotif(({ color }) => [
    drawCircle(
        0,
        0,
        40,
        paint.createVerticalFill(
            paint.lightenColor(color, 0.3),
            color,
            paint.mixColors(color, "#5a2bb0", 0.7)
        )
    ),
    symbols.drawGlow(-13, -17, { radius: 19, color: WHITE, opacity: 0.6 })
]);

const GOLDEN_ANGLE = 137.508;

const drawDotSpiral = createMotif(() =>
    repeatLayer(320, (index, fraction) =>
        transformLayer(
            `rotate(${index * GOLDEN_ANGLE})`,
            drawCircle(
                0,
                Math.sqrt(index) * 5.4,
                1.2 + Math.sin(fraction * Math.PI) * 2.8,
                paint.mixColors(GOLD, CORAL, fraction)
            )
        )
    )
);

const drawCrystal = createMotif(({ color }) => [
    drawPath(
        "M-12 0L-22-104 0-136 22-104 12 0Z",
        paint.createVerticalFill(
            paint.lightenColor(color, 0.4),
            color,
            paint.darkenColor(color, 0.5)
        )
    ),
    drawPath("M-12 0L-22-104 0-136-8-100-4 0Z", WHITE, 0.3),
    drawPath("M12 0L22-104 0-136 9-100 5 0Z", NAVY, 0.25),
    drawPath("M-8-100L0-136 9-100Z", WHITE, 0.45)
]);

const drawPaperLayers = createBand(({ startColor, endColor }) =>
    repeatLayer(6, (index, fraction) => {
        const edge =
            "M-120 10C-40-20 10 22 80 8S170 16 214-8S240-80 256-110S250-170 280-260";
        return transformLayer(`translate(${index * 19} ${index * 15})`, [
            [12, 7, 3].map((width) => drawLine(edge, NAVY, width, { opacity: 0.07 })),
            drawPath(
                `${edge}H400V200H-120Z`,
                paint.mixColors(startColor, endColor, fraction)
            )
        ]);
    })
);

module.exports = {
    drawColumns,
    drawConcentricDiscs,
    drawCrystal,
    drawDotSpiral,
    drawPaperLayers,
    drawPebble,
    drawRibbon,
    drawSphere,
    drawStripes,
    drawTiles
};
