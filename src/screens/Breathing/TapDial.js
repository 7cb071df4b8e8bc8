import Pointer from "lucide-react-native/icons/pointer";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/AppText";
import Icon from "@/components/Icon";
import ProgressRing from "@/components/ProgressRing";
import Touchable from "@/components/Touchable";
import { MEASUREMENT_TAP_COUNT } from "@/domain/paceMeasurement";
import { useLayout } from "@/hooks/useLayout";
import { colors, radii, spacing } from "@/theme/tokens";
import { formatCount } from "@/utils/format";

const MAX_SIZE = 400;

/** A button until the last tap. It then shows `measuredPace`, which is undefined if implausible. */
const TapDial = ({ tapCount, measuredPace, onTap }) => {
    const { width, height, isLandscape, isCompact } = useLayout();
    const size = Math.round(
        Math.min(width * 0.72, height * (isLandscape ? 0.66 : 0.4), MAX_SIZE)
    );
    const remainingTapCount = MEASUREMENT_TAP_COUNT - tapCount;
    const dialStyle = [styles.dial, !isCompact && styles.lowered];

    if (remainingTapCount === 0) {
        return (
            <View accessible style={dialStyle}>
                <ProgressRing progress={1} size={size}>
                    <AppText variant="display" style={{ fontSize: size * 0.38 }}>
                        {measuredPace ?? "?"}
                    </AppText>
                    <AppText maxFontSizeMultiplier={1.2}>breaths a minute</AppText>
                </ProgressRing>
            </View>
        );
    }
    return (
        <Touchable onPress={onTap} style={dialStyle}>
            <ProgressRing progress={tapCount / MEASUREMENT_TAP_COUNT} size={size}>
                <Icon glyph={Pointer} size={44} color={colors.accent} />
                <AppText variant="title" maxFontSizeMultiplier={1.1} style={styles.label}>
                    Tap as you inhale
                </AppText>
                <AppText color={colors.textSecondary} maxFontSizeMultiplier={1.2}>
                    {formatCount(remainingTapCount, "breath")} to go
                </AppText>
            </ProgressRing>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    dial: { borderRadius: radii.round, backgroundColor: colors.glass },
    lowered: { marginTop: spacing.xl * 2 },
    label: { marginTop: spacing.md, marginBottom: spacing.xs }
});

export default TapDial;
