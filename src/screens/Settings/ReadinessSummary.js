import BellRing from "lucide-react-native/icons/bell-ring";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "@/components/AppText";
import Icon from "@/components/Icon";
import Touchable from "@/components/Touchable";
import { getReadiness } from "@/domain/readiness";
import { selectPermissions } from "@/state/reducers/deviceReducer";
import { applyAlpha } from "@/theme/colorMath";
import { colors, radii, spacing } from "@/theme/tokens";

const SUMMARIES = {
    ready: {
        icon: Check,
        color: colors.success,
        title: "Ready to wake you",
        message: "All permissions are allowed"
    },
    limited: {
        icon: Check,
        color: colors.accent,
        title: "Ready to wake you",
        message: "A phone setting needs a look"
    },
    unprompted: {
        icon: BellRing,
        color: colors.accent,
        title: "Almost ready to wake you",
        message: "Allow notifications so alarms can ring"
    },
    blocked: {
        icon: TriangleAlert,
        color: colors.errorText,
        title: "Not ready to wake you",
        message: "A permission is turned off"
    }
};

const ReadinessSummary = ({ onPress }) => {
    const permissions = useSelector(selectPermissions);
    const { icon, color, title, message } = SUMMARIES[getReadiness(permissions)];

    return (
        <Touchable
            aria-label={`${title}, ${message}`}
            onPress={onPress}
            style={styles.summary}
        >
            <View style={[styles.badge, { backgroundColor: applyAlpha(color, 0.16) }]}>
                <Icon glyph={icon} size={24} color={color} />
            </View>
            <View style={styles.texts}>
                <AppText variant="button">{title}</AppText>
                <AppText variant="caption" color={colors.textSecondary}>
                    {message}
                </AppText>
            </View>
            <Icon glyph={ChevronRight} size={18} color={colors.textSecondary} />
        </Touchable>
    );
};

const styles = StyleSheet.create({
    summary: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        paddingVertical: spacing.lg
    },
    badge: { padding: spacing.md, borderRadius: radii.round },
    texts: { flex: 1, gap: 2 }
});

export default ReadinessSummary;
