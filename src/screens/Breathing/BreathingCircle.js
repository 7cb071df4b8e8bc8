import { memo, useId } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
    interpolate,
    useAnimatedStyle,
    useReducedMotion
} from "react-native-reanimated";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import AppText from "@/components/AppText";
import FadeInView from "@/components/FadeInView";
import Glow from "@/components/Scenery/Glow";
import { applyAlpha } from "@/theme/colorMath";
import { colors, radii } from "@/theme/tokens";

import { useExpansion } from "./useExpansion";

const CENTER_COLOR = "#ffe6c2";
const GLOW_SCALE = 2;
const LABEL_FADE_MS = 500;
// Each range holds the values at full exhale and at full inhale.
const GLOW_RANGES = { scaleRange: [0.55, 1], opacityRange: [0.3, 1] };
const OUTER_HALO_RANGES = { scaleRange: [0.52, 1], opacityRange: [0.15, 0.6] };
const INNER_HALO_RANGES = { scaleRange: [0.47, 0.84], opacityRange: [0.3, 1] };
const DISC_RANGES = { scaleRange: [0.42, 0.68], opacityRange: [0.7, 1] };

/** With Reduce Motion the layer keeps its full size and only its opacity changes. */
const AnimatedLayer = ({ expansion, scaleRange, opacityRange, style, children }) => {
    const isMotionReduced = useReducedMotion();
    const animatedStyle = useAnimatedStyle(() => ({
        opacity: interpolate(expansion.get(), [0, 1], opacityRange),
        transform: [
            {
                scale: interpolate(
                    isMotionReduced ? 1 : expansion.get(),
                    [0, 1],
                    scaleRange
                )
            }
        ]
    }));

    return (
        <Animated.View
            aria-hidden
            style={[StyleSheet.absoluteFill, styles.centered, style, animatedStyle]}
        >
            {children}
        </Animated.View>
    );
};

const BreathingCircle = ({ exercise, label, size }) => {
    const expansion = useExpansion(exercise);
    const gradientId = useId();

    return (
        <View style={[styles.centered, { width: size, height: size }]}>
            <AnimatedLayer expansion={expansion} {...GLOW_RANGES}>
                <View style={styles.glow}>
                    <Glow color={colors.accent} size={size * GLOW_SCALE} opacity={0.6} />
                </View>
            </AnimatedLayer>
            <AnimatedLayer
                expansion={expansion}
                style={styles.halo}
                {...OUTER_HALO_RANGES}
            />
            <AnimatedLayer
                expansion={expansion}
                style={styles.halo}
                {...INNER_HALO_RANGES}
            />
            <AnimatedLayer expansion={expansion} {...DISC_RANGES}>
                <Svg
                    testID="breathing-disc"
                    width={size}
                    height={size}
                    viewBox="-100 -100 200 200"
                >
                    <Defs>
                        <RadialGradient id={gradientId}>
                            <Stop offset={0} stopColor={CENTER_COLOR} />
                            <Stop offset={1} stopColor={colors.accent} />
                        </RadialGradient>
                    </Defs>
                    <Circle r={100} fill={`url(#${gradientId})`} />
                </Svg>
            </AnimatedLayer>
            <FadeInView key={label} duration={LABEL_FADE_MS}>
                <AppText
                    variant="title"
                    color={colors.onAccent}
                    maxFontSizeMultiplier={1}
                    style={{ fontSize: size * 0.066 }}
                >
                    {label}
                </AppText>
            </FadeInView>
        </View>
    );
};

const styles = StyleSheet.create({
    centered: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
    glow: { position: "absolute" },
    halo: { borderRadius: radii.round, backgroundColor: applyAlpha(colors.accent, 0.14) }
});

export default memo(BreathingCircle);
