import { getRowHour } from "@/domain/weather/hourlyRows";
import { interpolateLinear } from "@/utils/math";

export const CHART_HEIGHT = 146;
export const BASELINE_Y = 116;

const HORIZONTAL_PADDING = 12;
const LAST_HOUR = 23;
const CURVE_TOP_Y = 38;
const CURVE_BOTTOM_Y = 78;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 32;
// Minimum scales keep a steady temperature flat and a drizzle low.
const MIN_TEMPERATURE_RANGE_C = 5;
const MIN_PRECIPITATION_RANGE_MM = 1.5;

/** Returns an SVG path of quadratic curves through the midpoints between `points`. */
const createSmoothPath = (points) => {
    const segments = points.map(({ x, y }, index) => {
        const next = points[index + 1] ?? { x, y };
        return `Q${x},${y} ${(x + next.x) / 2},${(y + next.y) / 2}`;
    });
    return `M${points[0].x},${points[0].y} ${segments.join(" ")}`;
};

/** Lays out the forecast's rows in a chart of `width` by CHART_HEIGHT. */
export const getChartGeometry = ({ rows, wholeDay: { minTempC, maxTempC } }, width) => {
    const hourWidth = (width - 2 * HORIZONTAL_PADDING) / LAST_HOUR;
    const getX = (hour) => HORIZONTAL_PADDING + hour * hourWidth;
    const rangeC = Math.max(maxTempC - minTempC, MIN_TEMPERATURE_RANGE_C);
    const wetRows = rows.filter(({ precipMm }) => precipMm > 0);
    const rangeMm = Math.max(
        ...wetRows.map(({ precipMm }) => precipMm),
        MIN_PRECIPITATION_RANGE_MM
    );

    const points = rows
        .filter(({ tempC }) => tempC !== null)
        .map((row) => ({
            hour: getRowHour(row),
            tempC: row.tempC,
            x: getX(getRowHour(row)),
            y: interpolateLinear(
                CURVE_BOTTOM_Y,
                CURVE_TOP_Y,
                (row.tempC - minTempC) / rangeC
            )
        }));

    // A bar spans the hour before its row's time.
    const bars = wetRows.map((row) => {
        const height = interpolateLinear(
            MIN_BAR_HEIGHT,
            MAX_BAR_HEIGHT,
            row.precipMm / rangeMm
        );
        return {
            x: getX(getRowHour(row) - 0.85),
            y: BASELINE_Y - height,
            width: hourWidth * 0.7,
            height
        };
    });

    const curvePath = createSmoothPath(points);
    const areaPath = `${curvePath} V${BASELINE_Y} H${points[0].x} Z`;
    return { getX, points, bars, curvePath, areaPath };
};
