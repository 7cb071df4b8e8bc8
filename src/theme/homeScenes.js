import { PALETTES } from "./palettes";

const NIGHT_SCENE = { name: "night", palette: PALETTES.night };

// Each sky keeps a dark top and middle, where Home draws light text.
const DAYLIGHT_SCENES = [
    {
        name: "dawn",
        startHour: 5,
        endHour: 7,
        sunSide: "east",
        palette: {
            sky: ["#0d1433", "#3f3f7c", "#f3a48e"],
            ridges: ["#5c4f82", "#0c0f1c"],
            starOpacity: 0.55,
            sun: { color: "#ffdcb8", altitude: -0.12 }
        }
    },
    {
        name: "morning",
        startHour: 7,
        endHour: 11,
        sunSide: "east",
        palette: {
            sky: ["#14306e", "#435fa8", "#ffcfa3"],
            ridges: ["#5a6cb4", "#0e1420"],
            sun: { color: "#fff6df", altitude: 0.35 }
        }
    },
    {
        name: "midday",
        startHour: 11,
        endHour: 16,
        palette: {
            sky: ["#0f3c7e", "#2a6ab0", "#c4e4f2"],
            ridges: ["#4a8196", "#08191a"]
        }
    },
    {
        name: "afternoon",
        startHour: 16,
        endHour: 18,
        sunSide: "west",
        palette: {
            sky: ["#14295e", "#5c5294", "#ffb468"],
            ridges: ["#985a5c", "#14121a"],
            sun: { color: "#ffe9bd", altitude: 0.35 }
        }
    },
    { name: "dusk", startHour: 18, endHour: 21, sunSide: "west", palette: PALETTES.dusk }
];

/** Returns the `{ name, palette, sunSide }` of the local `hour` (0..23). */
export const getHomeScene = (hour) =>
    DAYLIGHT_SCENES.find(
        ({ startHour, endHour }) => hour >= startHour && hour < endHour
    ) ?? NIGHT_SCENE;
