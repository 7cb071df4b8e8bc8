import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Button from "@/components/Button";
import Screen from "@/components/Screen";
import ScreenHeader from "@/components/ScreenHeader";
import { useKeepAwake } from "@/hooks/useKeepAwake";
import { useLayout } from "@/hooks/useLayout";
import { selectIsRingActive } from "@/state/selectors/ringSelectors";
import { sizes, spacing } from "@/theme/tokens";

import BreathingCircle from "./BreathingCircle";
import BreathingStats from "./BreathingStats";
import DarkScenery from "./DarkScenery";
import { useBreathStage } from "./useBreathStage";
import { useHapticCue } from "./useHapticCue";

const MAX_CIRCLE_SIZE = 560;

/** `exercise` is `{ settings, startedAt }`. */
const BreathingRunning = ({ exercise, onStop, onFinish }) => {
    const { width, height, isLandscape } = useLayout();
    const isRingActive = useSelector(selectIsRingActive);
    const stageName = useBreathStage(exercise);
    const label = stageName === "inhale" ? "Breathe in" : "Breathe out";
    const circleSize = Math.min(
        width * 0.9,
        height * (isLandscape ? 0.74 : 0.5),
        MAX_CIRCLE_SIZE
    );
    useKeepAwake(true);
    useHapticCue({ stageName, isEnabled: exercise.settings.hapticCue });

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(label);
    }, [label]);

    useEffect(() => {
        if (isRingActive) onStop();
        else if (stageName === "finished") onFinish();
    }, [isRingActive, onFinish, onStop, stageName]);

    return (
        <Screen background={<DarkScenery />}>
            <ScreenHeader title="Breathing" />
            <View style={[styles.layout, isLandscape && styles.landscapeLayout]}>
                <View style={styles.circleArea}>
                    <BreathingCircle
                        exercise={exercise}
                        label={label}
                        size={circleSize}
                    />
                </View>
                <View style={[styles.controls, isLandscape && styles.landscapeControls]}>
                    <BreathingStats exercise={exercise} />
                    <Button variant="secondary" label="Stop" onPress={onStop} />
                </View>
            </View>
        </Screen>
    );
};

const styles = StyleSheet.create({
    layout: { flex: 1, alignItems: "center", padding: spacing.screen, paddingTop: 0 },
    landscapeLayout: { flexDirection: "row" },
    circleArea: { flex: 1, alignItems: "center", justifyContent: "center" },
    controls: { width: "100%", maxWidth: sizes.panelWidth, gap: spacing.screen },
    landscapeControls: { alignSelf: "flex-end", width: "42%" }
});

export default BreathingRunning;
