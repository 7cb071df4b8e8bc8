import { interpolatePalette, mixRgb } from "./colorMath";

// Amber, orange, red and black.
const SUNSET_KEYFRAMES = [
    {
        sky: ["#1a1638", "#70365c", "#fa9c58"],
        ridges: ["#8a4560", "#10141b"],
        starOpacity: 0.45,
        sun: { color: "#ffd9a6", altitude: 0.24 }
    },
    {
        sky: ["#1a0c24", "#64222f", "#e05a26"],
        ridges: ["#66242c", "#0d080d"],
        starOpacity: 0.6,
        sun: { color: "#ffa152", altitude: 0.02 }
    },
    {
        sky: ["#0b0308", "#32080b", "#85140a"],
        ridges: ["#300809", "#050102"],
        starOpacity: 0.5,
        sun: { color: "#dc3a16", altitude: -0.2 }
    },
    {
        sky: ["#000000", "#000000", "#000000"],
        ridges: ["#000000", "#000000"],
        sun: { color: "#000000", altitude: -0.42 }
    }
];

export const getSunsetPalette = (progress) =>
    interpolatePalette({ keyframes: SUNSET_KEYFRAMES, progress, mixColor: mixRgb });
