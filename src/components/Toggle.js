import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { useServices } from "@/hooks/useServices";
import { colors, durations, radii, sizes, spacing } from "@/theme/tokens";

import Touchable from "./Touchable";

const THUMB_TRAVEL = 20;

/** A switch. `children` are drawn before it and belong to its touch target. */
const Toggle = ({ label, hint, isOn, onChange, children }) => {
    const { vibration } = useServices();
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [
            {
                translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
                    duration: durations.control
                })
            }
        ]
    }));

    const handlePress = () => {
        vibration.playTap();
        onChange(!isOn);
    };

    return (
        <Touchable
            role="switch"
            aria-label={label}
            accessibilityHint={hint}
            aria-checked={isOn}
            onPress={handlePress}
            style={styles.target}
        >
            {children && <View style={styles.content}>{children}</View>}
            <View
                style={[
                    styles.track,
                    { backgroundColor: isOn ? colors.accent : colors.track }
                ]}
            >
                <Animated.View
                    style={[
                        styles.thumb,
                        { backgroundColor: isOn ? colors.white : colors.textSecondary },
                        thumbStyle
                    ]}
                />
            </View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    target: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        minHeight: sizes.touchTarget
    },
    content: { flex: 1 },
    track: { width: 50, padding: 3, borderRadius: radii.round },
    thumb: { width: 24, height: 24, borderRadius: radii.round }
});

export default Toggle;
