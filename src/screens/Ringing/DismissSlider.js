import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withTiming
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import AppText from "@/components/AppText";
import Icon from "@/components/Icon";
import { durations, radii } from "@/theme/tokens";

const TRACK_HEIGHT = 72;
const THUMB_INSET = 6;
const THUMB_SIZE = TRACK_HEIGHT - 2 * THUMB_INSET;
const MIN_TRAVEL = 120;
const DISMISS_FRACTION = 0.75;

const DismissSlider = ({ ringColors, onDismiss }) => {
    const [trackWidth, setTrackWidth] = useState(0);
    const offset = useSharedValue(0);
    const travel = Math.max(trackWidth - TRACK_HEIGHT, MIN_TRAVEL);

    const panGesture = Gesture.Pan()
        .withTestId("dismiss-pan")
        .onUpdate(({ translationX }) => {
            offset.set(Math.min(Math.max(translationX, 0), travel));
        })
        .onEnd(({ translationX }, isCompleted) => {
            if (isCompleted && translationX >= travel * DISMISS_FRACTION)
                scheduleOnRN(onDismiss);
            offset.set(withTiming(0, { duration: durations.control }));
        });

    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: offset.get() }]
    }));
    const labelStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / travel }));

    return (
        <GestureDetector gesture={panGesture}>
            <View
                accessible
                role="button"
                aria-label="Dismiss"
                accessibilityActions={[{ name: "activate", label: "Dismiss" }]}
                onAccessibilityAction={onDismiss}
                onAccessibilityTap={onDismiss}
                onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
                style={[styles.track, { backgroundColor: ringColors.track }]}
            >
                <Animated.View style={labelStyle}>
                    <AppText
                        variant="button"
                        align="center"
                        color={ringColors.onTrack}
                        maxFontSizeMultiplier={1.3}
                    >
                        Slide to dismiss
                    </AppText>
                </Animated.View>
                <Animated.View
                    style={[
                        styles.thumb,
                        { backgroundColor: ringColors.thumb },
                        thumbStyle
                    ]}
                >
                    <Icon glyph={ChevronsRight} size={26} color={ringColors.onThumb} />
                </Animated.View>
            </View>
        </GestureDetector>
    );
};

const styles = StyleSheet.create({
    track: {
        justifyContent: "center",
        height: TRACK_HEIGHT,
        paddingLeft: TRACK_HEIGHT,
        paddingRight: TRACK_HEIGHT * 0.6,
        borderRadius: radii.round
    },
    thumb: {
        position: "absolute",
        left: THUMB_INSET,
        alignItems: "center",
        justifyContent: "center",
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        borderRadius: radii.round
    }
});

export default DismissSlider;
