const { BLUE, CORAL, GOLD, PINK, RED, TEAL, VIOLET } = require("../colors");
const { createDesign } = require("../createDesign");
const nursery = require("../motifs/nursery");
const particles = require("../motifs/particles");
const party = require("../motifs/party");
const plants = require("../motifs/plants");
const romance = require("../motifs/romance");
const sky = require("../motifs/sky");
const streets = require("../motifs/streets");
const symbols = require("../motifs/symbols");
const terrain = require("../motifs/terrain");
const vehicles = require("../motifs/vehicles");
const water = require("../motifs/water");

module.exports = [
    createDesign(701, "Pram", "peach", [
        sky.drawCloud(296, 84, { scale: 0.7 }),
        terrain.drawHills(224, { far: "#c9d49a", near: "#5c9c74", amplitude: 4 }),
        nursery.drawPram(292, 256, { scale: 1.02 }),
        plants.drawTree(60, 238, { color: PINK, scale: 0.9 }),
        plants.drawMeadow(252)
    ]),
    createDesign(702, "Crib mobile", "alpenglow", [
        particles.drawStars(90),
        sky.drawCloudBank(224),
        nursery.drawCribMobile(292, 74, { scale: 1.05 })
    ]),
    createDesign(703, "Ducklings", "daylight", [
        particles.drawBubbles(50),
        water.drawWaves(222, { count: 1, near: "#74c6e8" }),
        nursery.drawDuck(288, 230, { scale: 1.5 }),
        nursery.drawDuck(176, 238, { scale: 0.7 }),
        nursery.drawDuck(96, 238, { scale: 0.6, angle: 8 }),
        water.drawWaves(236, { count: 2, far: "#4aaede", near: "#2f8cc7" })
    ]),
    createDesign(704, "Teddy bear", "mint", [
        particles.drawSparkles(30),
        terrain.drawFloor(236),
        party.drawBalloon(330, 96, { color: CORAL, angle: 4 }),
        nursery.drawTeddy(274, 256, { scale: 1.15 }),
        nursery.drawStackingToy(160, 256, { scale: 0.8 })
    ]),
    createDesign(705, "Tiny clothes", "lilac", [
        sky.drawSun(296, 84, { scale: 0.7 }),
        sky.drawCloudBank(236),
        nursery.drawClothesline(164),
        nursery.drawBodysuit(56, 178, { color: CORAL, angle: 2 }),
        nursery.drawBodysuit(140, 176, { color: TEAL, angle: -5 }),
        nursery.drawBodysuit(224, 164, { color: GOLD, angle: -11 }),
        nursery.drawBodysuit(306, 144, { color: BLUE, angle: -17 })
    ]),
    createDesign(706, "Building blocks", "honey", [
        particles.drawSparkles(30),
        terrain.drawFloor(236),
        symbols.drawShadow(276, 254, { radius: 80 }),
        nursery.drawToyBlock(246, 254, {
            color: TEAL,
            drawEmblem: symbols.drawStar,
            scale: 1.3
        }),
        nursery.drawToyBlock(312, 254, {
            color: VIOLET,
            drawEmblem: plants.drawBlossom,
            scale: 1.3
        }),
        nursery.drawToyBlock(280, 194, {
            color: RED,
            drawEmblem: symbols.drawHeart,
            emblemScale: 0.5,
            scale: 1.3
        }),
        nursery.drawDuck(282, 130, { scale: 0.55 }),
        vehicles.drawCar(130, 256, { color: BLUE, scale: 0.7 })
    ]),
    createDesign(707, "Little elephant", "blush", [
        particles.drawHearts(30),
        terrain.drawHills(234, { amplitude: 3, near: "#c96f92" }),
        romance.drawHeartBalloon(244, 88, { angle: 22 }),
        nursery.drawElephant(286, 254, { scale: 1.15 }),
        nursery.drawElephant(140, 256, { scale: 0.6, isFlipped: true, color: "#b2c0e6" })
    ]),
    createDesign(708, "Rainbow", "frost", [
        particles.drawSparkles(30),
        sky.drawRainbow(268, 226, { scale: 1.1 }),
        sky.drawCloud(208, 244),
        sky.drawCloud(326, 244, { isFlipped: true }),
        sky.drawCloud(70, 214, { scale: 0.65 }),
        symbols.drawHeart(268, 210, { color: PINK, scale: 0.5 })
    ]),
    createDesign(709, "Sleepy moon", "midnight", [
        particles.drawStars(160),
        sky.drawCloudBank(212),
        nursery.drawSleepingMoon(292, 144, { scale: 2.1 })
    ]),
    createDesign(710, "Counting sheep", "violet", [
        particles.drawStars(130),
        sky.drawCrescent(262, 70, { scale: 0.55 }),
        terrain.drawHills(226),
        nursery.drawSheep(286, 164, { scale: 1.3, angle: 12 }),
        nursery.drawSheep(170, 222, { scale: 0.8 }),
        nursery.drawSheep(70, 232, { scale: 0.6, isFlipped: true }),
        streets.drawBench(280, 254)
    ])
];
