import { useMemo } from "react";
import { StyleSheet } from "react-native";
import Animated, {
    Easing,
    ReduceMotion,
    useAnimatedStyle,
    useDerivedValue,
    withTiming
} from "react-native-reanimated";

import { SECOND_MS } from "@/utils/time";

import Ridges from "./Ridges";
import SceneryFrame from "./SceneryFrame";
import Sky from "./Sky";
import Sun from "./Sun";

const STEP_COUNT = 10;
// A colour fade is not motion, and Reduce Motion would turn it into steps.
const FADE_TIMING = {
    duration: SECOND_MS,
    easing: Easing.linear,
    reduceMotion: ReduceMotion.Never
};

/** Fades in while `position` moves from `stepIndex - 1` to `stepIndex`. */
const StepLayer = ({ position, stepIndex, children }) => {
    const fadeStyle = useAnimatedStyle(() => ({
        opacity: Math.min(Math.max(position.get() - stepIndex + 1, 0), 1)
    }));

    return (
        <Animated.View
            needsOffscreenAlphaCompositing
            style={[StyleSheet.absoluteFill, fadeStyle]}
        >
            {children}
        </Animated.View>
    );
};

/**
 * Scenery that follows `getPalette(progress)`. Update `progress` (0..1) once a second;
 * the UI thread cross-fades prerendered steps in between. `getPalette` must be stable.
 */
const SceneryRamp = ({
    progress,
    getPalette,
    horizon = 0.62,
    sunX = 0.5,
    sunDiameter = 100
}) => {
    const position = useDerivedValue(() =>
        withTiming(progress * STEP_COUNT, FADE_TIMING)
    );
    const palettes = useMemo(
        () =>
            Array.from({ length: STEP_COUNT + 1 }, (_, index) =>
                getPalette(index / STEP_COUNT)
            ),
        [getPalette]
    );
    const currentPalette = getPalette(progress);
    const currentIndex = Math.floor(progress * STEP_COUNT);
    // The previous step stays mounted because `position` lags `progress` by one second.
    const stepIndexes = [currentIndex - 1, currentIndex, currentIndex + 1].filter(
        (index) => index in palettes
    );

    const renderSteps = (Layer) =>
        stepIndexes.map((index) => (
            <StepLayer key={index} position={position} stepIndex={index}>
                <Layer palette={palettes[index]} horizon={horizon} />
            </StepLayer>
        ));

    return (
        <SceneryFrame palette={currentPalette}>
            {renderSteps(Sky)}
            <Sun
                sun={currentPalette.sun}
                horizon={horizon}
                x={sunX}
                diameter={sunDiameter}
            />
            {renderSteps(Ridges)}
        </SceneryFrame>
    );
};

export default SceneryRamp;
