import Sunset from "lucide-react-native/icons/sunset";
import { useState } from "react";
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
import { selectNow } from "@/state/reducers/clockReducer";
import {
    selectSleepSettings,
    sleepSettingsChanged
} from "@/state/reducers/sleepSettingsReducer";
import { selectSoundName } from "@/state/selectors/soundSelectors";
import { startSleepTimer } from "@/state/thunks/sleepTimerThunks";
import { PALETTES } from "@/theme/palettes";
import { getSunsetPalette } from "@/theme/sunset";

import DurationSlider from "./DurationSlider";
import TimerReadout from "./TimerReadout";
import { useSceneryLayout } from "./useSceneryLayout";

const SUNSET_START_PALETTE = getSunsetPalette(0);

const SleepTimerReady = () => {
    const dispatch = useDispatch();
    const sceneryLayout = useSceneryLayout();
    const now = useSelector(selectNow);
    const sleepSettings = useSelector(selectSleepSettings);
    const { timerDurationMin, timerSoundId, timerVolume, hasSunset } = sleepSettings;
    const soundName = useSelector((state) => selectSoundName(state, timerSoundId));
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const canStart = canStartTimer(sleepSettings);
    const palette = hasSunset ? SUNSET_START_PALETTE : PALETTES.night;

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

    const hero = (
        <>
            <TimerReadout
                minuteCount={timerDurationMin}
                unitText="minutes"
                endAt={getTimerFadeOut(timerDurationMin, now).endAt}
            />
            <DurationSlider
                durationMin={timerDurationMin}
                onChange={createSetter("timerDurationMin")}
            />
        </>
    );

    return (
        <Screen
            background={<SceneryBackground palette={palette} {...sceneryLayout} />}
            overlay={picker}
        >
            <ScreenHeader title="Sleep timer" />
            <HeroLayout hero={hero}>
                <Card>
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

export default SleepTimerReady;
