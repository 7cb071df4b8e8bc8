const { CORAL, GOLD, PINK, TEAL } = require("../colors");
const { createDesign } = require("../createDesign");
const festival = require("../motifs/festival");
const landmarks = require("../motifs/landmarks");
const particles = require("../motifs/particles");
const party = require("../motifs/party");
const plants = require("../motifs/plants");
const romance = require("../motifs/romance");
const streets = require("../motifs/streets");
const symbols = require("../motifs/symbols");
const terrain = require("../motifs/terrain");
const vehicles = require("../motifs/vehicles");
const water = require("../motifs/water");

module.exports = [
    createDesign(901, "City fireworks", "midnight", [
        particles.drawStars(80),
        festival.drawFirework(286, 104, { scale: 1.15 }),
        festival.drawFirework(206, 192, { color: PINK, scale: 0.65 }),
        festival.drawFirework(332, 184, { color: TEAL, scale: 0.55 }),
        streets.drawSkyline(270, { towerHeight: 66 }),
        landmarks.drawBroadcastTower(80, 270, { scale: 0.55 })
    ]),
    createDesign(902, "Almost midnight", "onyx", [
        particles.drawSparkles(70),
        symbols.drawGlow(280, 190, { radius: 110, opacity: 0.5 }),
        landmarks.drawClockFace(280, 190, { scale: 1.25 }),
        party.drawStringLights(-10, 206, { width: 210, sag: 18, angle: 8 })
    ]),
    createDesign(903, "Pop the cork", "ember", [
        particles.drawLightSpecks(40),
        terrain.drawFloor(244),
        festival.drawBottle(262, 258, { angle: 14, scale: 1.05 }),
        romance.drawFlute(190, 258, { scale: 0.75 }),
        romance.drawFlute(150, 258, { scale: 0.75 })
    ]),
    createDesign(904, "Mirror ball", "violet", [
        particles.drawSparkles(50),
        party.drawDiscoBall(288, 124, { scale: 1.05 }),
        party.drawCrowd(232, { scale: 1.3 })
    ]),
    createDesign(905, "Red lanterns", "wine", [
        particles.drawSparkles(30),
        terrain.drawRidges(226, { count: 3 }),
        landmarks.drawPagoda(70, 256, { scale: 0.6 }),
        festival.drawPaperLantern(256, 66, { scale: 0.62 }),
        festival.drawPaperLantern(338, 110, { scale: 0.65 }),
        festival.drawPaperLantern(286, 164, { scale: 1.25 })
    ]),
    createDesign(906, "Sky lanterns", "polar", [
        particles.drawStars(110),
        terrain.drawRidges(210, { count: 1, near: "#123f59" }),
        plants.drawForest(234, { treeScale: 0.36 }),
        water.drawSea(234),
        water.drawReflection(286, 236, { color: GOLD }),
        festival.drawSkyLantern(288, 150, { scale: 1.5, angle: 5 }),
        festival.drawSkyLantern(258, 66, { scale: 0.65, angle: -6 }),
        festival.drawSkyLantern(336, 92, { scale: 0.5 }),
        festival.drawSkyLantern(190, 192, { scale: 0.6 }),
        festival.drawSkyLantern(90, 186, { scale: 0.4, angle: -8 })
    ]),
    createDesign(907, "Sparklers", "onyx", [
        particles.drawLightSpecks(60),
        festival.drawSparkler(292, 120, { angle: 10, scale: 1.15 }),
        festival.drawSparkler(196, 204, { angle: -28, scale: 0.7 })
    ]),
    createDesign(908, "Hourglass", "emerald", [
        particles.drawSparkles(50),
        terrain.drawFloor(238),
        festival.drawHourglass(284, 254, { scale: 1.15 }),
        festival.drawFirework(150, 198, { scale: 0.55 }),
        festival.drawFirework(64, 190, { color: TEAL, scale: 0.4 })
    ]),
    createDesign(909, "Champagne tower", "dusk", [
        particles.drawConfetti(80),
        terrain.drawFloor(240, { color: "#4d2450" }),
        festival.drawGlassTower(282, 134, { scale: 1.08 }),
        symbols.drawSparkle(282, 80, { scale: 1.6 })
    ]),
    createDesign(910, "Harbour lights", "violet", [
        festival.drawFirework(300, 140, { color: CORAL }),
        festival.drawFirework(262, 56, { color: TEAL, scale: 0.6 }),
        festival.drawFirework(60, 186, { scale: 0.45 }),
        water.drawSea(222),
        water.drawReflection(300, 224, { color: CORAL }),
        vehicles.drawShip(166, 244, { scale: 0.8 })
    ])
];
