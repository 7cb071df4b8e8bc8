const { drawElement, drawShape } = require("./svg");

const drawPath = (pathData, fill, opacity) =>
    drawShape("path", { d: pathData, opacity }, fill);

const drawCircle = (x, y, radius, fill, opacity) =>
    drawShape("circle", { cx: x, cy: y, r: radius, opacity }, fill);

const drawEllipse = (x, y, radiusX, radiusY, fill, opacity) =>
    drawShape("ellipse", { cx: x, cy: y, rx: radiusX, ry: radiusY, opacity }, fill);

const drawRect = (x, y, width, height, fill, cornerRadius) =>
    drawShape("rect", { x, y, width, height, rx: cornerRadius }, fill);

const drawLine = (pathData, color, width, { opacity, dashes } = {}) =>
    drawElement("path", {
        d: pathData,
        opacity,
        fill: "none",
        stroke: color,
        "stroke-width": width,
        "stroke-dasharray": dashes,
        "stroke-linecap": "round",
        "stroke-linejoin": "round"
    });

module.exports = { drawCircle, drawEllipse, drawLine, drawPath, drawRect };
