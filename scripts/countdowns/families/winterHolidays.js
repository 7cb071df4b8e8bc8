const { BLUE, GOLD, GREEN, RED, SAND, SNOW, TEAL } = require("../colors");
const { createDesign } = require("../createDesign");
const nursery = require("../motifs/nursery");
const outdoors = require("../motifs/outdoors");
const particles = require("../motifs/particles");
const party = require("../motifs/party");
const plants = require("../motifs/plants");
const streets = require("../motifs/streets");
const sweets = require("../motifs/sweets");
const symbols = require("../motifs/symbols");
const terrain = require("../motifs/terrain");
const winter = require("../motifs/winter");

module.exports = [
    createDesign(801, "Festive tree", "midnight", [
        particles.drawSnowfall(110),
        terrain.drawSnowfield(220),
        winter.drawFestiveTree(286, 250, { scale: 1.2 }),
        party.drawGift(206, 258, { color: RED, scale: 0.65 }),
        party.drawGift(162, 260, { color: GOLD, ribbonColor: RED, scale: 0.48 })
    ]),
    createDesign(802, "Baubles", "emerald", [
        particles.drawLightSpecks(50),
        winter.drawBauble(250, 96, { color: GOLD, scale: 0.7 }),
        winter.drawBauble(334, 124, { color: TEAL, scale: 0.75 }),
        winter.drawBauble(284, 190, { color: RED, scale: 1.4 }),
        plants.drawForest(276, { color: "#1f7a5c", treeScale: 0.9 }),
        party.drawStringLights(-10, 236, { sag: 14 })
    ]),
    createDesign(803, "Snowman", "frost", [
        plants.drawForest(218, { color: "#7f9acb" }),
        terrain.drawSnowfield(216),
        winter.drawSnowman(284, 256, { scale: 1.15 }),
        particles.drawSnowfall(120)
    ]),
    createDesign(804, "Snowy village", "alpenglow", [
        terrain.drawPeak(296, 100),
        plants.drawForest(216, { color: "#3d4380" }),
        terrain.drawSnowfield(214),
        streets.drawHouse(60, 238, { color: TEAL, roofColor: SNOW, scale: 0.55 }),
        streets.drawHouse(156, 242, { color: GOLD, roofColor: SNOW, scale: 0.7 }),
        streets.drawHouse(274, 254, { roofColor: SNOW, scale: 1.05 }),
        particles.drawSnowfall(110)
    ]),
    createDesign(805, "Stockings", "wine", [
        particles.drawLightSpecks(36),
        nursery.drawClothesline(166),
        winter.drawStocking(70, 178, { color: GREEN, scale: 0.9 }),
        winter.drawStocking(152, 175, { color: GOLD, scale: 0.95 }),
        winter.drawStocking(238, 160, { color: TEAL, scale: 1.1 }),
        winter.drawStocking(320, 138, { color: GREEN, scale: 1.25 })
    ]),
    createDesign(806, "Snowflakes", "cobalt", [
        particles.drawSnowfall(110),
        terrain.drawSnowfield(246),
        symbols.drawSnowflake(288, 138, { scale: 1.25, angle: 12 }),
        symbols.drawSnowflake(186, 202, { scale: 0.6 }),
        symbols.drawSnowflake(70, 196, { scale: 0.42, angle: 20 }),
        symbols.drawSnowflake(256, 40, { scale: 0.35 })
    ]),
    createDesign(807, "Festival of lights", "midnight", [
        particles.drawLightSpecks(40),
        terrain.drawFloor(238),
        winter.drawMenorah(286, 252, { scale: 1.05 }),
        party.drawGift(170, 256, { color: BLUE, scale: 0.75 }),
        party.drawGift(116, 256, { color: SNOW, ribbonColor: BLUE, scale: 0.55 })
    ]),
    createDesign(808, "Gingerbread", "mint", [
        particles.drawSnowfall(80),
        terrain.drawFloor(238),
        sweets.drawCandyCane(124, 252, { angle: -78, scale: 0.85 }),
        sweets.drawMug(176, 256),
        sweets.drawGingerbread(286, 254, { scale: 1.35, angle: 4 })
    ]),
    createDesign(809, "Snow globe", "dusk", [
        particles.drawLightSpecks(44),
        terrain.drawFloor(238),
        winter.drawSnowGlobe(284, 256, { scale: 1.1 }),
        party.drawStringLights(-10, 240, { width: 230, sag: 12 })
    ]),
    createDesign(810, "Wreath", "wine", [
        particles.drawSnowfall(70),
        terrain.drawSnowfield(236),
        winter.drawWreath(288, 134),
        outdoors.drawDeer(70, 254, { color: SAND, scale: 0.75, isFlipped: true }),
        outdoors.drawDeer(140, 256, { color: SAND, scale: 0.5 })
    ])
];
