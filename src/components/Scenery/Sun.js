import { StyleSheet } from "react-native";
import Animated, { Easing, useAnimatedStyle, withTiming } from "react-native-reanimated";
import { Circle } from "react-native-svg";

import { SECOND_MS } from "@/utils/time";

import Glow from "./Glow";

const GLOW_SCALE = 8;
const RISE_IN_DIAMETERS = 1.15;
// The far ridge's crest lies this fraction of the ridge area below the horizon.
const CREST_DEPTH = 0.08;

const Sun = ({ sun: { color, altitude }, horizon, x, diameter }) => {
    const size = diameter * GLOW_SCALE;
    const translateY = -altitude * diameter * RISE_IN_DIAMETERS;
    const altitudeStyle = useAnimatedStyle(() => ({
        transform: [
            {
                translateY: withTiming(translateY, {
                    duration: SECOND_MS,
                    easing: Easing.linear
                })
            }
        ]
    }));
    const position = {
        left: `${x * 100}%`,
        top: `${(horizon + (1 - horizon) * CREST_DEPTH) * 100}%`,
        margin: -size / 2
    };

    return (
        <Animated.View style={[styles.sun, position, altitudeStyle]}>
            <Glow color={color} size={size} opacity={0.7}>
                <Circle r={100 / GLOW_SCALE} fill={color} />
            </Glow>
        </Animated.View>
    );
};

const styles = StyleSheet.create({ sun: { position: "absolute" } });

export default Sun;
