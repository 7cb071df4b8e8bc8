import { useState } from "react";

import AppText from "@/components/AppText";
import Button from "@/components/Button";
import HeroLayout from "@/components/HeroLayout";
import OverlayScreen from "@/components/OverlayScreen";
import SceneryBackground from "@/components/Scenery/SceneryBackground";
import { MEASUREMENT_TAP_COUNT, measurePace } from "@/domain/paceMeasurement";
import { useServices } from "@/hooks/useServices";
import { PALETTES } from "@/theme/palettes";

import TapDial from "./TapDial";

const INSTRUCTION =
    "Breathe as you usually do, and tap the circle as each breath begins.";

const describeResult = (result) => {
    if (!result) return "That didn’t look like breathing. Tap just once for each breath.";
    if (result.measuredPace === result.startPace)
        return "The light will begin at this pace and slow down from there.";
    return `The nearest pace the light can begin at is ${result.startPace}.`;
};

const PaceMeasurement = ({ onSelect, onClose }) => {
    const { clock, vibration } = useServices();
    const [tapInstants, setTapInstants] = useState([]);
    const isComplete = tapInstants.length === MEASUREMENT_TAP_COUNT;
    const result = isComplete ? measurePace(tapInstants) : null;

    const recordTap = () => {
        vibration.playTap();
        setTapInstants([...tapInstants, clock.getNow()]);
    };

    const acceptResult = () => {
        onSelect(result.startPace);
        onClose();
    };

    return (
        <OverlayScreen
            title="Measure my pace"
            background={<SceneryBackground palette={PALETTES.night} horizon={0.62} />}
            onClose={onClose}
        >
            <HeroLayout
                hero={
                    <TapDial
                        tapCount={tapInstants.length}
                        measuredPace={result?.measuredPace}
                        onTap={recordTap}
                    />
                }
            >
                <AppText aria-live="polite" align="center">
                    {isComplete ? describeResult(result) : INSTRUCTION}
                </AppText>
                {result && (
                    <Button
                        label={`Use ${result.startPace} as start pace`}
                        onPress={acceptResult}
                    />
                )}
                <Button
                    variant={isComplete && !result ? "primary" : "secondary"}
                    label="Start over"
                    disabled={tapInstants.length === 0}
                    onPress={() => setTapInstants([])}
                />
            </HeroLayout>
        </OverlayScreen>
    );
};

export default PaceMeasurement;
