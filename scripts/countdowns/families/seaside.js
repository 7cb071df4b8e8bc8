const { BLUE, BROWN, CORAL, GOLD, GREEN, PINK, RED, SAND, TEAL } = require("../colors");
const { createDesign } = require("../createDesign");
const coast = require("../motifs/coast");
const particles = require("../motifs/particles");
const plants = require("../motifs/plants");
const sky = require("../motifs/sky");
const symbols = require("../motifs/symbols");
const terrain = require("../motifs/terrain");
const water = require("../motifs/water");

module.exports = [
    createDesign(201, "Palm sunset", "dusk", [
        sky.drawSun(236, 196),
        water.drawSea(204),
        water.drawReflection(236, 204),
        terrain.drawHills(258, { count: 1, amplitude: 5 }),
        plants.drawPalm(322, 268, { scale: 1.5 }),
        plants.drawPalm(30, 268, { scale: 0.75, isFlipped: true }),
        sky.drawFlock(130, 180)
    ]),
    createDesign(202, "Lighthouse", "midnight", [
        particles.drawStars(160),
        water.drawSea(206),
        terrain.drawCliff(300, 200),
        coast.drawLighthouse(292, 201),
        water.drawWaves(244, { count: 2 }),
        coast.drawSailboat(80, 216, { scale: 0.3 })
    ]),
    createDesign(203, "Regatta", "daylight", [
        sky.drawCloud(310, 84, { scale: 0.8 }),
        water.drawSea(206, { far: "#3aa5cf" }),
        coast.drawSailboat(60, 214, { scale: 0.42, color: GOLD }),
        coast.drawSailboat(150, 226, { scale: 0.62, color: TEAL }),
        coast.drawSailboat(280, 238, { scale: 1.4, angle: -4 }),
        water.drawWaves(236, { count: 3, far: "#2f94c4" })
    ]),
    createDesign(204, "Beach day", "daylight", [
        sky.drawSun(268, 70, { scale: 0.7 }),
        water.drawBeach(180),
        symbols.drawShadow(272, 250, { radius: 62 }),
        coast.drawParasol(304, 250, { angle: -10, scale: 1.2 }),
        coast.drawDeckchair(258, 250, { scale: 1.15 }),
        symbols.drawStar(160, 252, { color: CORAL, angle: 20 })
    ]),
    createDesign(205, "Beach huts", "peach", [
        sky.drawFlock(280, 104),
        water.drawSea(186, { far: "#58bfc4" }),
        terrain.drawHills(226, { count: 2, amplitude: 3, far: SAND, near: "#ebb97f" }),
        [RED, TEAL, GOLD, BLUE, CORAL].map((color, index) =>
            coast.drawBeachHut(44 + index * 68, 246, { color, scale: 1.05 })
        )
    ]),
    createDesign(206, "Surfboards", "lagoon", [
        sky.drawSun(110, 200, { scale: 0.6 }),
        water.drawBeach(198),
        coast.drawSurfboard(246, 252, { color: GOLD, angle: -9, scale: 0.9 }),
        coast.drawSurfboard(286, 252, { color: CORAL, scale: 1.3 }),
        coast.drawSurfboard(324, 252, { color: TEAL, angle: 8, scale: 1.05 })
    ]),
    createDesign(207, "Whale watching", "alpenglow", [
        particles.drawStars(50),
        sky.drawSun(290, 178, { scale: 1.3 }),
        water.drawSea(204),
        water.drawWhaleTail(280, 228, { scale: 1.1, angle: 6 }),
        water.drawWaves(222, { count: 3 }),
        sky.drawFlock(70, 180)
    ]),
    createDesign(208, "Coral reef", "cobalt", [
        particles.drawBubbles(36),
        terrain.drawHills(232),
        plants.drawSprig(338, 262, { color: TEAL, scale: 1.7 }),
        water.drawCoral(290, 272, { scale: 1.1 }),
        water.drawCoral(46, 272, { color: CORAL }),
        plants.drawSprig(100, 276, { color: TEAL, scale: 0.8 }),
        water.drawFish(272, 130, { scale: 1.6 }),
        water.drawFish(210, 200, { color: GOLD }),
        water.drawFish(150, 180, { color: PINK, scale: 0.7 })
    ]),
    createDesign(209, "Desert island", "mint", [
        sky.drawCloud(70, 190, { scale: 0.7 }),
        water.drawSea(204, { far: "#3cbfbf", near: "#13718a" }),
        coast.drawIsland(264, 232),
        plants.drawPalm(290, 218, { color: GREEN, trunkColor: BROWN, scale: 1.1 }),
        plants.drawPalm(302, 220, {
            color: "#49ad72",
            trunkColor: BROWN,
            scale: 0.7,
            angle: 14,
            isFlipped: true
        }),
        coast.drawSandcastle(242, 226, { scale: 0.42 })
    ]),
    createDesign(210, "Evening pier", "rose", [
        particles.drawStars(70),
        sky.drawCrescent(280, 96, { scale: 0.6 }),
        sky.drawSun(76, 210, { scale: 0.75 }),
        water.drawSea(212),
        water.drawReflection(76, 212),
        water.drawReflection(304, 234, { color: GOLD }),
        coast.drawPier(116, 210, { scale: 1.15 })
    ])
];
