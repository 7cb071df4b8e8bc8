import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

/** Puts an optional fixed `sidebar` to the left of the scrolling `children`. */
const SplitLayout = ({ sidebar, children }) => (
    <View style={styles.columns}>
        {sidebar && <View style={styles.sidebar}>{sidebar}</View>}
        <View style={styles.content}>{children}</View>
    </View>
);

const styles = StyleSheet.create({
    columns: { flex: 1, flexDirection: "row" },
    sidebar: {
        justifyContent: "center",
        width: "42%",
        minWidth: 284,
        paddingLeft: spacing.screen,
        paddingBottom: spacing.screen,
        overflow: "hidden"
    },
    content: { flex: 1 }
});

export default SplitLayout;
