const { BLUE, CREAM, GOLD, PINK, RED, TEAL, VIOLET } = require("../colors");
const { createDesign } = require("../createDesign");
const landmarks = require("../motifs/landmarks");
const luggage = require("../motifs/luggage");
const outdoors = require("../motifs/outdoors");
const particles = require("../motifs/particles");
const plants = require("../motifs/plants");
const sky = require("../motifs/sky");
const symbols = require("../motifs/symbols");
const terrain = require("../motifs/terrain");
const vehicles = require("../motifs/vehicles");
const water = require("../motifs/water");

module.exports = [
    createDesign(301, "Take-off", "cobalt", [
        sky.drawCloudBank(200),
        vehicles.drawAirplane(286, 140, { angle: -24 })
    ]),
    createDesign(302, "Balloon ride", "peach", [
        terrain.drawRidges(212),
        vehicles.drawHotAirBalloon(286, 116, { color: RED, scale: 1.15 }),
        vehicles.drawHotAirBalloon(186, 184, { color: TEAL, scale: 0.45 }),
        vehicles.drawHotAirBalloon(76, 180, { color: VIOLET, scale: 0.3 })
    ]),
    createDesign(303, "Road trip", "honey", [
        sky.drawSun(292, 130, { scale: 1.2 }),
        terrain.drawMesa(70, 214, { scale: 0.55 }),
        terrain.drawHills(208, { count: 2, near: "#cf7a3a" }),
        plants.drawCactus(130, 240, { scale: 0.7 }),
        terrain.drawFloor(240, { color: "#6b4048" }),
        vehicles.drawCamper(258, 254, { scale: 1.2 })
    ]),
    createDesign(304, "Night train", "violet", [
        particles.drawStars(150),
        sky.drawMoon(288, 110),
        terrain.drawRidges(210, { count: 3, near: "#41207d" }),
        landmarks.drawViaduct(204),
        [70, 127, 184, 241, 298].map((x) => vehicles.drawCarriage(x, 204)),
        plants.drawForest(274)
    ]),
    createDesign(305, "Packed bags", "mint", [
        terrain.drawFloor(236),
        symbols.drawShadow(250, 250, { radius: 104 }),
        luggage.drawSuitcase(280, 250, { scale: 1.3 }),
        luggage.drawSuitcase(284, 172, { color: BLUE, scale: 0.9 }),
        luggage.drawSuitcase(176, 252, { color: VIOLET, scale: 0.75 }),
        plants.drawSprig(36, 274, { angle: 12 }),
        particles.drawSparkles(16)
    ]),
    createDesign(306, "Cruise", "lagoon", [
        sky.drawSun(306, 160),
        water.drawSea(210),
        vehicles.drawShip(236, 238, { scale: 1.15 }),
        sky.drawFlock(262, 96, { color: CREAM })
    ]),
    createDesign(307, "Pyramids", "dusk", [
        particles.drawStars(100),
        sky.drawCrescent(262, 76, { scale: 0.55 }),
        landmarks.drawPyramid(84, 226, { scale: 0.45 }),
        landmarks.drawPyramid(172, 228, { scale: 0.75 }),
        landmarks.drawPyramid(286, 234, { scale: 1.3 }),
        terrain.drawHills(228, { far: "#d9784f", amplitude: 6 }),
        plants.drawPalm(40, 264, { scale: 0.65 })
    ]),
    createDesign(308, "Pagoda", "lilac", [
        sky.drawSun(250, 160, { scale: 1.2 }),
        terrain.drawVolcano(110, 172, { scale: 0.62 }),
        terrain.drawHills(236, { amplitude: 4, gap: 10 }),
        landmarks.drawPagoda(288, 252, { scale: 1.2 }),
        plants.drawTree(212, 262, { color: PINK }),
        plants.drawTree(30, 268, { color: PINK, scale: 0.9 }),
        particles.drawPetals(30)
    ]),
    createDesign(309, "Route map", "polar", [
        particles.drawSparkles(20),
        luggage.drawMap(190, 214, { angle: -4 }),
        luggage.drawMapPin(98, 224, { color: GOLD, scale: 0.8 }),
        luggage.drawMapPin(272, 194, { scale: 1.9 })
    ]),
    createDesign(310, "Cycling tour", "daylight", [
        sky.drawSun(290, 96, { scale: 0.8 }),
        sky.drawCloud(316, 124, { scale: 0.7 }),
        terrain.drawHills(204, { far: "#b1d98f", near: "#2f8560" }),
        outdoors.drawSignpost(70, 240, { scale: 0.6 }),
        vehicles.drawBicycle(254, 250, { scale: 1.15 }),
        plants.drawMeadow(248)
    ])
];
