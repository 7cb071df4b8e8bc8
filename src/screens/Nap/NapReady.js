import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import AppText from "@/components/AppText";
import Button from "@/components/Button";
import Card from "@/components/Card";
import HeroLayout from "@/components/HeroLayout";
import LinkRow from "@/components/LinkRow";
import OptionSheet from "@/components/OptionSheet";
import PermissionBanner, {
    selectHasPermissionBanner
} from "@/components/PermissionBanner";
import SceneryBackground from "@/components/Scenery/SceneryBackground";
import Screen from "@/components/Screen";
import ScreenHeader from "@/components/ScreenHeader";
import SoundPicker from "@/components/SoundPicker/SoundPicker";
import { getSoundIcon } from "@/components/soundIcons";
import { DEFAULT_ALARM, getVolumeLimit } from "@/domain/alarm";
import {
    NAP_DURATION_MIN,
    NAP_DURATION_MS,
    getNapSoundField,
    getNapWakeFields
} from "@/domain/nap";
import { useLayout } from "@/hooks/useLayout";
import { usePermissionPrimer } from "@/hooks/usePermissionPrimer";
import { selectNow } from "@/state/reducers/clockReducer";
import {
    napSettingsChanged,
    selectNapSettings
} from "@/state/reducers/napSettingsReducer";
import { selectTimeFormat } from "@/state/reducers/settingsReducer";
import { selectSoundName } from "@/state/selectors/soundSelectors";
import { startNap } from "@/state/thunks/fixedAlarmThunks";
import { PALETTES } from "@/theme/palettes";
import { formatTime } from "@/utils/format";

import NapDial from "./NapDial";
import { WAKE_MODES } from "./wakeModes";

const NapReady = () => {
    const dispatch = useDispatch();
    const { isLandscape } = useLayout();
    const now = useSelector(selectNow);
    const timeFormat = useSelector(selectTimeFormat);
    const napSettings = useSelector(selectNapSettings);
    const hasPermissionBanner = useSelector(selectHasPermissionBanner);
    const wakeFields = getNapWakeFields(napSettings);
    const wakeMode = WAKE_MODES[napSettings.wakeMode];
    const soundName = useSelector((state) => selectSoundName(state, wakeFields.soundId));
    const { runAfterPrimer, primerSheet } = usePermissionPrimer();
    const [openSheetName, setOpenSheetName] = useState(null);
    const closeSheet = () => setOpenSheetName(null);

    const sheets = {
        sound: (
            <SoundPicker
                purpose="wake"
                previewVolume={getVolumeLimit({ ...DEFAULT_ALARM, ...wakeFields })}
                selectedSoundId={wakeFields.soundId}
                onSelect={(soundId) =>
                    dispatch(
                        napSettingsChanged({ [getNapSoundField(napSettings)]: soundId })
                    )
                }
                onClose={closeSheet}
            />
        ),
        wakeMode: (
            <OptionSheet
                title="Wake me with"
                options={WAKE_MODES}
                selectedValue={napSettings.wakeMode}
                onSelect={(mode) => dispatch(napSettingsChanged({ wakeMode: mode }))}
                onClose={closeSheet}
            />
        )
    };

    return (
        <Screen
            background={
                <SceneryBackground
                    palette={PALETTES.day}
                    horizon={isLandscape ? 0.76 : 0.57}
                />
            }
            overlay={primerSheet ?? sheets[openSheetName]}
        >
            <ScreenHeader title="Power nap" />
            <HeroLayout
                hero={
                    <NapDial
                        minuteCount={NAP_DURATION_MIN}
                        caption="minutes"
                        progress={1}
                    />
                }
            >
                <PermissionBanner />
                <Card>
                    <LinkRow
                        icon={getSoundIcon(wakeFields.soundId)}
                        label="Sound"
                        value={soundName}
                        onPress={() => setOpenSheetName("sound")}
                    />
                    <LinkRow
                        icon={wakeMode.icon}
                        label="Wake me with"
                        value={wakeMode.label}
                        onPress={() => setOpenSheetName("wakeMode")}
                    />
                </Card>
                <Button
                    label="Start"
                    onPress={() => runAfterPrimer(() => dispatch(startNap()))}
                />
                {!hasPermissionBanner && (
                    <AppText variant="caption" align="center">
                        Wakes you at {formatTime(now + NAP_DURATION_MS, timeFormat)}
                    </AppText>
                )}
            </HeroLayout>
        </Screen>
    );
};

export default NapReady;
