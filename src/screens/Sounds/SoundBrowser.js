import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import ChipGroup from "@/components/ChipGroup";
import ScrollContent from "@/components/ScrollContent";
import SoundTileGrid from "@/components/SoundTileGrid";
import { findPresetMix } from "@/domain/sleep/mix";
import { BUILTIN_SOUNDS, SOUND_CATEGORIES } from "@/domain/sounds/builtinSounds";
import { selectSleepSettings } from "@/state/reducers/sleepSettingsReducer";
import { toggleMixSound } from "@/state/thunks/mixThunks";
import { spacing } from "@/theme/tokens";

import PresetMixList from "./PresetMixList";

const PRESETS_TAB = "presets";
const TABS = [{ value: PRESETS_TAB, label: "Mixes" }, ...SOUND_CATEGORIES];

const getSleepSounds = (category) =>
    BUILTIN_SOUNDS.filter(
        (sound) => sound.category === category && sound.purposes.includes("sleep")
    );

/** The tabs of ready mixes and single sounds. `children` scroll below the open tab. */
const SoundBrowser = ({ children }) => {
    const dispatch = useDispatch();
    const { mixLayers } = useSelector(selectSleepSettings);
    const hasCustomMix = mixLayers.length > 0 && !findPresetMix(mixLayers);
    const [tab, setTab] = useState(hasCustomMix ? "nature" : PRESETS_TAB);

    return (
        <>
            <View style={styles.tabs}>
                <ChipGroup
                    isScrollable
                    label="Category"
                    options={TABS}
                    selectedValue={tab}
                    onSelect={setTab}
                />
            </View>
            <ScrollContent key={tab} style={styles.content}>
                {tab === PRESETS_TAB ? (
                    <PresetMixList />
                ) : (
                    <SoundTileGrid
                        role="checkbox"
                        sounds={getSleepSounds(tab)}
                        selectedIds={mixLayers.map(({ soundId }) => soundId)}
                        onPress={(soundId) => dispatch(toggleMixSound(soundId))}
                    />
                )}
                {children}
            </ScrollContent>
        </>
    );
};

const styles = StyleSheet.create({
    tabs: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
    content: { paddingBottom: 0 }
});

export default SoundBrowser;
