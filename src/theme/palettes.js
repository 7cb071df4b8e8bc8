/**
 * A palette for SceneryBackground:
 * - `sky`: top, middle and horizon colours
 * - `ridges`: far and near colours
 * - `starOpacity`: optional, 0..1
 * - `sun`: optional `{ color, altitude }`; altitude 0 centres it on the ridge line and 1 is fully risen
 */
export const PALETTES = {
    night: {
        sky: ["#070a16", "#131c3d", "#34406f"],
        ridges: ["#2a3561", "#090c16"],
        starOpacity: 1
    },
    dusk: {
        sky: ["#1a1638", "#6b3560", "#f08a5d"],
        ridges: ["#8a4560", "#10141b"],
        starOpacity: 0.45,
        sun: { color: "#ffd2a1", altitude: 0.1 }
    },
    day: { sky: ["#10182b", "#27405f", "#7b8fa6"], ridges: ["#526a88", "#10141b"] },
    morning: {
        sky: ["#2f5a8a", "#7fa3c0", "#ffd9a8"],
        ridges: ["#8c9bb0", "#10141b"],
        sun: { color: "#fff6df", altitude: 0.25 }
    }
};
