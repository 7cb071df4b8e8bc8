const { CARD_SIZE, TEXT_AREA } = require("../../../src/domain/countdowns/cardLayout.js");
const { CREAM, GOLD, PINK, WHITE } = require("../colors");
const { createMotif, repeatLayer } = require("../layers");
const paint = require("../paint");
const { drawCircle, drawLine, drawPath } = require("../shapes");
const symbols = require("./symbols");

const FADE_DISTANCE = 26;
const TEXT_MARGIN = 8;

/** Particles fade out toward TEXT_AREA, so that they leave its contrast intact. */
const getOpacity = (x, y) => {
    const { left, top, width, height } = TEXT_AREA;
    const distance = Math.max(x - left - width, y - top - height) - TEXT_MARGIN;
    return Math.min(Math.max(distance / FADE_DISTANCE, 0), 1);
};

/** Returns a function that scatters `count` particles, each from `drawParticle(index)`. */
const createScatter =
    (drawParticle) =>
    (count) =>
    ({ getRandom }) =>
        repeatLayer(count, (index) => {
            const x = getRandom(0, CARD_SIZE.width);
            const y = getRandom(0, CARD_SIZE.height);
            return createMotif(() => drawParticle(index))(x, y, {
                scale: getRandom(0.45, 1),
                angle: getRandom(-50, 50),
                opacity: getOpacity(x, y)
            });
        });

const CONFETTI_PATHS = [
    "M-2 0H2",
    "M0 0H.1",
    "M-6 0Q-3-5 0 0T6 0",
    "M0-3V3",
    "M-3 2Q0-4 4 0"
];

const drawStars = createScatter((index) =>
    index % 16 === 0
        ? symbols.drawSparkle(0, 0, { scale: 0.5 })
        : drawCircle(0, 0, 0.85, CREAM, 0.85)
);

const drawSnowfall = createScatter(() => drawCircle(0, 0, 2, WHITE, 0.85));

const drawSparkles = createScatter((index) =>
    symbols.drawSparkle(0, 0, { scale: 0.7, color: index % 2 ? GOLD : CREAM })
);

const drawConfetti = createScatter((index) =>
    drawLine(
        CONFETTI_PATHS[index % CONFETTI_PATHS.length],
        paint.getAccentColor(index),
        3
    )
);

const drawLightSpecks = createScatter((index) => [
    symbols.drawGlow(0, 0, { radius: 6 + (index % 4) * 2 }),
    drawCircle(0, 0, 1.2, CREAM)
]);

const drawBubbles = createScatter(() => [
    drawCircle(0, 0, 6, WHITE, 0.3),
    drawLine("M-4-1Q-3.5-3.5-1-4", WHITE, 1)
]);

const drawPetals = createScatter((index) =>
    drawPath("M-5 0Q0-6 5-1Q1 5-5 0Z", index % 2 ? PINK : CREAM)
);

const drawHearts = createScatter((index) =>
    symbols.drawHeart(0, 0, { scale: 0.25, color: index % 2 ? PINK : CREAM })
);

module.exports = {
    drawBubbles,
    drawConfetti,
    drawHearts,
    drawLightSpecks,
    drawPetals,
    drawSnowfall,
    drawSparkles,
    drawStars
};
