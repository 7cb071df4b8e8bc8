const { createId, drawElement } = require("./svg");

const transformLayer = (transform, layer) => drawElement("g", { transform }, layer);

/** Calls `drawItem(index, fraction)` `count` times; `fraction` runs from 0 to 1. */
const repeatLayer = (count, drawItem) =>
    Array.from({ length: count }, (_, index) =>
        drawItem(index, count === 1 ? 1 : index / (count - 1))
    );

/** Repeats `drawItem(index)` at `count` even angles around the origin. */
const repeatRadially = (count, drawItem) =>
    repeatLayer(count, (index) =>
        transformLayer(`rotate(${(index * 360) / count})`, drawItem(index))
    );

/** Draws `layer` and its mirror image about x = 0. */
const mirrorLayer = (layer) => [layer, transformLayer("scale(-1 1)", layer)];

const clipLayer = (pathData, layer) => {
    const id = createId(pathData);
    return [
        drawElement("clipPath", { id }, drawElement("path", { d: pathData })),
        drawElement("g", { "clip-path": `url(#${id})` }, layer)
    ];
};

/**
 * Turns a drawing around the origin into a function of `(x, y, options)`. `drawContent` receives
 * the scene merged with `options`; `scale`, `angle`, `opacity` and `isFlipped` apply to any motif.
 */
const createMotif =
    (drawContent) =>
    (x, y, options = {}) => {
        const { scale = 1, angle = 0, opacity, isFlipped } = options;
        const scaleX = isFlipped ? -scale : scale;
        const transform = `translate(${x} ${y}) rotate(${angle}) scale(${scaleX} ${scale})`;
        return drawElement("g", { transform, opacity }, (scene) =>
            drawContent({ ...scene, ...options })
        );
    };

/** Creates a motif that spans the card's width, as a function of `(y, options)`. */
const createBand = (drawContent) => (y, options) =>
    createMotif(drawContent)(0, y, options);

module.exports = {
    clipLayer,
    createBand,
    createMotif,
    mirrorLayer,
    repeatLayer,
    repeatRadially,
    transformLayer
};
