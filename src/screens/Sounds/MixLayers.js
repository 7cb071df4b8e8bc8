import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import AppText from "@/components/AppText";
import IconButton from "@/components/IconButton";
import VolumeSlider from "@/components/VolumeSlider";
import { MAX_LAYER_COUNT, replaceLayer } from "@/domain/sleep/mix";
import { findBuiltinSound } from "@/domain/sounds/builtinSounds";
import { selectSleepSettings } from "@/state/reducers/sleepSettingsReducer";
import { changeMix, toggleMixSound } from "@/state/thunks/mixThunks";
import { colors, spacing } from "@/theme/tokens";

const MixLayers = () => {
    const dispatch = useDispatch();
    const { mixLayers } = useSelector(selectSleepSettings);

    const changeLayer = (layer) =>
        dispatch(changeMix({ mixLayers: replaceLayer(mixLayers, layer) }));

    const renderLayer = ({ soundId, volume }) => {
        const { name } = findBuiltinSound(soundId);

        return (
            <View key={soundId} style={styles.layer}>
                <AppText style={styles.name}>{name}</AppText>
                <View style={styles.layerControls}>
                    <VolumeSlider
                        label={`${name} volume`}
                        volume={volume}
                        onChange={(nextVolume) =>
                            changeLayer({ soundId, volume: nextVolume })
                        }
                    />
                    <IconButton
                        variant="plain"
                        label={`Remove ${name}`}
                        icon={X}
                        onPress={() => dispatch(toggleMixSound(soundId))}
                    />
                </View>
            </View>
        );
    };

    return (
        <View>
            <View style={styles.header}>
                <AppText role="heading" variant="button">
                    Your mix
                </AppText>
                <AppText variant="caption" color={colors.textSecondary}>
                    {mixLayers.length} of {MAX_LAYER_COUNT}
                </AppText>
            </View>
            {mixLayers.map(renderLayer)}
            {mixLayers.length === 0 && (
                <AppText variant="caption" color={colors.textSecondary}>
                    Tap a ready mix, or up to {MAX_LAYER_COUNT} sounds you like.
                </AppText>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    header: {
        flexDirection: "row",
        alignItems: "baseline",
        justifyContent: "space-between",
        marginBottom: spacing.xs
    },
    layer: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: spacing.sm
    },
    name: { minWidth: 100 },
    layerControls: {
        flexDirection: "row",
        flexGrow: 1,
        flexBasis: 140,
        marginRight: -spacing.md
    }
});

export default MixLayers;
