import { PALETTES } from "@/theme/palettes";

// Captions are drawn over the first two sky colours, so both must be dark.
export const SCENES_BY_MEDITATION_ID = {
    "body-scan": { palette: PALETTES.night, hasMoon: true },
    "quiet-forest": {
        palette: {
            sky: ["#031116", "#0b302f", "#47866a"],
            ridges: ["#23574a", "#04100e"],
            starOpacity: 0.9
        }
    },
    "let-the-day-go": { palette: PALETTES.dusk },
    "soften-and-release": {
        palette: {
            sky: ["#2a1650", "#823875", "#ffb3a7"],
            ridges: ["#a8558c", "#190c29"],
            sun: { color: "#ffeadf", altitude: 0.2 }
        }
    },
    "first-light": {
        palette: {
            ...PALETTES.morning,
            sky: ["#152e57", "#305482", "#ffd9a8"],
            ridges: ["#7286a6", "#10141b"]
        }
    },
    "clear-start": {
        palette: {
            sky: ["#062f42", "#0e5660", "#f6ecb9"],
            ridges: ["#449b97", "#061c23"],
            sun: { color: "#fffbe8", altitude: 0.4 }
        }
    }
};
