const { CREAM, GOLD, RED, SNOW, WHITE } = require("../colors");
const { createMotif, mirrorLayer, repeatRadially } = require("../layers");
const paint = require("../paint");
const { drawCircle, drawEllipse, drawLine, drawPath } = require("../shapes");

const drawGlow = createMotif(({ radius = 60, color = GOLD }) =>
    drawCircle(0, 0, radius, paint.createGlow(color))
);

const drawShadow = createMotif(({ radius = 50 }) =>
    drawEllipse(0, 0, radius, radius / 9, "#1a0b2e", 0.2)
);

const drawStar = createMotif(({ color = GOLD }) => {
    const outline =
        "M0-10L2.9-4 9.5-3.1 4.8 1.5 5.9 8.1 0 5-5.9 8.1-4.8 1.5-9.5-3.1-2.9-4Z";
    return [drawLine(outline, color, 2), drawPath(outline, color)];
});

const drawSparkle = createMotif(({ color = CREAM }) =>
    drawPath("M0-8Q1-1 8 0Q1 1 0 8Q-1 1-8 0Q-1-1 0-8Z", color)
);

const drawHeart = createMotif(({ color = RED }) => [
    drawPath(
        "M0 20C-30 0-24-20-11-20Q-3-20 0-11Q3-20 11-20C24-20 30 0 0 20Z",
        paint.createShading(color)
    ),
    drawLine("M-17-8Q-17-15-11-15.5", WHITE, 2, { opacity: 0.55 })
]);

const drawSnowflake = createMotif(({ color = SNOW }) =>
    repeatRadially(6, () => [
        drawLine(
            "M0-9V-44M-11-31L0-22 11-31M-7-39L0-33 7-39M0-9L7-12.5 7.8-4.5",
            color,
            2.2
        ),
        drawPath("M0-52L3-46 0-41-3-46Z", color)
    ])
);

const drawBow = createMotif(({ color = RED }) => [
    mirrorLayer([
        drawPath("M0 0L15 15 9 15 7 21-2 2Z", paint.darkenColor(color, 0.12)),
        drawPath("M0 0C8-18 24-16 21-5C19 3 8 2 0 0Z", color),
        drawPath("M2-1Q10-10 15-7Q12-2 2-1Z", paint.darkenColor(color, 0.3))
    ]),
    drawCircle(0, -1, 4, paint.lightenColor(color, 0.15))
]);

/** A vertical cord from the origin up past the top edge. */
const drawCord = createMotif(({ color = GOLD }) => drawLine("M0 0V-500", color, 0.9));

module.exports = {
    drawBow,
    drawCord,
    drawGlow,
    drawHeart,
    drawShadow,
    drawSnowflake,
    drawSparkle,
    drawStar
};
