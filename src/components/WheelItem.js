import { useScrollContentOffset } from "@quidone/react-native-wheel-picker";
import { memo } from "react";
import { Animated, Pressable, StyleSheet } from "react-native";

import AppText from "./AppText";

export const WHEEL_ITEM_HEIGHT = 72;

const ADJACENT_OPACITY = 0.45;
const ADJACENT_SCALE = 0.58;
const ADJACENT_OFFSET_Y = 10;

/** One value of a WheelColumn. It shrinks and fades with its distance from the centre. */
const WheelItem = ({ label, index, listRef }) => {
    const scrollOffset = useScrollContentOffset();
    const interpolateOffset = (outputRange) =>
        scrollOffset.interpolate({
            inputRange: [-1, 0, 1].map((step) => (index + step) * WHEEL_ITEM_HEIGHT),
            outputRange,
            extrapolate: "clamp"
        });
    const distanceStyle = {
        opacity: interpolateOffset([ADJACENT_OPACITY, 1, ADJACENT_OPACITY]),
        transform: [
            { translateY: interpolateOffset([-ADJACENT_OFFSET_Y, 0, ADJACENT_OFFSET_Y]) },
            { scale: interpolateOffset([ADJACENT_SCALE, 1, ADJACENT_SCALE]) }
        ]
    };

    return (
        <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => listRef.current.scrollToIndex({ index, animated: true })}
        >
            <Animated.View style={[styles.item, distanceStyle]}>
                <AppText variant="numeral" maxFontSizeMultiplier={1} style={styles.label}>
                    {label}
                </AppText>
            </Animated.View>
        </Pressable>
    );
};

const styles = StyleSheet.create({
    item: { alignItems: "center", justifyContent: "center", height: WHEEL_ITEM_HEIGHT },
    label: { fontSize: 56 }
});

export default memo(WheelItem);
