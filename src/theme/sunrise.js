import { getContrastRatio, interpolatePalette, mixHsl } from "./colorMath";
import { colors } from "./tokens";

// Hue 0, 25 and 50. Mixing in HSL keeps the hue linear between them.
// The first middle colour is fully saturated, which limits 8-bit rounding of its hue.
const SUNRISE_KEYFRAMES = [
    {
        sky: ["#120202", "#4a0000", "#a31208"],
        ridges: ["#5c0b08", "#0c0202"],
        sun: { color: "#ff5a2b", altitude: 0 }
    },
    {
        sky: ["#a8380a", "#ee6c10", "#ffa53a"],
        ridges: ["#dd661a", "#5e1c08"],
        sun: { color: "#ffe0a0", altitude: 0.45 }
    },
    {
        sky: ["#ffd52e", "#ffe668", "#fff4c2"],
        ridges: ["#ffd06a", "#f0922a"],
        sun: { color: "#fffffc", altitude: 1 }
    }
];

export const getSunrisePalette = (progress) =>
    interpolatePalette({ keyframes: SUNRISE_KEYFRAMES, progress, mixColor: mixHsl });

export const DARK_RING_COLORS = {
    text: colors.text,
    button: "#262d3b",
    onButton: colors.text,
    track: colors.surface,
    onTrack: colors.text,
    thumb: colors.accent,
    onThumb: colors.onAccent
};

// Control fills are opaque, so their contrast does not depend on the sky.
const SUNRISE_RING_COLORS = [
    {
        text: "#ffb4a0",
        button: "#26100d",
        onButton: "#ffb4a0",
        track: "#1d0c0a",
        onTrack: "#ffb4a0",
        thumb: "#641c12",
        onThumb: "#ffb4a0"
    },
    {
        text: colors.white,
        button: "#3a1204",
        onButton: "#fffaf0",
        track: "#3a1204",
        onTrack: "#fffaf0",
        thumb: "#fffaf0",
        onThumb: colors.onAccent
    },
    {
        text: "#1c0e00",
        button: "#fffaf0",
        onButton: colors.onAccent,
        track: "#f8b56a",
        onTrack: colors.onAccent,
        thumb: colors.onAccent,
        onThumb: "#ffe668"
    }
];

const MIN_TINTED_TEXT_CONTRAST = 5;

/** Returns the ringing screen's colours: those whose text reads best on the sky at `progress`. */
export const getSunriseRingColors = (progress) => {
    // The clock lies between the sky's top and middle colours.
    const backgrounds = getSunrisePalette(progress).sky.slice(0, 2);
    const getWorstContrast = ({ text }) =>
        Math.min(...backgrounds.map((background) => getContrastRatio(text, background)));
    const [tinted, light, dark] = SUNRISE_RING_COLORS;

    if (getWorstContrast(tinted) >= MIN_TINTED_TEXT_CONTRAST) return tinted;
    return getWorstContrast(light) >= getWorstContrast(dark) ? light : dark;
};
