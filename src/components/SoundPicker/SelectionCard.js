import { LinearGradient } from "expo-linear-gradient";
import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { SOUND_MISSING } from "@/domain/errors";
import {
    selectIsSoundMissing,
    selectSound,
    selectSoundName
} from "@/state/selectors/soundSelectors";
import { colors, radii, sizes, spacing } from "@/theme/tokens";

import AppText from "../AppText";
import Icon from "../Icon";
import IconButton from "../IconButton";
import { getSoundIcon } from "../soundIcons";
import PreviewStatus from "./PreviewStatus";
import { USER_SOUND_KINDS } from "./userSoundKinds";

const MISSING_PREVIEW = { status: "failed", errorCode: SOUND_MISSING };

/** The selected sound, whichever tab is open, with the control of its `preview`. */
const SelectionCard = ({ soundId, preview }) => {
    const sound = useSelector((state) => selectSound(state, soundId));
    const name = useSelector((state) => selectSoundName(state, soundId));
    const isMissing = useSelector((state) => selectIsSoundMissing(state, soundId));
    const { icon, color } = USER_SOUND_KINDS[sound?.kind] ?? {
        icon: getSoundIcon(soundId),
        color: sound?.color ?? colors.track
    };

    return (
        <View testID="selected-sound" style={styles.card}>
            <LinearGradient
                colors={[color, colors.surface]}
                end={{ x: 0.9, y: 1.4 }}
                style={styles.artwork}
            >
                <Icon glyph={icon} size={26} />
            </LinearGradient>
            <View style={styles.texts}>
                <AppText variant="button" numberOfLines={1}>
                    {name}
                </AppText>
                <PreviewStatus
                    preview={isMissing ? MISSING_PREVIEW : preview}
                    idleText="Selected"
                />
            </View>
            {sound && !isMissing && (
                <IconButton
                    isFilled
                    label={preview.isRunning ? "Stop preview" : "Play preview"}
                    icon={preview.isRunning ? Square : Play}
                    onPress={() =>
                        preview.isRunning
                            ? preview.stopPreview()
                            : preview.startPreview(sound)
                    }
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    card: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        padding: spacing.md,
        borderWidth: 1,
        borderColor: colors.track,
        borderRadius: radii.card,
        backgroundColor: colors.surface
    },
    artwork: {
        alignItems: "center",
        justifyContent: "center",
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        borderRadius: radii.field
    },
    texts: { flex: 1, gap: 2 }
});

export default SelectionCard;
