import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import AppText from "@/components/AppText";
import SceneryBackground from "@/components/Scenery/SceneryBackground";
import Touchable from "@/components/Touchable";
import { PRESET_MIXES, findPresetMix } from "@/domain/sleep/mix";
import { findBuiltinSound } from "@/domain/sounds/builtinSounds";
import { selectSleepSettings } from "@/state/reducers/sleepSettingsReducer";
import { playLayers } from "@/state/thunks/mixThunks";
import { applyAlpha } from "@/theme/colorMath";
import { PALETTES } from "@/theme/palettes";
import { colors, radii, spacing } from "@/theme/tokens";

const SCENERY_BY_PRESET_ID = {
    fallingAsleep: { palette: PALETTES.dusk },
    deepSleep: { palette: PALETTES.night, moon: { x: 0.8, y: 0.3 } },
    // Darker ridges keep the caption readable.
    earlyMorning: {
        palette: { ...PALETTES.morning, ridges: ["#3d4d6b", colors.background] }
    }
};
const SCRIM_COLORS = [0.8, 0.55, 0].map((alpha) => applyAlpha(colors.background, alpha));

const describeLayers = (layers) =>
    layers.map(({ soundId }) => findBuiltinSound(soundId).name).join(", ");

const PresetMixList = () => {
    const dispatch = useDispatch();
    const selectedId = useSelector(
        (state) => findPresetMix(selectSleepSettings(state).mixLayers)?.id
    );

    const renderCard = ({ id, name, layers }) => (
        <Touchable
            key={id}
            role="radio"
            aria-label={name}
            accessibilityHint={describeLayers(layers)}
            aria-checked={id === selectedId}
            onPress={() => dispatch(playLayers(layers))}
            style={styles.card}
        >
            <SceneryBackground
                horizon={0.5}
                sunX={0.8}
                sunDiameter={40}
                {...SCENERY_BY_PRESET_ID[id]}
            />
            <LinearGradient
                colors={SCRIM_COLORS}
                start={{ x: 0, y: 0.5 }}
                locations={[0, 0.45, 0.76]}
                end={{ x: 1, y: 0.5 }}
                style={StyleSheet.absoluteFill}
            />
            <View
                style={[
                    StyleSheet.absoluteFill,
                    styles.outline,
                    id === selectedId && styles.selectedOutline
                ]}
            />
            <AppText variant="title">{name}</AppText>
            <AppText variant="caption" style={styles.caption}>
                {describeLayers(layers)}
            </AppText>
        </Touchable>
    );

    return (
        <View role="radiogroup" aria-label="Ready mixes" style={styles.list}>
            {PRESET_MIXES.map(renderCard)}
        </View>
    );
};

const styles = StyleSheet.create({
    // Keeps large text on the scrim and off the sun.
    caption: { maxWidth: "75%" },
    list: { flexGrow: 1, gap: 10 },
    card: {
        flexGrow: 1,
        justifyContent: "flex-end",
        gap: 2,
        minHeight: 88,
        padding: spacing.lg,
        overflow: "hidden",
        borderRadius: radii.card,
        backgroundColor: colors.surface
    },
    outline: { borderWidth: 1, borderColor: colors.control, borderRadius: radii.card },
    selectedOutline: { borderWidth: 1.5, borderColor: colors.accent }
});

export default PresetMixList;
