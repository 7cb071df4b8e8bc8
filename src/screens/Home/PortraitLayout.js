import { StyleSheet, View } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import { sizes, spacing } from "@/theme/tokens";

import FeatureGrid from "./FeatureGrid";
import HomeToolbar from "./HomeToolbar";

const PortraitLayout = ({ clock, notices, chips }) => {
    const { isCompact } = useLayout();
    const gap = isCompact ? spacing.sm : spacing.lg;

    return (
        <>
            <HomeToolbar />
            <View style={styles.topSpacer} />
            {clock}
            <View style={styles.bottomSpacer} />
            <View style={{ gap, paddingVertical: gap }}>
                {notices.length > 0 && <View style={styles.notices}>{notices}</View>}
                {chips}
                <FeatureGrid />
            </View>
        </>
    );
};

const styles = StyleSheet.create({
    topSpacer: { flexGrow: 1 },
    bottomSpacer: { flexGrow: 4 },
    notices: {
        alignSelf: "center",
        width: "100%",
        maxWidth: sizes.contentWidth,
        gap: spacing.sm,
        paddingHorizontal: spacing.screen
    }
});

export default PortraitLayout;
