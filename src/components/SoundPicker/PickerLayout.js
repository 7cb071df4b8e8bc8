import { StyleSheet, View } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import { sizes, spacing } from "@/theme/tokens";

/** Places `tabs` above and `selection` below `children`; in landscape both are beside them. */
const PickerLayout = ({ tabs, selection, children }) => {
    const { isLandscape } = useLayout();

    return (
        <View style={[styles.fill, isLandscape && styles.columns]}>
            <View style={isLandscape ? styles.sidebar : [styles.bar, styles.tabBar]}>
                {tabs}
                {isLandscape && selection}
            </View>
            <View style={styles.fill}>{children}</View>
            {!isLandscape && <View style={styles.bar}>{selection}</View>}
        </View>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    columns: { flexDirection: "row" },
    bar: {
        alignSelf: "center",
        width: "100%",
        maxWidth: sizes.contentWidth,
        paddingHorizontal: spacing.screen,
        paddingVertical: spacing.md
    },
    tabBar: { paddingTop: 0 },
    sidebar: {
        justifyContent: "space-between",
        width: "42%",
        gap: spacing.md,
        paddingLeft: spacing.screen,
        paddingBottom: spacing.md
    }
});

export default PickerLayout;
