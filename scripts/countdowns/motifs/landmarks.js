const { CREAM, GOLD, NAVY, PINK, RED, WHITE } = require("../colors");
const {
    clipLayer,
    createBand,
    createMotif,
    mirrorLayer,
    repeatLayer,
    repeatRadially,
    transformLayer
} = require("../layers");
const paint = require("../paint");
const { drawCircle, drawLine, drawPath, drawRect } = require("../shapes");
const symbols = require("./symbols");

const drawPyramid = createMotif(({ far, near }) => [
    drawPath("M-84 0L0-84 84 0Z", paint.createVerticalFill(GOLD, far)),
    drawPath("M-84 0L0-84-26 0Z", near, 0.5),
    repeatLayer(7, (index) =>
        drawLine(
            `M${-10 - index * 10} ${index * 10 - 73}h${20 + index * 20}`,
            near,
            0.6,
            { opacity: 0.2 }
        )
    )
]);

const drawPagoda = createMotif(({ near }) => [
    drawLine("M0-116V-146", near, 2),
    repeatLayer(4, (level) =>
        transformLayer(`translate(0 ${-level * 30}) scale(${1 - level * 0.14} 1)`, [
            drawRect(-26, -20, 52, 22, paint.createShading(RED)),
            repeatLayer(3, (index) => drawRect(-18 + index * 14, -14, 8, 11, GOLD, 1)),
            drawPath(
                "M-50-25Q-28-23-16-35H16Q28-23 50-25Q44-17 30-17H-30Q-44-17-50-25Z",
                near
            )
        ])
    )
]);

const drawViaduct = createBand(({ far, near }) =>
    drawPath(
        `M-8 0H376V90${"h-6V28a18 18 0 0 0-36 0V90h-6".repeat(8)}Z`,
        paint.createVerticalFill(paint.mixColors(far, near, 0.7), near)
    )
);

const drawIronTower = createMotif(({ near }) => {
    const outline =
        "M-48 0Q-10-66-3-164H3Q10-66 48 0H28A30 34 0 0 0-28 0ZM-12-48H12L6-78H-6Z";
    return [
        drawPath(outline, near),
        clipLayer(
            outline,
            repeatLayer(24, (index) =>
                mirrorLayer(
                    drawLine(`M-50 ${30 - index * 9}l100-60`, GOLD, 0.5, {
                        opacity: 0.65
                    })
                )
            )
        ),
        drawLine("M-29-43H29M-17-82H17M-5-162H5", near, 5),
        drawLine("M0-164V-182", near, 1.6),
        symbols.drawGlow(0, -168, { radius: 14 })
    ];
});

const drawClockFace = createMotif(() => [
    drawCircle(0, 0, 56, paint.createShading(GOLD)),
    drawCircle(0, 0, 48, CREAM),
    repeatRadially(60, (index) =>
        index % 5 ? drawLine("M0-44v2", NAVY, 0.6) : drawLine("M0-44v7", NAVY, 2.2)
    ),
    drawLine("M-1-25L0 0-15-31", NAVY, 3),
    drawCircle(0, 0, 4, RED)
]);

const drawClockTower = createMotif(({ near }) => [
    drawPath(
        "M-16 0V-92H-20V-130H-16L-9-146V-154L0-180 9-154V-146L16-130H20V-92H16V0Z",
        near
    ),
    drawPath(`M-16 0V-30${"h-9l-3-12-3 12".repeat(12)}V0Z`, near),
    drawLine("M-8-84V-8M0-84V-8M8-84V-8", GOLD, 1.4, { dashes: "12 7", opacity: 0.6 }),
    repeatLayer(23, (index) => drawRect(-191 + index * 7.5, -22, 2.5, 12, GOLD, 1)),
    drawClockFace(0, -111, { scale: 0.27 })
]);

const drawSuspensionBridge = createMotif(({ color = RED }) => {
    const cable = "M-330-4Q-90 10 0-104Q40-30 130-6";
    return [
        clipLayer(
            `${cable}V0H-330Z`,
            repeatLayer(56, (index) => drawLine(`M${index * 8 - 320} 0V-110`, color, 0.7))
        ),
        drawLine(cable, color, 2.2),
        drawLine(
            "M-7 34V-108M7 34V-108M-7-100H7M-7-74H7M-7-48H7M-7-22H7M-330 0H130",
            color,
            4.5
        ),
        drawLine("M-330 4H130M-12 35H12", paint.darkenColor(color, 0.5), 4)
    ];
});

const drawFerrisWheel = createMotif(({ near }) => [
    symbols.drawGlow(0, 0, { radius: 84, color: PINK, opacity: 0.4 }),
    drawLine("M0-58A58 58 0 1 0 .1-58M0-42A42 42 0 1 0 .1-42", CREAM, 1.4),
    repeatRadially(12, (index) => [
        drawLine("M0 0V-58", CREAM, 0.8),
        transformLayer(`translate(0 -58) rotate(${-index * 30})`, [
            drawRect(-6.5, -1, 13, 14, paint.getAccentColor(index), 5),
            drawRect(-4, 2, 8, 4.5, CREAM, 1.5)
        ])
    ]),
    drawLine("M-32 100L0 0 32 100", near, 4.5),
    drawCircle(0, 0, 6, GOLD)
]);

const drawBroadcastTower = createMotif(({ near }) => [
    drawPath("M-8 0L-3-150H3L8 0Z", near),
    drawLine("M0-150V-190", CREAM, 1.8),
    drawCircle(0, -128, 17, paint.createShading("#aab4d4")),
    drawLine("M-14-127H15", GOLD, 3, { dashes: "1 4.5" }),
    symbols.drawGlow(0, -190, { radius: 10, color: RED })
]);

const drawDomedHouse = createMotif(({ hasDome = true }) => [
    hasDome && [
        drawPath("M-21-42A21 23 0 0 1 21-42Z", paint.createShading("#1f66d1")),
        drawLine("M0-65v-8", WHITE, 2)
    ],
    drawRect(-26, -43, 52, 90, "#fffaf0", 3),
    drawRect(14, -43, 12, 90, "#d5dcef", 2),
    [-18, -2].map((x) => drawPath(`M${x}-18v-11a4.5 4.5 0 0 1 9 0v11Z`, "#1f66d1"))
]);

module.exports = {
    drawBroadcastTower,
    drawClockFace,
    drawClockTower,
    drawDomedHouse,
    drawFerrisWheel,
    drawIronTower,
    drawPagoda,
    drawPyramid,
    drawSuspensionBridge,
    drawViaduct
};
