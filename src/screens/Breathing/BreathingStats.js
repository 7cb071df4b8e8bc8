import { StyleSheet, View } from "react-native";

import AppText from "@/components/AppText";
import { getExerciseDurationMs, getPace } from "@/domain/breathing";
import { useSecondClock } from "@/hooks/useSecondClock";
import { colors, spacing } from "@/theme/tokens";
import { formatMinutesAndSeconds } from "@/utils/formatMinutesAndSeconds";
import { SECOND_MS } from "@/utils/time";

const Statistic = ({ value, unit }) => (
    <View
        accessible
        role="timer"
        aria-label={`${value} ${unit}`}
        style={styles.statistic}
    >
        <AppText variant="headline" style={styles.value}>
            {value}
        </AppText>
        <AppText variant="caption" align="center" color={colors.textSecondary}>
            {unit}
        </AppText>
    </View>
);

const BreathingStats = ({ exercise: { settings, startedAt } }) => {
    const elapsedMs = useSecondClock() - startedAt;
    const remainingMs = Math.max(getExerciseDurationMs(settings) - elapsedMs, 0);

    return (
        <View style={styles.row}>
            <Statistic
                value={getPace(settings, elapsedMs).toFixed(1)}
                unit="breaths a minute"
            />
            <Statistic
                value={formatMinutesAndSeconds(Math.ceil(remainingMs / SECOND_MS))}
                unit="left"
            />
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", paddingHorizontal: spacing.screen },
    statistic: { flex: 1, alignItems: "center" },
    value: { fontVariant: ["tabular-nums"] }
});

export default BreathingStats;
