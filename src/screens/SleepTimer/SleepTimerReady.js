import Sunset from "lucide-react-native/icons/sunset";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Button from "@/components/Button";
import Card from "@/components/Card";
import FieldError from "@/components/FieldError";
import HeroLayout from "@/components/HeroLayout";
import LinkRow from "@/components/LinkRow";
import SceneryBackground from "@/components/Scenery/SceneryBackground";
import Screen from "@/components/Screen";
import ScreenHeader from "@/components/ScreenHeader";
import SoundPicker from "@/components/SoundPicker/SoundPicker";
import SwitchRow from "@/components/SwitchRow";
import VolumeRow from "@/components/VolumeRow";
import { getSoundIcon } from "@/components/soundIcons";
import { canStartTimer, getTimerFadeOut } from "@/domain/sleep/sleepTimer";
import { useLayout } from "@/hooks/useLayout";
import { selectNow } from "@/state/reducers/clockReducer";
import {
    selectSleepSettings,
    sleepSettingsChanged
} from "@/state/reducers/sleepSettingsReducer";
import { selectSoundName } from "@/state/selectors/soundSelectors";
import { startSleepTimer } from "@/state/thunks/sleepTimerThunks";
import { getSunsetPalette } from "@/theme/sunset";
import { sizes } from "@/theme/tokens";

import DurationSlider from "./DurationSlider";
import NightScenery from "./NightScenery";
import TimerReadout from "./TimerReadout";
import { useSunsetLayout } from "./useSunsetLayout";

const SUNSET_START_PALETTE = getSunsetPalette(0);

const SleepTimerReady = () => {
    const dispatch = useDispatch();
    const { isLandscape } = useLayout();
    const sunsetLayout = useSunsetLayout();
    const now = useSelector(selectNow);
    const sleepSettings = useSelector(selectSleepSettings);
    const { timerDurationMin, timerSoundId, timerVolume, hasSunset } = sleepSettings;
    const soundName = useSelector((state) => selectSoundName(state, timerSoundId));
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const canStart = canStartTimer(sleepSettings);

    const createSetter = (fieldName) => (value) =>
        dispatch(sleepSettingsChanged({ [fieldName]: value }));

    const picker = isPickerOpen && (
        <SoundPicker
            purpose="sleep"
            previewVolume={timerVolume}
            selectedSoundId={timerSoundId}
            onSelect={createSetter("timerSoundId")}
            onClose={() => setIsPickerOpen(false)}
        />
    );

    const background = hasSunset ? (
        <SceneryBackground palette={SUNSET_START_PALETTE} {...sunsetLayout} />
    ) : (
        <NightScenery />
    );

    const durationSlider = (
        <DurationSlider
            durationMin={timerDurationMin}
            onChange={createSetter("timerDurationMin")}
        />
    );

    const hero = (
        <>
            <TimerReadout
                minuteCount={timerDurationMin}
                unitText="minutes"
                endAt={getTimerFadeOut(timerDurationMin, now).endAt}
            />
            {isLandscape && <Card style={styles.sliderCard}>{durationSlider}</Card>}
        </>
    );

    return (
        <Screen background={background} overlay={picker}>
            <ScreenHeader title="Sleep timer" />
            <HeroLayout hero={hero}>
                <Card>
                    {!isLandscape && durationSlider}
                    <LinkRow
                        icon={getSoundIcon(timerSoundId)}
                        label="Sound"
                        value={soundName}
                        onPress={() => setIsPickerOpen(true)}
                    />
                    <VolumeRow
                        volume={timerVolume}
                        onChange={createSetter("timerVolume")}
                    />
                    <SwitchRow
                        icon={Sunset}
                        label="Sunset light"
                        isOn={hasSunset}
                        onChange={createSetter("hasSunset")}
                    />
                </Card>
                <FieldError
                    message={!canStart && "Choose a sound or turn on the sunset light."}
                />
                <Button
                    label="Start"
                    disabled={!canStart}
                    onPress={() => dispatch(startSleepTimer())}
                />
            </HeroLayout>
        </Screen>
    );
};

const styles = StyleSheet.create({
    sliderCard: { width: "100%", maxWidth: sizes.panelWidth, marginTop: "auto" }
});

export default SleepTimerReady;
