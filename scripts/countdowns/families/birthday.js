const { BLUE, BROWN, CORAL, CREAM, GOLD, PINK, RED, TEAL, VIOLET } = require("../colors");
const { createDesign } = require("../createDesign");
const paint = require("../paint");
const particles = require("../motifs/particles");
const party = require("../motifs/party");
const plants = require("../motifs/plants");
const sky = require("../motifs/sky");
const sweets = require("../motifs/sweets");
const symbols = require("../motifs/symbols");
const terrain = require("../motifs/terrain");

module.exports = [
    createDesign(501, "Birthday cake", "violet", [
        particles.drawConfetti(70),
        terrain.drawFloor(238),
        sweets.drawBirthdayCake(280, 252, { scale: 1.12 }),
        party.drawGift(166, 254, { color: TEAL, scale: 0.75 }),
        party.drawPartyHat(106, 254, { color: CORAL, scale: 0.6 })
    ]),
    createDesign(502, "Balloons", "cobalt", [
        sky.drawCloudBank(222),
        party.drawBalloon(290, 88, { color: GOLD, scale: 1.15 }),
        party.drawBalloon(254, 122, { color: VIOLET, angle: -16 }),
        party.drawBalloon(328, 126, { color: TEAL, angle: 20 }),
        party.drawBalloon(290, 146, { color: RED, scale: 1.1 }),
        party.drawBalloon(130, 196, { color: PINK, scale: 0.5 }),
        party.drawBalloon(56, 184, { color: CORAL, scale: 0.4 })
    ]),
    createDesign(503, "Presents", "lagoon", [
        particles.drawSparkles(40),
        terrain.drawFloor(238),
        symbols.drawShadow(250, 254, { radius: 110 }),
        party.drawGift(286, 254, { width: 100, height: 66 }),
        party.drawGift(286, 188, { color: GOLD, ribbonColor: RED, width: 72 }),
        party.drawGift(288, 142, { color: PINK, scale: 0.8 }),
        party.drawGift(192, 256, { color: VIOLET, ribbonColor: GOLD }),
        party.drawGift(130, 256, { color: BLUE, scale: 0.65 })
    ]),
    createDesign(504, "Cupcakes", "blush", [
        particles.drawConfetti(50),
        terrain.drawFloor(238),
        sweets.drawCupcake(76, 254, { color: VIOLET, scale: 0.8 }),
        sweets.drawCupcake(166, 254, { color: GOLD, icingColor: BROWN }),
        sweets.drawCupcake(284, 256, { color: TEAL, scale: 1.7 })
    ]),
    createDesign(505, "Make a wish", "midnight", [
        particles.drawLightSpecks(40),
        [24, 32, 22, 34, 28, 44, 66, 54].map((height, index) =>
            sweets.drawCandle(30 + index * 43, 274, {
                height,
                color: paint.getAccentColor(index),
                scale: 2.1
            })
        )
    ]),
    createDesign(506, "Party hats", "honey", [
        particles.drawConfetti(70),
        terrain.drawFloor(238),
        symbols.drawShadow(250, 252, { radius: 100 }),
        party.drawPartyHat(292, 248, { color: RED, scale: 1.6 }),
        party.drawPartyHat(204, 252, { color: TEAL }),
        party.drawPartyHat(120, 236, { color: VIOLET, scale: 0.8, angle: -104 })
    ]),
    createDesign(507, "Party popper", "onyx", [
        particles.drawConfetti(150),
        party.drawPopper(208, 262, { angle: 34, scale: 1.05 })
    ]),
    createDesign(508, "Ice cream", "mint", [
        particles.drawConfetti(50),
        sky.drawCloudBank(226),
        sweets.drawIceCream(290, 262, {
            colors: [BROWN, CREAM, PINK],
            angle: 5,
            scale: 1.2
        }),
        sweets.drawIceCream(226, 276, { colors: [VIOLET, GOLD], angle: -16, scale: 0.85 })
    ]),
    createDesign(509, "Garden party", "forest", [
        party.drawBunting(232, -6, { width: 170, angle: 38, sag: 16 }),
        terrain.drawHills(226),
        plants.drawTree(322, 250, { scale: 2.2 }),
        party.drawBunting(-10, 164, { width: 330, sag: 18 }),
        party.drawGift(240, 258, { scale: 0.7 }),
        plants.drawMeadow(248)
    ]),
    createDesign(510, "Doughnuts", "lilac", [
        particles.drawConfetti(80),
        sweets.drawDoughnut(296, 128, { color: "#ff7aa5", scale: 1.35 }),
        sweets.drawDoughnut(220, 218, { color: "#6b3b2e", scale: 1.1 }),
        sweets.drawDoughnut(330, 244, { color: CREAM }),
        sweets.drawDoughnut(104, 246, { color: TEAL })
    ])
];
