import { StyleSheet, View } from "react-native";

import AppText from "@/components/AppText";
import RangeSlider from "@/components/RangeSlider";
import { TIMER_DURATION_RANGE } from "@/domain/sleep/sleepTimer";
import { colors, spacing } from "@/theme/tokens";

const STEP_MIN = 5;

const DurationSlider = ({ durationMin, onChange }) => (
    <View style={styles.row}>
        <AppText aria-hidden variant="caption" color={colors.textSecondary}>
            {TIMER_DURATION_RANGE.minimum}
        </AppText>
        <RangeSlider
            label="Minutes"
            range={TIMER_DURATION_RANGE}
            step={STEP_MIN}
            value={durationMin}
            onChange={onChange}
        />
        <AppText aria-hidden variant="caption" color={colors.textSecondary}>
            {TIMER_DURATION_RANGE.maximum} min
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.md }
});

export default DurationSlider;
