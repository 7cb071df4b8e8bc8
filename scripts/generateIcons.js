const path = require("node:path");
const sharp = require("sharp");

const OUTPUT_DIRECTORY = path.join(__dirname, "../assets/icons");

const FAR_RIDGE =
    "M-300 640C-100 560 0 610 110 570C200 537 250 580 340 606C420 629 470 590 540 596C640 604 680 640 780 585C850 547 900 520 1024 566L1324 620V1324H-300Z";

const DEFINITIONS = `<defs>
<linearGradient id="sky" gradientUnits="userSpaceOnUse" x2="0" y2="640">
<stop stop-color="#1a1638"/><stop offset=".5" stop-color="#6b3560"/><stop offset="1" stop-color="#f08a5d"/>
</linearGradient>
<radialGradient id="glow">
<stop offset=".35" stop-color="#ffb86b" stop-opacity=".7"/><stop offset="1" stop-color="#ff8a5d" stop-opacity="0"/>
</radialGradient>
<linearGradient id="sun" x2="0" y2=".55"><stop stop-color="#fff4c2"/><stop offset="1" stop-color="#ffc67f"/></linearGradient>
<clipPath id="disc"><circle cx="512" cy="512" r="512"/></clipPath>
<mask id="aboveRidge"><rect width="1024" height="1024" fill="#fff"/><path d="${FAR_RIDGE}"/></mask>
</defs>`;

const SKY = `<rect x="-300" y="-300" width="1624" height="1624" fill="url(#sky)"/>`;

const LANDSCAPE = `<circle cx="512" cy="590" r="520" fill="url(#glow)"/>
<circle cx="512" cy="590" r="236" fill="url(#sun)"/>
<path d="${FAR_RIDGE}" fill="#8a4560"/>
<path d="M-300 700C0 720 80 660 220 690C380 724 460 750 620 708C760 671 880 690 1324 740V1324H-300Z" fill="#4d2c47"/>
<path d="M-300 860C100 850 260 790 480 820C700 850 840 800 1324 820V1324H-300Z" fill="#10141b"/>`;

const SILHOUETTE = `<circle cx="512" cy="600" r="310" fill="#fff" mask="url(#aboveRidge)"/>
<path d="M130 690C210 665 255 700 340 726C420 749 470 710 540 716C640 724 680 760 780 705C820 683 855 668 894 664" fill="none" stroke="#fff" stroke-width="84" stroke-linecap="round"/>`;

// Android shows only the central two thirds of an adaptive icon.
const fitAdaptiveArea = (shapes) =>
    `<g transform="translate(170.7 170.7) scale(.6667)">${shapes}</g>`;

const ICONS = [
    { name: "icon", size: 1024, shapes: SKY + LANDSCAPE },
    { name: "adaptive-background", size: 1024, shapes: fitAdaptiveArea(SKY) },
    { name: "adaptive-foreground", size: 1024, shapes: fitAdaptiveArea(LANDSCAPE) },
    { name: "adaptive-monochrome", size: 1024, shapes: fitAdaptiveArea(SILHOUETTE) },
    { name: "notification", size: 96, shapes: SILHOUETTE },
    {
        name: "splash",
        size: 800,
        shapes: `<g clip-path="url(#disc)">${SKY}${LANDSCAPE}</g>`
    }
];

for (const { name, size, shapes } of ICONS) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${DEFINITIONS}${shapes}</svg>`;
    sharp(Buffer.from(svg))
        .resize(size)
        .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}
