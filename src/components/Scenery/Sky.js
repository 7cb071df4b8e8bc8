import { LinearGradient } from "expo-linear-gradient";
import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { createRandom } from "@/utils/createRandom";

const getRandom = createRandom(2027);
const STARS = Array.from({ length: 80 }, () => ({
    x: getRandom(),
    y: getRandom(),
    magnitude: getRandom() ** 3
}));

const Sky = ({ palette: { sky, starOpacity }, horizon }) => (
    <LinearGradient
        colors={sky}
        locations={[0, horizon * 0.62, horizon + 0.04]}
        style={StyleSheet.absoluteFill}
    >
        {starOpacity > 0 && (
            <Svg width="100%" height="100%">
                {STARS.map(({ x, y, magnitude }, index) => (
                    <Circle
                        key={index}
                        cx={`${x * 100}%`}
                        cy={`${y * horizon * 100}%`}
                        r={0.6 + magnitude * 0.7}
                        fill="#ffffff"
                        opacity={starOpacity * (0.45 + magnitude * 0.5) * (1 - y)}
                    />
                ))}
            </Svg>
        )}
    </LinearGradient>
);

export default memo(Sky);
