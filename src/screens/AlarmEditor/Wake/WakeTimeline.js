import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "@/components/AppText";
import { getSunriseLeadMin, getVolumeLimit, hasSound } from "@/domain/alarm";
import { selectTimeFormat } from "@/state/reducers/settingsReducer";
import { getSunrisePalette } from "@/theme/sunrise";
import { colors, spacing } from "@/theme/tokens";
import { formatTimeOfDay } from "@/utils/format";

import VolumeBars from "./VolumeBars";

const GRADIENT_COLORS = [0, 0.25, 0.5, 0.75, 1].map(
    (progress) => getSunrisePalette(progress).sky[1]
);

/** Shows when light and sound begin, on an axis that ends at the alarm time. */
const WakeTimeline = ({ alarm }) => {
    const timeFormat = useSelector(selectTimeFormat);
    const lightLeadMin = getSunriseLeadMin(alarm);
    const soundLeadMin = hasSound(alarm) ? alarm.rampMin : 0;
    const axisMin = Math.max(lightLeadMin, soundLeadMin, 1);
    const formatStart = (leadMin) =>
        formatTimeOfDay(alarm.timeMinutes - leadMin, timeFormat);
    const signals = [
        lightLeadMin > 0 && { name: "Light", leadMin: lightLeadMin },
        hasSound(alarm) && { name: "Sound", leadMin: soundLeadMin }
    ]
        .filter(Boolean)
        .sort((first, second) => second.leadMin - first.leadMin);

    return (
        <View accessible style={styles.timeline}>
            <View style={styles.track}>
                <LinearGradient
                    colors={GRADIENT_COLORS}
                    start={{ x: 0, y: 0 }}
                    end={{ x: 1, y: 0 }}
                    style={{ width: `${(100 * lightLeadMin) / axisMin}%` }}
                />
            </View>
            {hasSound(alarm) && (
                <VolumeBars
                    rampFraction={soundLeadMin / axisMin}
                    volume={getVolumeLimit(alarm)}
                />
            )}
            <View style={styles.labels}>
                {signals.map(({ name, leadMin }) => (
                    <AppText
                        key={name}
                        variant="caption"
                        color={colors.textSecondary}
                        style={styles.signal}
                    >
                        {formatStart(leadMin)} {name}
                    </AppText>
                ))}
                <AppText variant="caption" color={colors.accent}>
                    {formatStart(0)}
                </AppText>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    timeline: { gap: spacing.sm, paddingTop: spacing.lg, paddingBottom: spacing.md },
    track: {
        flexDirection: "row",
        justifyContent: "flex-end",
        height: 34,
        borderRadius: 10,
        overflow: "hidden",
        backgroundColor: colors.background
    },
    labels: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "flex-end",
        columnGap: spacing.sm
    },
    signal: { flexGrow: 1 }
});

export default WakeTimeline;
