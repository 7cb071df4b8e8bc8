const { BLUE, CORAL, CREAM, GOLD, NAVY, PINK, RED, TEAL, VIOLET } = require("../colors");
const { createDesign } = require("../createDesign");
const particles = require("../motifs/particles");
const patterns = require("../motifs/patterns");
const plants = require("../motifs/plants");
const sky = require("../motifs/sky");
const symbols = require("../motifs/symbols");
const terrain = require("../motifs/terrain");

module.exports = [
    createDesign(1201, "Mosaic", "midnight", [
        patterns.drawTiles(0, { colors: [CORAL, NAVY, GOLD, TEAL, CREAM] })
    ]),
    createDesign(1202, "Retro stripes", "honey", [
        patterns.drawStripes(186, { colors: [CREAM, CORAL, RED, "#8c2f55", NAVY] })
    ]),
    createDesign(1203, "Silk", "onyx", [
        patterns.drawRibbon(204, { startColor: TEAL, endColor: PINK })
    ]),
    createDesign(1204, "Ripples", "wine", [
        patterns.drawConcentricDiscs(110, 290, {
            startColor: "#8c1f3f",
            endColor: PINK,
            scale: 0.9
        }),
        patterns.drawConcentricDiscs(318, 222, {
            startColor: "#a82a3c",
            endColor: GOLD,
            scale: 1.2
        })
    ]),
    createDesign(1205, "Balance", "peach", [
        sky.drawSun(290, 130, { scale: 1.7 }),
        terrain.drawFloor(238),
        symbols.drawShadow(280, 254, { radius: 76 }),
        patterns.drawPebble(280, 254, { color: NAVY, scale: 1.25 }),
        patterns.drawPebble(284, 211, { color: CORAL, isFlipped: true }),
        patterns.drawPebble(278, 176, { color: TEAL, scale: 0.75, angle: -5 }),
        patterns.drawPebble(282, 150, { color: GOLD, scale: 0.5, angle: 6 }),
        plants.drawSprig(190, 256, { color: "#7a3550", angle: -24 })
    ]),
    createDesign(1206, "Building up", "violet", [patterns.drawColumns(204)]),
    createDesign(1207, "Orbs", "cobalt", [
        patterns.drawSphere(326, 100, { color: TEAL, scale: 0.8 }),
        patterns.drawSphere(278, 198, { color: CORAL, scale: 1.6 }),
        patterns.drawSphere(170, 238, { color: GOLD, scale: 0.7 }),
        patterns.drawSphere(50, 262, { color: PINK, scale: 1.2 }),
        patterns.drawSphere(254, 76, { color: PINK, scale: 0.3 })
    ]),
    createDesign(1208, "Sunflower dots", "emerald", [
        patterns.drawDotSpiral(296, 204),
        patterns.drawDotSpiral(120, 254, { scale: 0.55 }),
        patterns.drawDotSpiral(276, 54, { scale: 0.36 })
    ]),
    createDesign(1209, "Crystals", "polar", [
        particles.drawSparkles(40),
        patterns.drawCrystal(266, 280, { color: TEAL, angle: -42, scale: 0.9 }),
        patterns.drawCrystal(304, 280, { color: BLUE, angle: 24, scale: 1.1 }),
        patterns.drawCrystal(276, 280, { color: PINK, angle: -17, scale: 1.05 }),
        patterns.drawCrystal(288, 284, { color: VIOLET, angle: 3, scale: 1.55 }),
        patterns.drawCrystal(60, 280, { color: TEAL, angle: -12, scale: 0.6 }),
        patterns.drawCrystal(72, 280, { color: VIOLET, angle: 22, scale: 0.45 })
    ]),
    createDesign(1210, "Paper waves", "mint", [
        patterns.drawPaperLayers(178, { startColor: "#5cc4b0", endColor: "#14306b" })
    ])
];
