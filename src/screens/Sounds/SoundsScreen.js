import { useState } from "react";
import { StyleSheet, View } from "react-native";

import SceneryBackground from "@/components/Scenery/SceneryBackground";
import Screen from "@/components/Screen";
import ScreenHeader from "@/components/ScreenHeader";
import ScrollContent from "@/components/ScrollContent";
import { useLayout } from "@/hooks/useLayout";
import { PALETTES } from "@/theme/palettes";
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
    // An inline panel scrolls with the tiles, and only its controls stay fixed.
    const isPanelInline =
        !isLandscape && (isCompact || fontScale > MAX_FIXED_PANEL_FONT_SCALE);
    const controls = <MixControls onStopTimePress={() => setIsSheetOpen(true)} />;
    const sheet = isSheetOpen && <StopTimeSheet onClose={() => setIsSheetOpen(false)} />;

    const mixPanel = (
        <View style={[styles.panel, isLandscape && styles.fullHeightPanel]}>
            <MixLayers />
            {!isPanelInline && controls}
        </View>
    );

    return (
        <Screen
            background={<SceneryBackground palette={PALETTES.night} horizon={0.55} />}
            overlay={sheet}
        >
            <ScreenHeader title="Sounds" />
            <View style={isLandscape ? styles.landscape : styles.portrait}>
                <View style={styles.browser}>
                    <SoundBrowser>{isPanelInline && mixPanel}</SoundBrowser>
                </View>
                {isLandscape ? (
                    <View style={styles.sidebar}>
                        <ScrollContent style={styles.sidebarContent}>
                            {mixPanel}
                        </ScrollContent>
                    </View>
                ) : (
                    <View style={styles.footer}>
                        {isPanelInline ? controls : mixPanel}
                    </View>
                )}
            </View>
        </Screen>
    );
};

const styles = StyleSheet.create({
    portrait: {
        flex: 1,
        alignSelf: "center",
        width: "100%",
        maxWidth: sizes.contentWidth
    },
    landscape: { flex: 1, flexDirection: "row" },
    browser: { flex: 1.3 },
    sidebar: { flex: 1 },
    sidebarContent: { paddingLeft: 0, paddingBottom: spacing.sm },
    footer: {
        gap: spacing.sm,
        paddingHorizontal: spacing.screen,
        paddingVertical: spacing.md
    },
    panel: {
        gap: spacing.md,
        padding: spacing.lg,
        borderRadius: radii.card,
        backgroundColor: colors.surface
    },
    fullHeightPanel: { flexGrow: 1, justifyContent: "space-between" }
});

export default SoundsScreen;
