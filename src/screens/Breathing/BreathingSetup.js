import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";

import Button from "@/components/Button";
import HeroLayout from "@/components/HeroLayout";
import SceneryBackground from "@/components/Scenery/SceneryBackground";
import Screen from "@/components/Screen";
import ScreenHeader from "@/components/ScreenHeader";
import { useLayout } from "@/hooks/useLayout";
import { breathingSettingsChanged } from "@/state/reducers/breathingSettingsReducer";
import { PALETTES } from "@/theme/palettes";
import { sizes, spacing } from "@/theme/tokens";

import BreathingSettingsCard from "./BreathingSettingsCard";
import PaceChart from "./PaceChart";
import PaceMeasurement from "./PaceMeasurement";

const BreathingSetup = ({ settings, onStart }) => {
    const dispatch = useDispatch();
    const { isLandscape } = useLayout();
    const [isMeasuring, setIsMeasuring] = useState(false);
    const changeSettings = (fields) => dispatch(breathingSettingsChanged(fields));

    const paceMeasurement = (
        <PaceMeasurement
            onSelect={(startPace) => changeSettings({ startPace })}
            onClose={() => setIsMeasuring(false)}
        />
    );
    // The card is taller than a short screen, so Start is never placed after it in the scroll view.
    const startButton = (
        <Button label="Start" onPress={onStart} style={styles.startButton} />
    );

    return (
        <Screen
            background={
                <SceneryBackground
                    palette={PALETTES.night}
                    horizon={isLandscape ? 0.7 : 0.39}
                />
            }
            overlay={isMeasuring && paceMeasurement}
        >
            <ScreenHeader title="Breathing" />
            <HeroLayout
                hero={
                    <>
                        <PaceChart settings={settings} />
                        {isLandscape && (
                            <View style={styles.landscapeAction}>{startButton}</View>
                        )}
                    </>
                }
            >
                <BreathingSettingsCard
                    settings={settings}
                    onChange={changeSettings}
                    onMeasure={() => setIsMeasuring(true)}
                />
            </HeroLayout>
            {!isLandscape && <View style={styles.footer}>{startButton}</View>}
        </Screen>
    );
};

const styles = StyleSheet.create({
    startButton: { width: "100%", maxWidth: sizes.panelWidth },
    landscapeAction: {
        alignSelf: "stretch",
        alignItems: "center",
        marginTop: spacing.xl
    },
    footer: { alignItems: "center", padding: spacing.screen, paddingTop: spacing.sm }
});

export default BreathingSetup;
