const { BLUE, CORAL, CREAM, GOLD, PINK, VIOLET } = require("../colors");
const { createDesign } = require("../createDesign");
const coast = require("../motifs/coast");
const landmarks = require("../motifs/landmarks");
const particles = require("../motifs/particles");
const party = require("../motifs/party");
const plants = require("../motifs/plants");
const sky = require("../motifs/sky");
const streets = require("../motifs/streets");
const terrain = require("../motifs/terrain");
const vehicles = require("../motifs/vehicles");
const water = require("../motifs/water");

module.exports = [
    createDesign(401, "Skyline", "dusk", [
        particles.drawStars(70),
        streets.drawSkyline(270, { towerHeight: 210 })
    ]),
    createDesign(402, "Iron tower", "rose", [
        sky.drawSun(250, 208),
        streets.drawSkyline(262, { towerHeight: 52 }),
        landmarks.drawIronTower(284, 260, { scale: 1.15 }),
        terrain.drawHills(260, { count: 1, amplitude: 1 }),
        sky.drawFlock(130, 180)
    ]),
    createDesign(403, "Bay bridge", "peach", [
        sky.drawSun(180, 196, { scale: 0.8 }),
        terrain.drawRidges(208, { count: 1, near: "#dd8a80" }),
        water.drawSea(226, { far: "#6fb0b8", near: "#27607a" }),
        landmarks.drawSuspensionBridge(286, 208, { scale: 1.15 }),
        coast.drawSailboat(90, 256, { scale: 0.3 })
    ]),
    createDesign(404, "Canal houses", "alpenglow", [
        particles.drawStars(70),
        sky.drawCrescent(264, 72, { scale: 0.5 }),
        water.drawSea(236),
        streets.drawTerrace(236),
        [60, 190, 300].map((x) =>
            water.drawReflection(x, 238, { color: GOLD, opacity: 0.7 })
        )
    ]),
    createDesign(405, "Big wheel", "midnight", [
        particles.drawStars(100),
        streets.drawSkyline(270, { towerHeight: 70 }),
        landmarks.drawFerrisWheel(284, 160, { scale: 1.1 })
    ]),
    createDesign(406, "Clock tower", "lagoon", [
        streets.drawSkyline(240, { towerHeight: 70, opacity: 0.4 }),
        water.drawSea(238),
        landmarks.drawClockTower(276, 240, { scale: 1.1 }),
        water.drawReflection(276, 242, { color: GOLD }),
        sky.drawFlock(316, 130, { color: CREAM, scale: 0.8 })
    ]),
    createDesign(407, "Yellow tram", "daylight", [
        sky.drawCloud(286, 80, { scale: 0.8 }),
        streets.drawTerrace(240, { opacity: 0.6 }),
        terrain.drawFloor(240),
        vehicles.drawTram(230, 258, { scale: 2.7 })
    ]),
    createDesign(408, "Blue domes", "cobalt", [
        water.drawSea(204),
        coast.drawSailboat(60, 226, { scale: 0.32 }),
        landmarks.drawDomedHouse(334, 176, { hasDome: false }),
        landmarks.drawDomedHouse(284, 196, { scale: 1.3 }),
        landmarks.drawDomedHouse(216, 240, { scale: 0.95 }),
        landmarks.drawDomedHouse(166, 276, { hasDome: false }),
        landmarks.drawDomedHouse(330, 262),
        plants.drawTree(264, 290, { color: "#e8478b" })
    ]),
    createDesign(409, "Concert night", "violet", [
        party.drawSpotlight(256, 250, { color: PINK, angle: 4 }),
        party.drawSpotlight(340, 250, { color: BLUE, angle: -14 }),
        party.drawSpotlight(150, 262, { color: GOLD, angle: 52 }),
        party.drawSpotlight(20, 262, { color: VIOLET, angle: 72 }),
        particles.drawConfetti(70),
        party.drawCrowd(226, { scale: 1.4 })
    ]),
    createDesign(410, "New home", "mint", [
        sky.drawCloud(290, 90, { scale: 0.7 }),
        streets.drawSkyline(232, { towerHeight: 70, opacity: 0.3 }),
        terrain.drawHills(230, { amplitude: 3 }),
        plants.drawTree(340, 244, { scale: 1.5 }),
        streets.drawHouse(250, 248, { color: CORAL, scale: 1.35 }),
        streets.drawBench(120, 250, { scale: 0.8 }),
        streets.drawStreetLamp(70, 252, { scale: 0.65 })
    ])
];
