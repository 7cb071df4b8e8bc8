import { useState } from "react";
import { StyleSheet, View } from "react-native";

import Screen from "@/components/Screen";
import ScreenHeader from "@/components/ScreenHeader";
import ScrollContent from "@/components/ScrollContent";
import { useLayout } from "@/hooks/useLayout";
import { colors, radii, sizes, spacing } from "@/theme/tokens";

import MixControls from "./MixControls";
import MixLayers from "./MixLayers";
import SoundBrowser from "./SoundBrowser";
import StopTimeSheet from "./StopTimeSheet";

// Above this scale a fixed panel with three layers would leave no room for the tiles.
const MAX_FIXED_PANEL_FONT_SCALE = 1.3;

const SoundsScreen = () => {
    const { isLandscape, isCompact, fontScale } = useLayout();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const areLayersFixed = !isCompact && fontScale <= MAX_FIXED_PANEL_FONT_SCALE;
    const controls = <MixControls onStopTimePress={() => setIsSheetOpen(true)} />;

    const renderPanel = (footer) => (
        <View style={styles.panel}>
            <MixLayers />
            {footer}
        </View>
    );

    const landscapeLayout = (
        <View style={styles.columns}>
            <View style={styles.column}>
                <SoundBrowser />
            </View>
            <View style={styles.column}>
                <ScrollContent style={styles.sidebar}>
                    {renderPanel(controls)}
                </ScrollContent>
            </View>
        </View>
    );

    const portraitLayout = (
        <View style={[styles.column, styles.centered]}>
            <SoundBrowser>{!areLayersFixed && renderPanel()}</SoundBrowser>
            <View style={styles.footer}>
                {areLayersFixed ? renderPanel(controls) : controls}
            </View>
        </View>
    );

    return (
        <Screen
            overlay={
                isSheetOpen && <StopTimeSheet onClose={() => setIsSheetOpen(false)} />
            }
        >
            <ScreenHeader title="Sounds" />
            {isLandscape ? landscapeLayout : portraitLayout}
        </Screen>
    );
};

const styles = StyleSheet.create({
    columns: { flex: 1, flexDirection: "row", justifyContent: "center" },
    column: { flex: 1, maxWidth: sizes.contentWidth },
    centered: { alignSelf: "center", width: "100%" },
    sidebar: { paddingLeft: 0, paddingBottom: spacing.sm },
    footer: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
    panel: {
        gap: spacing.sm,
        padding: spacing.lg,
        borderRadius: radii.card,
        backgroundColor: colors.surface
    }
});

export default SoundsScreen;
