import { StyleSheet } from "react-native";

import { useServices } from "@/hooks/useServices";
import { radii, sizes, spacing } from "@/theme/tokens";

import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";
import { BUTTON_VARIANTS } from "./buttonVariants";

/** A primary button commits something, so it also gives a haptic tap. */
const Button = ({
    label,
    icon,
    variant = "primary",
    isSmall = false,
    onPress,
    style,
    ...touchableProps
}) => {
    const { vibration } = useServices();
    const { backgroundColor, color } = BUTTON_VARIANTS[variant];

    const handlePress = () => {
        if (variant === "primary") vibration.playTap();
        onPress();
    };

    return (
        <Touchable
            onPress={handlePress}
            style={[styles.button, isSmall && styles.small, { backgroundColor }, style]}
            {...touchableProps}
        >
            {icon && <Icon glyph={icon} color={color} />}
            <AppText
                variant="button"
                color={color}
                align="center"
                style={[styles.label, isSmall && styles.smallLabel]}
            >
                {label}
            </AppText>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.sm,
        minHeight: sizes.button,
        paddingHorizontal: spacing.xl,
        paddingVertical: spacing.sm,
        borderRadius: radii.round
    },
    small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.screen },
    label: { flexShrink: 1 },
    smallLabel: { fontSize: 15 }
});

export default Button;
