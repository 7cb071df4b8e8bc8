import { StyleSheet } from "react-native";

import { colors, spacing } from "@/theme/tokens";

import AppText from "./AppText";

const SectionTitle = ({ children }) => (
    <AppText
        role="heading"
        variant="label"
        color={colors.textSecondary}
        style={styles.title}
    >
        {children}
    </AppText>
);

const styles = StyleSheet.create({
    title: { marginTop: spacing.sm, marginLeft: spacing.xs }
});

export default SectionTitle;
