import { StyleSheet, View } from "react-native";

import { isPulseOn } from "@/domain/ring/ringOutput";
import { useLayout } from "@/hooks/useLayout";
import { PALETTES } from "@/theme/palettes";
import {
    DARK_RING_COLORS,
    getSunrisePalette,
    getSunriseRingColors
} from "@/theme/sunrise";
import { colors, fonts, sizes, spacing } from "@/theme/tokens";

import AppText from "./AppText";
import HiddenSystemBars from "./HiddenSystemBars";
import SceneryBackground from "./Scenery/SceneryBackground";
import SceneryRamp from "./Scenery/SceneryRamp";
import Screen from "./Screen";
import TimeText, { getFittingFontSize } from "./TimeText";

/**
 * Draws the result of getRingOutput over its parent: light, `title`, time and `subtitle`.
 * `renderControls(ringColors)` supplies the buttons.
 */
const RingScene = ({ output, now, title, timeParts, subtitle, renderControls }) => {
    const { width, height, isLandscape, isCompact } = useLayout();
    const progress = output.isPulsing ? 1 : output.sunriseProgress;
    const isPulseOff = output.isPulsing && !isPulseOn(now);
    const ringColors =
        progress === null || isPulseOff
            ? DARK_RING_COLORS
            : getSunriseRingColors(progress);
    const fontSize = Math.min(
        getFittingFontSize(timeParts, width * (isLandscape ? 0.42 : 0.8)),
        height * (isLandscape ? 0.25 : 0.14)
    );

    const background = (
        <>
            {progress === null ? (
                <SceneryBackground palette={PALETTES.night} horizon={0.62} />
            ) : (
                <SceneryRamp
                    progress={progress}
                    getPalette={getSunrisePalette}
                    horizon={isLandscape ? 0.7 : 0.6}
                    sunDiameter={Math.min(width, height) * 0.25}
                />
            )}
            {isPulseOff && (
                <View
                    testID="pulse-off"
                    style={[StyleSheet.absoluteFill, styles.blackout]}
                />
            )}
        </>
    );

    return (
        <View testID="ring-scene" style={StyleSheet.absoluteFill}>
            <HiddenSystemBars />
            <Screen background={background}>
                <View style={[styles.layout, isLandscape && styles.landscapeLayout]}>
                    <View
                        style={
                            isLandscape
                                ? styles.landscapeClock
                                : [styles.clock, !isCompact && styles.loweredClock]
                        }
                    >
                        <AppText
                            role="heading"
                            variant="title"
                            color={ringColors.text}
                            align={isLandscape ? "left" : "center"}
                            numberOfLines={2}
                            style={styles.title}
                        >
                            {title}
                        </AppText>
                        <TimeText
                            parts={timeParts}
                            fontSize={fontSize}
                            color={ringColors.text}
                        />
                        <AppText
                            variant="title"
                            color={ringColors.text}
                            style={styles.subtitle}
                        >
                            {subtitle}
                        </AppText>
                    </View>
                    <View
                        style={[styles.controls, isLandscape && styles.landscapeControls]}
                    >
                        {renderControls(ringColors)}
                    </View>
                </View>
            </Screen>
        </View>
    );
};

const styles = StyleSheet.create({
    blackout: { backgroundColor: colors.black },
    layout: {
        flex: 1,
        alignItems: "center",
        justifyContent: "space-between",
        padding: spacing.screen
    },
    landscapeLayout: { flexDirection: "row", alignItems: "flex-start" },
    clock: { flexShrink: 1, alignItems: "center", overflow: "hidden" },
    loweredClock: { marginTop: spacing.xl },
    landscapeClock: { flex: 1, paddingTop: spacing.md, paddingHorizontal: spacing.md },
    // Both sizes count as large text: halfway through the sunrise no colour reaches 4.5:1.
    title: { fontSize: 24 },
    subtitle: { fontFamily: fonts.medium, fontSize: 19 },
    controls: { width: "100%", maxWidth: sizes.panelWidth, gap: spacing.md },
    landscapeControls: { alignSelf: "flex-end", width: "40%", minWidth: 250 }
});

export default RingScene;
