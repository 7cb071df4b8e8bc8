// A layer is SVG markup, an array of layers, or a function from the scene to a layer.
// The scene holds the design's palette and its seeded `getRandom(minimum, maximum)`.
const { createHash } = require("node:crypto");

const renderLayer = (layer, scene) => {
    if (typeof layer === "function") return renderLayer(layer(scene), scene);
    if (Array.isArray(layer))
        return layer.map((child) => renderLayer(child, scene)).join("");
    return layer || "";
};

const drawElement = (tagName, attributes, children) => (scene) => {
    const attributeText = Object.entries(attributes)
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => ` ${name}="${value}"`)
        .join("");
    return `<${tagName}${attributeText}>${renderLayer(children, scene)}</${tagName}>`;
};

const createId = (content) =>
    `id${createHash("sha1").update(JSON.stringify(content)).digest("hex")}`;

/** `stops` holds evenly spaced colours, or `[offset, color]` pairs. */
const createGradient = (tagName, attributes, stops) => {
    const id = createId([tagName, attributes, stops]);
    const stopElements = stops.map((stop, index) => {
        const [offset, color] = Array.isArray(stop)
            ? stop
            : [index / (stops.length - 1), stop];
        return drawElement("stop", { offset, "stop-color": color });
    });
    return { id, definition: drawElement(tagName, { id, ...attributes }, stopElements) };
};

/** `fill` is a colour or the result of createGradient. */
const drawShape = (tagName, attributes, fill) => [
    fill.definition,
    drawElement(tagName, { ...attributes, fill: fill.id ? `url(#${fill.id})` : fill })
];

module.exports = { createGradient, createId, drawElement, drawShape, renderLayer };
