import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";

import { interpolateLinear } from "@/utils/math";

extend([a11yPlugin]);

const mixChannels = (start, end, progress) =>
    colord(
        Object.fromEntries(
            Object.keys(start).map((channel) => [
                channel,
                interpolateLinear(start[channel], end[channel], progress)
            ])
        )
    ).toHex();

export const mixRgb = (start, end, progress) =>
    mixChannels(colord(start).toRgb(), colord(end).toRgb(), progress);

export const mixHsl = (start, end, progress) =>
    mixChannels(colord(start).toHsl(), colord(end).toHsl(), progress);

export const applyAlpha = (color, alpha) => colord(color).alpha(alpha).toRgbString();

export const getContrastRatio = (first, second) => colord(first).contrast(second);

/** Returns the palette at `progress` (0..1) along evenly spaced `keyframes`, each with a sun. */
export const interpolatePalette = ({ keyframes, progress, mixColor }) => {
    const position = progress * (keyframes.length - 1);
    const index = Math.min(Math.floor(position), keyframes.length - 2);
    const [start, end] = keyframes.slice(index);
    const fraction = position - index;
    const mixColors = (key) =>
        start[key].map((color, colorIndex) =>
            mixColor(color, end[key][colorIndex], fraction)
        );

    return {
        sky: mixColors("sky"),
        ridges: mixColors("ridges"),
        starOpacity: interpolateLinear(
            start.starOpacity ?? 0,
            end.starOpacity ?? 0,
            fraction
        ),
        sun: {
            color: mixColor(start.sun.color, end.sun.color, fraction),
            altitude: interpolateLinear(start.sun.altitude, end.sun.altitude, fraction)
        }
    };
};
