import { StyleSheet, View } from "react-native";

import AppText from "@/components/AppText";
import Card from "@/components/Card";
import LinkRow from "@/components/LinkRow";
import RangeSlider from "@/components/RangeSlider";
import StepperRow from "@/components/StepperRow";
import SwitchRow from "@/components/SwitchRow";
import {
    BREATHING_DURATION_RANGE,
    START_PACE_RANGE,
    getTargetPaceRange
} from "@/domain/breathing";
import { colors, sizes, spacing } from "@/theme/tokens";
import { formatDuration } from "@/utils/format";

const BreathingSettingsCard = ({ settings, onChange, onMeasure }) => (
    <Card>
        <LinkRow label="Measure my pace" onPress={onMeasure} />
        <StepperRow
            label="Start pace"
            range={START_PACE_RANGE}
            value={settings.startPace}
            onChange={(startPace) => onChange({ startPace })}
        />
        <StepperRow
            label="Target pace"
            range={getTargetPaceRange(settings.startPace)}
            value={settings.targetPace}
            onChange={(targetPace) => onChange({ targetPace })}
        />
        <View style={styles.durationRow}>
            <AppText aria-hidden>Duration</AppText>
            <View style={styles.slider}>
                <RangeSlider
                    label="Duration in minutes"
                    range={BREATHING_DURATION_RANGE}
                    value={settings.durationMin}
                    onChange={(durationMin) => onChange({ durationMin })}
                />
            </View>
            <AppText align="right" color={colors.textSecondary} style={styles.duration}>
                {formatDuration(settings.durationMin)}
            </AppText>
        </View>
        <SwitchRow
            label="Guide by vibration"
            description="One pulse in, two pulses out"
            isOn={settings.hapticCue}
            onChange={(hapticCue) => onChange({ hapticCue })}
        />
    </Card>
);

const styles = StyleSheet.create({
    durationRow: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignContent: "center",
        alignItems: "center",
        columnGap: spacing.md,
        minHeight: sizes.row
    },
    slider: { flexDirection: "row", flexGrow: 1, flexBasis: 100 },
    duration: { minWidth: 52 }
});

export default BreathingSettingsCard;
