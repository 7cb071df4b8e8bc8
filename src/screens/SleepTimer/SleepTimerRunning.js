import { Pressable, StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useDispatch, useSelector } from "react-redux";

import HiddenSystemBars from "@/components/HiddenSystemBars";
import Screen from "@/components/Screen";
import ScreenHeader from "@/components/ScreenHeader";
import { useIdleTimeout } from "@/hooks/useIdleTimeout";
import { playbackStopped, selectPlayback } from "@/state/reducers/playbackReducer";
import { durations } from "@/theme/tokens";
import { SECOND_MS } from "@/utils/time";

import NightScenery from "./NightScenery";
import Sunset from "./Sunset";
import TimerControls from "./TimerControls";

const CONTROLS_TIMEOUT_MS = 8 * SECOND_MS;
// A screen reader may need longer than CONTROLS_TIMEOUT_MS to reach the Stop button.
const ACCESSIBILITY_ACTIONS = [{ name: "stop", label: "Stop" }];

const SleepTimerRunning = () => {
    const dispatch = useDispatch();
    const { fadeOut, sunsetBrightness } = useSelector(selectPlayback);
    const { isIdle, resetIdle } = useIdleTimeout({
        timeoutMs: CONTROLS_TIMEOUT_MS,
        isEnabled: true
    });
    const fadeStyle = useAnimatedStyle(() => ({
        opacity: withTiming(isIdle ? 0 : 1, {
            duration: isIdle ? durations.dimming : durations.control
        })
    }));

    const background =
        sunsetBrightness === null ? (
            <NightScenery />
        ) : (
            <Sunset fadeOut={fadeOut} startBrightness={sunsetBrightness} />
        );

    // Covers the invisible controls, so that the tap which shows them presses none.
    const idleOverlay = (
        <Pressable
            role="button"
            aria-label="Show the time left"
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={() => dispatch(playbackStopped())}
            onPress={resetIdle}
            style={StyleSheet.absoluteFill}
        >
            <HiddenSystemBars />
        </Pressable>
    );

    return (
        <Screen background={background} overlay={isIdle && idleOverlay}>
            <Animated.View onTouchStart={resetIdle} style={[styles.controls, fadeStyle]}>
                <ScreenHeader title="Sleep timer" />
                <TimerControls />
            </Animated.View>
        </Screen>
    );
};

const styles = StyleSheet.create({ controls: { flex: 1 } });

export default SleepTimerRunning;
