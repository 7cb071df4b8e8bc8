const { PINK, SNOW, TEAL } = require("../colors");
const { createDesign } = require("../createDesign");
const coast = require("../motifs/coast");
const particles = require("../motifs/particles");
const plants = require("../motifs/plants");
const sky = require("../motifs/sky");
const space = require("../motifs/space");
const terrain = require("../motifs/terrain");
const water = require("../motifs/water");

module.exports = [
    createDesign(1101, "Full moon", "midnight", [
        particles.drawStars(200),
        sky.drawMoon(288, 124, { scale: 1.5 }),
        sky.drawCloud(322, 172, { color: "#8fa0d9", scale: 0.85 }),
        water.drawSea(212),
        water.drawReflection(288, 214),
        coast.drawSailboat(130, 228, { scale: 0.42, color: SNOW })
    ]),
    createDesign(1102, "Northern lights", "polar", [
        particles.drawStars(200),
        sky.drawAurora(10, 212),
        sky.drawAurora(60, 236, { color: "#6fd2ff" }),
        terrain.drawRidges(232, { count: 2 }),
        plants.drawForest(268, { treeScale: 0.65 })
    ]),
    createDesign(1103, "Ringed planet", "violet", [
        particles.drawStars(280),
        space.drawPlanet(276, 176, { hasRing: true, angle: -20, scale: 1.3 }),
        space.drawPlanet(96, 216, { color: TEAL, scale: 0.5 }),
        space.drawPlanet(262, 66, { color: PINK, scale: 0.28 })
    ]),
    createDesign(1104, "Lift-off", "alpenglow", [
        particles.drawStars(160),
        space.drawRocket(292, 126, { angle: 12 }),
        sky.drawCloudBank(214)
    ]),
    createDesign(1105, "Stargazing", "midnight", [
        particles.drawStars(240),
        space.drawConstellation(290, 104, { angle: 40, scale: 0.85 }),
        terrain.drawHills(222),
        space.drawTelescope(196, 256, { scale: 1.05 }),
        plants.drawPine(40, 260, { scale: 1.2 })
    ]),
    createDesign(1106, "Shooting stars", "dusk", [
        particles.drawStars(180),
        space.drawComet(256, 156, { angle: 38, scale: 1.4 }),
        space.drawComet(250, 66, { angle: 38, scale: 0.6 }),
        space.drawComet(322, 160, { angle: 38, scale: 0.55 }),
        terrain.drawRidges(208)
    ]),
    createDesign(1107, "Spiral galaxy", "void", [
        particles.drawStars(420),
        space.drawGalaxy(270, 200, { angle: -28, scale: 1.15 })
    ]),
    createDesign(1108, "Eclipse", "ember", [
        particles.drawStars(90),
        space.drawEclipse(292, 118),
        terrain.drawMesa(80, 230, { scale: 0.6 }),
        terrain.drawRidges(226, { count: 3 })
    ]),
    createDesign(1109, "Moon phases", "polar", [
        particles.drawStars(220),
        terrain.drawRidges(246, { count: 2, gap: 14 }),
        [0.15, 0.32, 0.5, 0.75, 1].map((phase, index) =>
            space.drawMoonPhase(44 + index * 66, 204 - index ** 3 * 1.4, {
                phase,
                scale: 0.85 + index * 0.17
            })
        )
    ]),
    createDesign(1110, "Observatory", "rose", [
        particles.drawStars(180),
        sky.drawCrescent(262, 62, { scale: 0.5 }),
        terrain.drawRidges(210),
        terrain.drawCliff(290, 196, { scale: 1.1 }),
        space.drawObservatory(294, 194)
    ])
];
