import { StyleSheet, View } from "react-native";

import AppText from "@/components/AppText";
import Icon from "@/components/Icon";
import { applyAlpha } from "@/theme/colorMath";
import { colors, radii, spacing } from "@/theme/tokens";

const Badge = ({ icon, text, color = colors.info }) => (
    <View style={[styles.badge, { backgroundColor: applyAlpha(color, 0.14) }]}>
        <Icon glyph={icon} size={14} color={color} />
        <AppText variant="label" color={color} style={styles.text}>
            {text}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    badge: {
        flexDirection: "row",
        alignItems: "center",
        maxWidth: "100%",
        gap: 6,
        marginTop: 6,
        paddingVertical: 5,
        paddingHorizontal: spacing.md,
        borderRadius: radii.field
    },
    text: { flexShrink: 1, fontSize: 13 }
});

export default Badge;
