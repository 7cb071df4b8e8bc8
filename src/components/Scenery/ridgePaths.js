import { createRandom } from "@/utils/createRandom";
import { interpolateLinear } from "@/utils/math";

export const RIDGE_VIEW_BOX = { width: 1200, height: 400 };

const POINT_COUNT = 240;

// `profile` holds the crest heights from left to right; `roughness` scales the added noise.
const RIDGES = [
    {
        profile: [34, 10, 30, 46, 22, 6, 42, 30, 48, 10, 24, 40, 14, 34, 20],
        roughness: 9
    },
    { profile: [70, 88, 64, 76, 66, 92, 82, 62, 78, 90, 66, 80], roughness: 7 },
    { profile: [132, 118, 138, 122, 136, 130, 114, 134, 124], roughness: 5 },
    { profile: [172, 188, 176, 186, 166, 180, 190], roughness: 2.5 },
    { profile: [226, 238, 234, 220, 232], roughness: 0.8 }
];

/** Interpolates evenly spaced `values` at `position` (0..1) with a smoothstep curve. */
const sampleCurve = (values, position) => {
    const scaledPosition = position * (values.length - 1);
    const index = Math.min(Math.floor(scaledPosition), values.length - 2);
    const fraction = scaledPosition - index;
    return interpolateLinear(
        values[index],
        values[index + 1],
        fraction * fraction * (3 - 2 * fraction)
    );
};

const createRidgePath = ({ profile, roughness }, ridgeIndex) => {
    const { width, height } = RIDGE_VIEW_BOX;
    const getRandom = createRandom(ridgeIndex + 11);
    const createNoise = (length) => Array.from({ length }, () => getRandom() - 0.5);
    const coarseNoise = createNoise(46);
    const fineNoise = createNoise(120);

    const points = Array.from({ length: POINT_COUNT + 1 }, (_, index) => {
        const position = index / POINT_COUNT;
        const noise =
            sampleCurve(coarseNoise, position) + 0.3 * sampleCurve(fineNoise, position);
        return `${Math.round(position * width)},${(sampleCurve(profile, position) + roughness * noise).toFixed(1)}`;
    });
    return `M0,${height} L${points.join(" ")} L${width},${height} Z`;
};

/** SVG paths, farthest ridge first. */
export const RIDGE_PATHS = RIDGES.map(createRidgePath);
