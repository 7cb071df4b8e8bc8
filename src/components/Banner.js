import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import { colors, radii, spacing } from "@/theme/tokens";

import AppText from "./AppText";
import Button from "./Button";
import Icon from "./Icon";

// With less room than this for the texts, the button wraps below them.
const MIN_TEXT_WIDTH = 110;

const TONES = {
    error: {
        backgroundColor: colors.errorBanner,
        iconColor: colors.white,
        messageColor: colors.white,
        buttonVariant: "onError"
    },
    notice: {
        backgroundColor: colors.surface,
        iconColor: colors.accent,
        messageColor: colors.textSecondary,
        buttonVariant: "secondary"
    }
};

/** `action` is an optional `{ label, onPress }`. */
const Banner = ({ tone = "error", icon = TriangleAlert, title, message, action }) => {
    const { backgroundColor, iconColor, messageColor, buttonVariant } = TONES[tone];
    const { fontScale } = useLayout();

    return (
        <View role="alert" style={[styles.banner, { backgroundColor }]}>
            <Icon glyph={icon} color={iconColor} />
            <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
                <AppText variant="button" style={styles.title}>
                    {title}
                </AppText>
                <AppText variant="caption" color={messageColor}>
                    {message}
                </AppText>
            </View>
            {action && <Button isSmall variant={buttonVariant} {...action} />}
        </View>
    );
};

const styles = StyleSheet.create({
    banner: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "flex-end",
        gap: spacing.md,
        padding: spacing.md,
        paddingLeft: spacing.lg,
        borderRadius: radii.card
    },
    texts: { flexGrow: 1, flexShrink: 1 },
    title: { fontSize: 16 }
});

export default Banner;
