import { StyleSheet, View } from "react-native";
import Animated, {
    Easing,
    useAnimatedStyle,
    useDerivedValue,
    withTiming
} from "react-native-reanimated";

import { SECOND_MS } from "@/utils/time";

import Glow from "./Glow";

const GLOW_SCALE = 8;
// Android rasterises an SVG on each colour change, so the glow is drawn small and scaled.
const GLOW_RASTER_SIZE = 160;
const RISE_IN_DIAMETERS = 1.15;
// The far ridge's crest lies this fraction of the ridge area below the horizon.
const CREST_DEPTH = 0.08;

const Sun = ({ sun: { color, altitude }, horizon, x, diameter }) => {
    const glowScale = (diameter * GLOW_SCALE) / GLOW_RASTER_SIZE;
    const animatedAltitude = useDerivedValue(() =>
        withTiming(altitude, { duration: SECOND_MS, easing: Easing.linear })
    );
    const altitudeStyle = useAnimatedStyle(() => ({
        transform: [
            { translateY: -animatedAltitude.get() * diameter * RISE_IN_DIAMETERS }
        ]
    }));
    const position = {
        left: `${x * 100}%`,
        top: `${(horizon + (1 - horizon) * CREST_DEPTH) * 100}%`,
        margin: -diameter / 2
    };

    return (
        <Animated.View style={[styles.sun, position, altitudeStyle]}>
            <View style={[styles.glow, { transform: [{ scale: glowScale }] }]}>
                <Glow color={color} size={GLOW_RASTER_SIZE} opacity={0.7} />
            </View>
            <View
                style={{
                    width: diameter,
                    height: diameter,
                    borderRadius: diameter / 2,
                    backgroundColor: color
                }}
            />
        </Animated.View>
    );
};

const styles = StyleSheet.create({
    sun: { position: "absolute" },
    glow: { position: "absolute", left: "50%", top: "50%", margin: -GLOW_RASTER_SIZE / 2 }
});

export default Sun;
