const { BROWN, CREAM, GOLD, NAVY, RED, SAND, TEAL } = require("../colors");
const { createBand, createMotif, mirrorLayer, repeatLayer } = require("../layers");
const paint = require("../paint");
const { drawCircle, drawLine, drawPath, drawRect } = require("../shapes");
const outdoors = require("./outdoors");
const symbols = require("./symbols");

const WINDOW_LIGHT = "#ffdf8f";

const drawTowerBlock = createMotif(({ width, height, color, isLit, getRandom }) => [
    drawRect(0, -height, width, height, color),
    drawRect(width * 0.25, -height - getRandom(0, 8), width * 0.5, 10, color),
    height > 90 && drawLine(`M${width / 2} ${-height}v-20`, color, 1.2),
    isLit &&
        repeatLayer(Math.floor(height / 8) - 1, (row) =>
            repeatLayer(
                Math.floor(width / 6) - 1,
                (column) =>
                    getRandom(0, 1) > 0.5 &&
                    drawPath(
                        `M${4.5 + column * 6} ${6 + row * 8 - height}h2.6v3.8h-2.6Z`,
                        WINDOW_LIGHT,
                        getRandom(0.4, 1)
                    )
            )
        )
]);

/** Buildings right of the text rise to `towerHeight`; the others stay below it. */
const drawSkyline = createBand(({ far, near, towerHeight = 50, getRandom }) =>
    repeatLayer(3, (row, depth) =>
        repeatLayer(15, (index) => {
            const x = index * 26 - row * 9;
            const maxHeight = x > 222 ? towerHeight : Math.min(towerHeight, 72);
            return drawTowerBlock(x, 0, {
                width: getRandom(19, 28),
                height: maxHeight * getRandom(0.55, 1) * (1 - depth * 0.4),
                color: paint.mixColors(far, near, depth),
                isLit: row > 0
            });
        })
    )
);

const GABLES = [
    "L0-84 18-62",
    "h5v-8h5v-8h5v-6h6v6h5v8h5v8h5",
    "Q-8-64-8-78Q0-88 8-78Q8-64 18-62"
];

const drawTownhouse = createMotif(({ color, gable }) => [
    drawPath(`M-18 0V-62${gable}V0Z`, paint.createShading(color)),
    repeatLayer(3, (row) =>
        repeatLayer(3, (column) =>
            drawRect(
                column * 10 - 13,
                row * 14 - 57,
                6,
                9,
                (row + column * 2) % 4 ? CREAM : NAVY,
                1
            )
        )
    ),
    drawCircle(0, -69, 2.6, CREAM),
    drawRect(-4, -13, 8, 13, NAVY, 1)
]);

/** A row of townhouses that grow toward the right. */
const drawTerrace = createBand(({ far }) =>
    repeatLayer(11, (index) =>
        drawTownhouse(10 + index * 23 + index ** 2 * 1.1, 0, {
            color: paint.mixColors(paint.getAccentColor(index), far, 0.25),
            gable: GABLES[index % GABLES.length],
            scale: 0.64 + index * 0.061
        })
    )
);

const drawWindow = createMotif(() => [
    symbols.drawGlow(0, 0, { radius: 18, opacity: 0.5 }),
    drawRect(-6, -6, 12, 12, WINDOW_LIGHT, 1),
    drawLine("M0-6V6M-6 0H6", BROWN, 1)
]);

const drawHouse = createMotif(({ color = RED, roofColor = NAVY }) => [
    drawRect(24, -68, 9, 20, paint.darkenColor(color, 0.3)),
    drawRect(0, -32, 48, 32, paint.darkenColor(color, 0.25)),
    drawPath("M-42 0V-32L-18-56 6-32V0Z", color),
    drawPath("M-18-59H32L56-29H8Z", roofColor),
    drawLine("M-46-29L-18-57 8-31", roofColor, 4.5),
    drawRect(-24, -20, 12, 20, paint.darkenColor(color, 0.6), 2),
    drawWindow(-18, -34, { scale: 0.8 }),
    drawWindow(18, -16),
    drawWindow(36, -16)
]);

const drawStreetLamp = createMotif(({ near }) => [
    symbols.drawGlow(0, -106, { radius: 48 }),
    drawPath("M-6-96L-10-115H10L6-96Z", CREAM),
    drawPath("M-13-114L0-126 13-114ZM-7-97H7L2-90V-24L6 0H-6L-2-24V-90Z", near)
]);

const drawBench = createMotif(({ near }) => [
    drawLine("M-24 0V-30M24 0V-30", near, 2.6),
    drawLine("M-29-29H29M-29-22H29M-32-13H32", BROWN, 4.5)
]);

const drawChapel = createMotif(() => [
    drawPath("M-40 0V-38L0-66 40-38V0Z", paint.createShading(CREAM)),
    drawLine("M-44-36L0-67 44-36", "#a8475c", 5),
    drawRect(-13, -96, 26, 96, "#fffaf0"),
    drawPath("M-17-95L0-136 17-95Z", paint.createShading("#a8475c")),
    drawPath("M-9 0V-20A9 9 0 0 1 9-20V0ZM-5-72V-83A5 5 0 0 1 5-83V-72Z", BROWN),
    mirrorLayer(drawRect(22, -32, 8, 18, GOLD, 4)),
    symbols.drawHeart(0, -50, { scale: 0.3 })
]);

const drawCollege = createMotif(() => [
    outdoors.drawFlag(0, -108, { scale: 0.6 }),
    drawPath("M-28-78A28 30 0 0 1 28-78Z", paint.createShading(TEAL)),
    drawRect(-31, -79, 62, 30, SAND),
    mirrorLayer([
        drawRect(0, -44, 84, 44, "#c4654d"),
        drawRect(0, -48, 87, 5, CREAM),
        repeatLayer(3, (index) =>
            drawRect(49 + index * 11.5, -35, 6.5, 22, WINDOW_LIGHT, 3)
        )
    ]),
    drawRect(-42, -50, 84, 50, "#7d3f3d"),
    repeatLayer(6, (index) =>
        drawRect(index * 15.2 - 42, -50, 8, 48, paint.createShading(CREAM))
    ),
    drawPath("M-49-48V-53L0-75 49-53V-48ZM-48-5H48V0H54V5H-54V0H-48Z", CREAM),
    drawCircle(0, -60, 5.5, GOLD)
]);

module.exports = {
    drawBench,
    drawChapel,
    drawCollege,
    drawHouse,
    drawSkyline,
    drawStreetLamp,
    drawTerrace
};
