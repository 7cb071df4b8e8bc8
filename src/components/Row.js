import { StyleSheet, View } from "react-native";

import { colors, sizes, spacing } from "@/theme/tokens";

import AppText from "./AppText";
import Icon from "./Icon";

/** One line of a Card. `value` wraps below `label` when they do not fit; `children` trail. */
const Row = ({
    icon,
    iconColor = colors.textSecondary,
    label,
    description,
    value,
    children
}) => (
    <View style={styles.row}>
        {icon && <Icon glyph={icon} color={iconColor} />}
        <View style={styles.texts}>
            <View style={styles.firstLine}>
                <AppText style={styles.shrinkable}>{label}</AppText>
                {Boolean(value) && (
                    <AppText
                        color={colors.textSecondary}
                        numberOfLines={2}
                        style={styles.shrinkable}
                    >
                        {value}
                    </AppText>
                )}
            </View>
            {Boolean(description) && (
                <AppText variant="caption" color={colors.textSecondary}>
                    {description}
                </AppText>
            )}
        </View>
        {children}
    </View>
);

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        minHeight: sizes.row
    },
    texts: { flex: 1, paddingVertical: spacing.md },
    firstLine: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        columnGap: spacing.md
    },
    shrinkable: { flexShrink: 1 }
});

export default Row;
