const LIGHT_TEXT = "#ffffff";
const DARK_TEXT = "#1d1733";

// Each row: top, middle and horizon of the backdrop, then far and near terrain.
const DARK_ROWS = {
    alpenglow: ["#1a2559", "#565aa5", "#ffb9a3", "#8676b8", "#161a3d"],
    cobalt: ["#0b2f7a", "#1660bd", "#a6e0ff", "#5b9be0", "#0c2557"],
    dusk: ["#1c1442", "#7a3568", "#ff9d66", "#a04d6e", "#1b1030"],
    ember: ["#3a0f2a", "#a33038", "#ffb347", "#c9553f", "#2a0a20"],
    emerald: ["#04201c", "#0b473c", "#2d8a68", "#1c6b55", "#04201c"],
    forest: ["#06231f", "#17604e", "#d5eba4", "#56a078", "#051a18"],
    lagoon: ["#06344f", "#096877", "#ffe0a3", "#3b9c9c", "#05303f"],
    midnight: ["#070b22", "#16245a", "#5670b8", "#34478a", "#080c1f"],
    onyx: ["#0e0d1a", "#231e36", "#6a4a62", "#3d3050", "#0b0a14"],
    polar: ["#040f24", "#0b3050", "#2c8a94", "#23607d", "#04101f"],
    rose: ["#3f1a5c", "#9e3673", "#ffc4a8", "#c0628f", "#2c1240"],
    violet: ["#140b33", "#41207d", "#b56bd1", "#6a3fa3", "#130a2b"],
    void: ["#05061a", "#100f38", "#241a5c", "#241a5c", "#05061a"],
    wine: ["#33081a", "#7c1730", "#d9564f", "#9c2a3c", "#2b0716"]
};

const LIGHT_ROWS = {
    blush: ["#ee9fb6", "#f8c6ce", "#ffe8dc", "#e592aa", "#8c3a63"],
    daylight: ["#68bbe8", "#aedff2", "#fff0cf", "#7fb2d4", "#1f5a7a"],
    frost: ["#96b8e4", "#c6d9f2", "#fbe6e6", "#98aed9", "#34497f"],
    honey: ["#f3b23c", "#fad071", "#fff0bd", "#e89c45", "#8a4326"],
    lilac: ["#a59ce8", "#d0bff0", "#ffdfe0", "#a08fd6", "#45387f"],
    mint: ["#76ccba", "#b2e4cd", "#f6f3cd", "#7cc49c", "#1f6355"],
    peach: ["#f49d86", "#fbc5a1", "#ffe9c2", "#e8907f", "#7a3550"]
};

const createPaletteEntries = (rows, textColor) =>
    Object.entries(rows).map(([name, [top, middle, horizon, far, near]]) => [
        name,
        { top, middle, horizon, far, near, textColor }
    ]);

const PALETTES = Object.fromEntries([
    ...createPaletteEntries(DARK_ROWS, LIGHT_TEXT),
    ...createPaletteEntries(LIGHT_ROWS, DARK_TEXT)
]);

module.exports = { PALETTES };
