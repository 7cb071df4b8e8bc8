const { CORAL, GOLD, TEAL } = require("../colors");
const { createDesign } = require("../createDesign");
const { repeatLayer } = require("../layers");
const paint = require("../paint");
const outdoors = require("../motifs/outdoors");
const particles = require("../motifs/particles");
const party = require("../motifs/party");
const plants = require("../motifs/plants");
const school = require("../motifs/school");
const sky = require("../motifs/sky");
const streets = require("../motifs/streets");
const sweets = require("../motifs/sweets");
const terrain = require("../motifs/terrain");

module.exports = [
    createDesign(1001, "Caps in the air", "daylight", [
        particles.drawConfetti(70),
        school.drawCap(286, 134, { angle: 16 }),
        school.drawCap(200, 200, { angle: -22, scale: 0.6 }),
        school.drawCap(316, 196, { angle: -10, scale: 0.5 }),
        school.drawCap(80, 198, { angle: 20, scale: 0.48 }),
        party.drawCrowd(238, { scale: 1.3 })
    ]),
    createDesign(1002, "Diploma", "wine", [
        particles.drawSparkles(44),
        plants.drawSprig(260, 214, { color: GOLD, angle: 22, scale: 1.7 }),
        plants.drawSprig(220, 226, { color: GOLD, angle: -84, scale: 1.5 }),
        school.drawDiploma(252, 208, { angle: -22, scale: 1.4 })
    ]),
    createDesign(1003, "Top of the pile", "honey", [
        particles.drawSparkles(26),
        terrain.drawFloor(238),
        school.drawBookStack(282, 254, { count: 5 }),
        school.drawCap(284, 160),
        sweets.drawMug(170, 256, { color: TEAL, scale: 0.75 })
    ]),
    createDesign(1004, "Campus", "cobalt", [
        sky.drawCloud(316, 116, { scale: 0.65 }),
        terrain.drawHills(230, { far: "#7fc48a", near: "#27785c", amplitude: 2 }),
        streets.drawCollege(258, 240, { scale: 1.08 }),
        plants.drawTree(130, 244),
        plants.drawTree(60, 246, { color: GOLD, scale: 1.15 })
    ]),
    createDesign(1005, "Trophy", "violet", [
        particles.drawConfetti(110),
        terrain.drawFloor(238),
        school.drawTrophy(286, 254, { scale: 1.15 }),
        school.drawDiploma(150, 246, { scale: 0.75 })
    ]),
    createDesign(1006, "Gold medal", "emerald", [
        particles.drawSparkles(50),
        plants.drawSprig(280, 256, { color: GOLD, angle: -58, scale: 1.1 }),
        plants.drawSprig(292, 256, { color: GOLD, angle: 58, scale: 1.1 }),
        school.drawMedal(286, 176, { scale: 1.05 })
    ]),
    createDesign(1007, "Wise owl", "polar", [
        particles.drawStars(140),
        terrain.drawFloor(240),
        school.drawBookStack(282, 256, { count: 2 }),
        school.drawOwl(284, 217, { scale: 1.2 }),
        sweets.drawCandle(186, 256, { color: CORAL, scale: 1.6 })
    ]),
    createDesign(1008, "Pencils down", "frost", [
        particles.drawSparkles(24),
        repeatLayer(17, (index, fraction) =>
            school.drawPencil(
                10 + index * 21.3,
                224 - fraction ** 3 * 140 + (index % 2) * 10,
                { color: paint.getAccentColor(index) }
            )
        )
    ]),
    createDesign(1009, "Next chapter", "lagoon", [
        particles.drawSparkles(36),
        terrain.drawFloor(240),
        school.drawPaperPlane(296, 104),
        school.drawOpenBook(252, 256, { scale: 1.1 })
    ]),
    createDesign(1010, "Step by step", "lilac", [
        sky.drawCloud(70, 206, { scale: 0.7 }),
        particles.drawConfetti(40),
        school.drawStaircase(48, 270),
        school.drawCap(280, 158, { scale: 0.6, angle: -6 }),
        outdoors.drawFlag(322, 136, { scale: 1.3 })
    ])
];
