const { PINK, SAND } = require("../colors");
const { createDesign } = require("../createDesign");
const particles = require("../motifs/particles");
const party = require("../motifs/party");
const plants = require("../motifs/plants");
const romance = require("../motifs/romance");
const sky = require("../motifs/sky");
const streets = require("../motifs/streets");
const sweets = require("../motifs/sweets");
const symbols = require("../motifs/symbols");
const terrain = require("../motifs/terrain");
const vehicles = require("../motifs/vehicles");
const water = require("../motifs/water");

module.exports = [
    createDesign(601, "Two rings", "wine", [
        particles.drawLightSpecks(44),
        terrain.drawFloor(232),
        romance.drawRings(274, 200, { scale: 1.15 }),
        plants.drawFlowerCluster(160, 240, { scale: 1.1 }),
        plants.drawSprig(126, 248, { angle: -86, color: "#5aa67f" })
    ]),
    createDesign(602, "Flower arch", "lagoon", [
        sky.drawSun(284, 196),
        water.drawSea(208),
        terrain.drawHills(246, { count: 1, amplitude: 2, near: SAND }),
        romance.drawFloralArch(286, 254),
        romance.drawCouple(282, 256, { scale: 1.1 }),
        particles.drawPetals(36)
    ]),
    createDesign(603, "Wedding cake", "emerald", [
        particles.drawLightSpecks(30),
        party.drawStringLights(-10, 168, { sag: 22 }),
        terrain.drawFloor(240),
        sweets.drawWeddingCake(280, 254, { scale: 1.15 })
    ]),
    createDesign(604, "A toast", "rose", [
        particles.drawHearts(36),
        romance.drawFlute(236, 256, { angle: 12, scale: 1.25 }),
        romance.drawFlute(330, 256, { angle: -12, scale: 1.25 }),
        symbols.drawSparkle(283, 100, { scale: 1.6 }),
        [30, 104, 178].map((x) =>
            plants.drawFlowerCluster(x, 256, { scale: 1.2, angle: x })
        )
    ]),
    createDesign(605, "Doves", "alpenglow", [
        sky.drawCloudBank(216),
        romance.drawDove(190, 210, { scale: 1.1, angle: -10 }),
        romance.drawDove(300, 178, { scale: 1.1, isFlipped: true }),
        symbols.drawHeart(252, 126, { scale: 0.9 }),
        particles.drawPetals(24)
    ]),
    createDesign(606, "Bouquet", "blush", [
        terrain.drawHills(226, { near: "#c96f92" }),
        particles.drawPetals(110),
        romance.drawBouquet(282, 256, { angle: 2, scale: 1.2 })
    ]),
    createDesign(607, "Hilltop chapel", "peach", [
        sky.drawSun(230, 190),
        terrain.drawHills(212, { far: "#b8c78a", near: "#3f8060", amplitude: 5 }),
        plants.drawTree(340, 236, { color: PINK, scale: 1.1 }),
        plants.drawTree(206, 236, { color: PINK, scale: 0.8 }),
        streets.drawChapel(278, 238, { scale: 1.15 }),
        plants.drawMeadow(246)
    ]),
    createDesign(608, "Just married", "lilac", [
        terrain.drawHills(208, { count: 2, near: "#8372c0" }),
        terrain.drawFloor(242, { color: "#5b4c99" }),
        romance.drawHeartBalloon(250, 116, { angle: -8 }),
        romance.drawHeartBalloon(296, 104, { color: PINK, angle: 12, scale: 1.15 }),
        vehicles.drawCar(264, 256, { scale: 1.25 }),
        [60, 100, 136, 168].map((x) =>
            symbols.drawHeart(x, 250 - x / 12, {
                color: PINK,
                scale: x / 360,
                angle: -20
            })
        )
    ]),
    createDesign(609, "Invitation", "mint", [
        plants.drawSprig(290, 170, { angle: 14, scale: 1.5 }),
        plants.drawSprig(220, 236, { angle: -84, scale: 1.7 }),
        romance.drawEnvelope(276, 196, { angle: 8, scale: 1.1 }),
        plants.drawFlowerCluster(208, 240, { scale: 1.2 }),
        particles.drawHearts(24)
    ]),
    createDesign(610, "First dance", "midnight", [
        particles.drawStars(140),
        sky.drawMoon(284, 182, { scale: 1.9 }),
        terrain.drawHills(236, { amplitude: 3, gap: 10 }),
        romance.drawCouple(282, 252, { gownColor: "#b9c6f2", scale: 1.4 }),
        party.drawStringLights(-10, 176, { width: 240, sag: 16, angle: 12 })
    ])
];
