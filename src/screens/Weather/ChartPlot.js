import { useId } from "react";
import Svg, {
    Circle,
    Defs,
    G,
    Line,
    LinearGradient,
    Path,
    Rect,
    Stop,
    Text
} from "react-native-svg";

import { useLayout } from "@/hooks/useLayout";
import { colors, fonts } from "@/theme/tokens";

import { BASELINE_Y, CHART_HEIGHT, getChartGeometry } from "./chartGeometry";

// Larger labels would overlap.
const MAX_FONT_SCALE = 1.2;

const ChartLabel = (textProps) => {
    const { fontScale } = useLayout();
    const fontSize = 13 * Math.min(fontScale, MAX_FONT_SCALE);
    return (
        <Text
            fontFamily={fonts.regular}
            fontSize={fontSize}
            textAnchor="middle"
            {...textProps}
        />
    );
};

/** Draws the temperature curve, the precipitation bars and a marker at the current hour. */
const ChartPlot = ({ forecast, ticks, width }) => {
    const gradientId = useId();
    const { getX, points, bars, curvePath, areaPath } = getChartGeometry(forecast, width);
    const findPoint = (hour) => points.find((point) => point.hour === hour);
    const currentPoint = findPoint(forecast.currentHour);

    const renderTick = ({ hour, timeLabel, temperatureLabel }) => {
        const point = findPoint(hour);
        return (
            <G key={hour}>
                {point && (
                    <ChartLabel x={point.x} y={point.y - 14} fill={colors.text}>
                        {temperatureLabel}
                    </ChartLabel>
                )}
                <ChartLabel
                    x={getX(hour)}
                    y={BASELINE_Y + 19}
                    fill={colors.textSecondary}
                >
                    {timeLabel}
                </ChartLabel>
            </G>
        );
    };

    return (
        <Svg width={width} height={CHART_HEIGHT}>
            <Defs>
                <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                    <Stop offset="0" stopColor={colors.accent} stopOpacity={0.22} />
                    <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
                </LinearGradient>
            </Defs>
            <Path d={areaPath} fill={`url(#${gradientId})`} />
            <Line
                x1={0}
                x2={width}
                y1={BASELINE_Y}
                y2={BASELINE_Y}
                stroke={colors.divider}
            />
            {bars.map((bar, index) => (
                <Rect key={index} {...bar} rx={2.5} fill={colors.info} />
            ))}
            <Path
                d={curvePath}
                fill="none"
                stroke={colors.accent}
                strokeWidth={2.5}
                strokeLinecap="round"
            />
            {currentPoint && (
                <Circle
                    cx={currentPoint.x}
                    cy={currentPoint.y}
                    r={6}
                    fill={colors.text}
                    stroke={colors.surface}
                    strokeWidth={3}
                />
            )}
            {ticks.map(renderTick)}
        </Svg>
    );
};

export default ChartPlot;
