import MoveRight from "lucide-react-native/icons/move-right";
import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Polyline, Stop } from "react-native-svg";

import AppText from "@/components/AppText";
import Icon from "@/components/Icon";
import { getExpansion } from "@/domain/breathing";
import { useLayout } from "@/hooks/useLayout";
import { colors, sizes, spacing } from "@/theme/tokens";
import { MINUTE_MS } from "@/utils/time";

const WAVE_WIDTH = 350;
const STROKE_WIDTH = 2.5;
// The whole slowdown is drawn over this duration, so that single breaths stay visible.
const WAVE_DURATION_MIN = 0.9;
const OPACITY_STOPS = [
    { offset: 0, stopOpacity: 0 },
    { offset: 0.15, stopOpacity: 1 },
    { offset: 0.8, stopOpacity: 1 },
    { offset: 1, stopOpacity: 0 }
];

const getWavePoints = (settings, height) =>
    Array.from({ length: WAVE_WIDTH + 1 }, (_, x) => {
        const expansion = getExpansion(
            { ...settings, durationMin: WAVE_DURATION_MIN },
            (x / WAVE_WIDTH) * WAVE_DURATION_MIN * MINUTE_MS
        );
        return `${x},${STROKE_WIDTH + (1 - expansion) * (height - 2 * STROKE_WIDTH)}`;
    }).join(" ");

/** Shows both paces above a wave that slows from one to the other. */
const PaceChart = ({ settings }) => {
    const { startPace, targetPace } = settings;
    const { isCompact } = useLayout();
    const gradientId = useId();
    const numberStyle = isCompact ? styles.compactNumber : styles.number;
    const waveHeight = isCompact ? 36 : 56;

    return (
        <View
            accessible
            role="img"
            aria-label={`From ${startPace} to ${targetPace} breaths a minute`}
            style={styles.chart}
        >
            <View style={styles.paces}>
                <AppText variant="display" style={numberStyle}>
                    {startPace}
                </AppText>
                <Icon glyph={MoveRight} size={32} color={colors.textSecondary} />
                <AppText variant="display" style={numberStyle}>
                    {targetPace}
                </AppText>
            </View>
            <AppText style={styles.unit}>breaths a minute</AppText>
            <Svg
                width="100%"
                height={waveHeight}
                viewBox={`0 0 ${WAVE_WIDTH} ${waveHeight}`}
            >
                <Defs>
                    <LinearGradient id={gradientId}>
                        {OPACITY_STOPS.map((stop) => (
                            <Stop key={stop.offset} stopColor={colors.accent} {...stop} />
                        ))}
                    </LinearGradient>
                </Defs>
                <Polyline
                    points={getWavePoints(settings, waveHeight)}
                    fill="none"
                    stroke={`url(#${gradientId})`}
                    strokeWidth={STROKE_WIDTH}
                    strokeLinejoin="round"
                />
            </Svg>
        </View>
    );
};

const styles = StyleSheet.create({
    chart: { alignItems: "center", width: "100%", maxWidth: sizes.panelWidth },
    paces: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
    number: { fontSize: 96, lineHeight: 108 },
    compactNumber: { fontSize: 64, lineHeight: 68 },
    unit: { marginBottom: spacing.lg }
});

export default PaceChart;
