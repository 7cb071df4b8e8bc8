const { CORAL, CREAM, GOLD } = require("../colors");
const { createDesign } = require("../createDesign");
const outdoors = require("../motifs/outdoors");
const particles = require("../motifs/particles");
const plants = require("../motifs/plants");
const sky = require("../motifs/sky");
const streets = require("../motifs/streets");
const terrain = require("../motifs/terrain");
const water = require("../motifs/water");

module.exports = [
    createDesign(101, "Summit flag", "alpenglow", [
        particles.drawStars(60),
        terrain.drawPeak(150, 168, { scale: 0.7 }),
        terrain.drawPeak(50, 180, { scale: 0.6 }),
        terrain.drawPeak(284, 92, { scale: 1.1 }),
        outdoors.drawFlag(284, 93, { scale: 0.8 }),
        terrain.drawRidges(232, { count: 3, gap: 13 })
    ]),
    createDesign(102, "Lakeside cabin", "lagoon", [
        sky.drawSun(190, 196, { scale: 0.6 }),
        terrain.drawPeak(300, 104, { scale: 0.8 }),
        terrain.drawRidges(196, { count: 2, gap: 10, near: "#17606e" }),
        plants.drawForest(216, { treeScale: 0.36 }),
        water.drawSea(218),
        water.drawReflection(286, 222, { color: GOLD }),
        plants.drawPine(338, 220, { scale: 1.3 }),
        streets.drawHouse(280, 220, { scale: 0.75 })
    ]),
    createDesign(103, "Campfire night", "midnight", [
        particles.drawStars(220),
        sky.drawCrescent(268, 84, { scale: 0.7 }),
        terrain.drawRidges(190),
        plants.drawPine(338, 244, { scale: 2 }),
        plants.drawPine(24, 250, { scale: 1.3 }),
        plants.drawPine(56, 250),
        outdoors.drawTent(250, 248),
        outdoors.drawCampfire(150, 250)
    ]),
    createDesign(104, "Cable car", "daylight", [
        sky.drawCloud(300, 56, { scale: 0.6 }),
        terrain.drawPeak(320, 150),
        terrain.drawPeak(60, 166, { scale: 0.8 }),
        terrain.drawPeak(180, 176, { scale: 0.8 }),
        outdoors.drawCableCar(286, 108),
        plants.drawForest(270, { treeScale: 0.7 })
    ]),
    createDesign(105, "Forest stag", "forest", [
        sky.drawSun(286, 168, { scale: 1.3 }),
        plants.drawForest(214, { color: "#6bb085", treeScale: 0.6 }),
        terrain.drawHills(214, { amplitude: 4 }),
        outdoors.drawDeer(284, 250, { scale: 1.25 }),
        plants.drawPine(28, 262, { scale: 1.7 }),
        plants.drawPine(74, 262, { scale: 1.2 })
    ]),
    createDesign(106, "Above the clouds", "rose", [
        sky.drawSun(150, 206, { scale: 0.8 }),
        terrain.drawPeak(56, 172, { scale: 0.6 }),
        sky.drawCloudBank(204),
        terrain.drawCliff(300, 172),
        outdoors.drawHiker(288, 172, { scale: 1.35 }),
        sky.drawFlock(250, 74, { color: CREAM, scale: 0.8 })
    ]),
    createDesign(107, "Waterfall", "mint", [
        terrain.drawRidges(192, { count: 2, near: "#4c9a7c" }),
        plants.drawForest(230, { color: "#2f7d66" }),
        water.drawSea(230, { far: "#6fcfcf" }),
        plants.drawPine(254, 92, { scale: 0.6 }),
        plants.drawPine(330, 82, { scale: 0.75 }),
        water.drawWaterfall(286, 86)
    ]),
    createDesign(108, "Ski run", "cobalt", [
        terrain.drawPeak(70, 168, { scale: 0.8 }),
        terrain.drawPeak(190, 160, { scale: 0.9 }),
        terrain.drawPeak(300, 96),
        outdoors.drawSkiSlope(140),
        plants.drawPine(340, 262),
        plants.drawPine(30, 268, { scale: 0.7 }),
        outdoors.drawSkier(250, 234, { angle: -18, scale: 1.35 }),
        particles.drawSnowfall(50)
    ]),
    createDesign(109, "Red canyon", "ember", [
        sky.drawSun(218, 196, { scale: 0.75 }),
        terrain.drawMesa(90, 218, { scale: 0.55, isFlipped: true }),
        terrain.drawMesa(304, 222, { scale: 1.35 }),
        terrain.drawHills(218, { amplitude: 4 }),
        plants.drawCactus(40, 262),
        plants.drawCactus(180, 256, { scale: 0.55 })
    ]),
    createDesign(110, "Cherry blossom peak", "blush", [
        sky.drawSun(172, 200, { color: CORAL }),
        terrain.drawVolcano(266, 120),
        plants.drawForest(238, { treeScale: 0.3 }),
        water.drawSea(238),
        plants.drawCherryBranch(360, 36, { scale: 1.2 }),
        particles.drawPetals(40)
    ])
];
