import { useRouter } from "expo-router";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import Moon from "lucide-react-native/icons/moon";
import Sunrise from "lucide-react-native/icons/sunrise";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Card from "@/components/Card";
import LinkRow from "@/components/LinkRow";
import OptionSheet from "@/components/OptionSheet";
import PermissionBanner from "@/components/PermissionBanner";
import Screen from "@/components/Screen";
import ScreenHeader from "@/components/ScreenHeader";
import ScrollContent from "@/components/ScrollContent";
import SectionTitle from "@/components/SectionTitle";
import SoundPicker from "@/components/SoundPicker/SoundPicker";
import SwitchRow from "@/components/SwitchRow";
import TestAlarmButton from "@/components/TestAlarmButton";
import { usePermissionPrimer } from "@/hooks/usePermissionPrimer";
import { useServices } from "@/hooks/useServices";
import {
    selectSettings,
    selectUnits,
    settingsChanged
} from "@/state/reducers/settingsReducer";
import { selectSleepSettings } from "@/state/reducers/sleepSettingsReducer";
import { spacing } from "@/theme/tokens";

import NightClockSettings from "./NightClockSettings";
import ReadinessSummary from "./ReadinessSummary";

const UNIT_OPTIONS = {
    metric: { label: "°C, km/h", description: "Rain in millimetres" },
    imperial: { label: "°F, mph", description: "Rain in inches" }
};

const SettingsScreen = () => {
    const dispatch = useDispatch();
    const router = useRouter();
    const { platform } = useServices();
    const { autostart, sleepMusicId } = useSelector(selectSettings);
    const { timerVolume } = useSelector(selectSleepSettings);
    const units = useSelector(selectUnits);
    const { runAfterPrimer, primerSheet } = usePermissionPrimer();
    const [openSheetName, setOpenSheetName] = useState(null);
    const closeSheet = () => setOpenSheetName(null);
    const changeSettings = (fields) => dispatch(settingsChanged(fields));

    const sheets = {
        sleepMusic: (
            <SoundPicker
                purpose="sleep"
                previewVolume={timerVolume}
                selectedSoundId={sleepMusicId}
                onSelect={(soundId) => changeSettings({ sleepMusicId: soundId })}
                onClose={closeSheet}
            />
        ),
        units: (
            <OptionSheet
                title="Units"
                options={UNIT_OPTIONS}
                selectedValue={units}
                onSelect={(nextUnits) => changeSettings({ units: nextUnits })}
                onClose={closeSheet}
            />
        )
    };

    return (
        <Screen overlay={primerSheet ?? sheets[openSheetName]}>
            <ScreenHeader title="Settings" />
            <ScrollContent>
                <PermissionBanner />
                <Card>
                    <View style={styles.readiness}>
                        <ReadinessSummary
                            onPress={() => router.navigate("/settings/readiness")}
                        />
                        <TestAlarmButton runAfterPrimer={runAfterPrimer} />
                    </View>
                </Card>

                <SectionTitle>Night clock</SectionTitle>
                <NightClockSettings
                    onSleepMusicPress={() => setOpenSheetName("sleepMusic")}
                />

                <SectionTitle>General</SectionTitle>
                <Card>
                    {platform === "android" && (
                        <SwitchRow
                            icon={Sunrise}
                            label="Start automatically"
                            description="Opens for the sunrise after you close the app or restart your phone. Alarms ring either way."
                            isOn={autostart}
                            onChange={(isOn) => changeSettings({ autostart: isOn })}
                        />
                    )}
                    <LinkRow
                        icon={CloudSun}
                        label="Units"
                        value={UNIT_OPTIONS[units].label}
                        onPress={() => setOpenSheetName("units")}
                    />
                    <LinkRow
                        icon={Moon}
                        label="About Slowdawn"
                        onPress={() => router.navigate("/settings/about")}
                    />
                </Card>
            </ScrollContent>
        </Screen>
    );
};

const styles = StyleSheet.create({ readiness: { paddingBottom: spacing.lg } });

export default SettingsScreen;
