import { ScrollView, StyleSheet } from "react-native";

import { sizes, spacing } from "@/theme/tokens";

/** The scrolling column below a ScreenHeader. `isWide` lifts the width limit. */
const ScrollContent = ({ isWide = false, style, ...scrollViewProps }) => (
    <ScrollView
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        contentContainerStyle={[styles.content, isWide && styles.wide, style]}
        {...scrollViewProps}
    />
);

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        alignSelf: "center",
        width: "100%",
        maxWidth: sizes.contentWidth,
        gap: spacing.md,
        paddingHorizontal: spacing.screen,
        paddingBottom: spacing.screen
    },
    wide: { maxWidth: "100%" }
});

/** The same column as a FlatList's `contentContainerStyle`. */
export const listContentStyle = styles.content;

export default ScrollContent;
