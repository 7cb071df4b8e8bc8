import { StyleSheet } from "react-native";

import AppText from "@/components/AppText";
import { colors, spacing } from "@/theme/tokens";

/** Secondary text between cards. */
const Note = ({ children }) => (
    <AppText variant="caption" color={colors.textSecondary} style={styles.note}>
        {children}
    </AppText>
);

const styles = StyleSheet.create({ note: { marginHorizontal: spacing.xs } });

export default Note;
