import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming
} from "react-native-reanimated";

// Unequal durations keep the bars out of phase.
const BAR_DURATIONS_MS = [520, 380, 640];

const Bar = ({ color, duration }) => {
    const scaleY = useSharedValue(0.3);
    const scaleStyle = useAnimatedStyle(() => ({
        transform: [{ scaleY: scaleY.get() }]
    }));

    useEffect(() => {
        scaleY.set(withRepeat(withTiming(1, { duration }), -1, true));
    }, [duration, scaleY]);

    return <Animated.View style={[styles.bar, { backgroundColor: color }, scaleStyle]} />;
};

const PlayingBars = ({ color }) => (
    <View aria-hidden style={styles.bars}>
        {BAR_DURATIONS_MS.map((duration) => (
            <Bar key={duration} color={color} duration={duration} />
        ))}
    </View>
);

const styles = StyleSheet.create({
    bars: { flexDirection: "row", gap: 2 },
    bar: { width: 3, height: 13, borderRadius: 1.5 }
});

export default PlayingBars;
