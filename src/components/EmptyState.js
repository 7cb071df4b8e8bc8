import { StyleSheet, View } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import { colors, spacing } from "@/theme/tokens";

import AppText from "./AppText";
import Button from "./Button";
import Icon from "./Icon";

/** An empty or error state with its next step. `action` holds optional Button props. */
const EmptyState = ({ icon, title, message, action, children }) => {
    const { height, isCompact } = useLayout();

    return (
        <View style={[styles.container, !isCompact && { paddingBottom: height * 0.25 }]}>
            <Icon glyph={icon} size={isCompact ? 48 : 72} color={colors.accent} />
            <AppText role="heading" variant="headline" align="center">
                {title}
            </AppText>
            <AppText align="center" style={styles.message}>
                {message}
            </AppText>
            {action && <Button {...action} />}
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.sm,
        paddingVertical: spacing.sm
    },
    message: { maxWidth: 340, marginBottom: spacing.lg, opacity: 0.85 }
});

export default EmptyState;
