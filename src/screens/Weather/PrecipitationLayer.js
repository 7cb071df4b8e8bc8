import { memo } from "react";
import { View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";

import { useLayout } from "@/hooks/useLayout";
import { colors } from "@/theme/tokens";
import { createRandom } from "@/utils/createRandom";

const getRandom = createRandom(41);
const PARTICLES = Array.from({ length: 90 }, () => ({
    x: getRandom(),
    y: getRandom(),
    scale: getRandom() ** 2
}));

const Raindrop = ({ x, y, scale }) => {
    const length = 9 + scale * 12;
    return (
        <Line
            x1={x}
            y1={y}
            x2={x - length / 4}
            y2={y + length}
            stroke={colors.white}
            strokeLinecap="round"
            opacity={0.08 + scale * 0.2}
        />
    );
};

const Snowflake = ({ x, y, scale }) => (
    <Circle
        cx={x}
        cy={y}
        r={1 + scale * 1.6}
        fill={colors.white}
        opacity={0.15 + scale * 0.3}
    />
);

const PARTICLE_COMPONENTS = { rain: Raindrop, snow: Snowflake };

/** Static rain or snow. Renders nothing for another `condition`. */
const PrecipitationLayer = ({ condition, height }) => {
    const { width } = useLayout();
    const Particle = PARTICLE_COMPONENTS[condition];
    if (!Particle) return null;

    return (
        <View aria-hidden>
            <Svg width={width} height={height}>
                {PARTICLES.map(({ x, y, scale }, index) => (
                    <Particle key={index} x={x * width} y={y * height} scale={scale} />
                ))}
            </Svg>
        </View>
    );
};

export default memo(PrecipitationLayer);
