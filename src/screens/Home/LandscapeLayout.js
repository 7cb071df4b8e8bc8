import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

import FeatureGrid from "./FeatureGrid";
import HomeToolbar from "./HomeToolbar";

const LandscapeLayout = ({ clock, notices, chips }) => (
    <>
        <HomeToolbar>{chips}</HomeToolbar>
        <View style={styles.columns}>
            <View style={styles.column}>{clock}</View>
            {notices.length > 0 && <View style={styles.column}>{notices}</View>}
        </View>
        <View style={styles.middleSpacer} />
        <FeatureGrid />
        <View style={styles.bottomSpacer} />
    </>
);

const styles = StyleSheet.create({
    columns: {
        flexGrow: 6,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.screen,
        paddingHorizontal: spacing.screen
    },
    column: { flex: 1, gap: spacing.sm },
    middleSpacer: { flexGrow: 12, minHeight: spacing.xs },
    bottomSpacer: { flexGrow: 1, minHeight: spacing.xs }
});

export default LandscapeLayout;
