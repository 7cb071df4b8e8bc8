import { useRouter } from "expo-router";
import AudioLines from "lucide-react-native/icons/audio-lines";
import Play from "lucide-react-native/icons/play";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import AppText from "@/components/AppText";
import Icon from "@/components/Icon";
import Touchable from "@/components/Touchable";
import { BUTTON_VARIANTS } from "@/components/buttonVariants";
import { createMeditationTrack } from "@/domain/meditations";
import { selectTrackPlayback } from "@/state/reducers/playbackReducer";
import { playMeditation } from "@/state/thunks/playMeditation";
import { colors, radii, sizes, spacing } from "@/theme/tokens";
import { formatDuration } from "@/utils/format";

import MeditationArtwork from "./MeditationArtwork";

const STATUS_LABELS = { playing: "Playing", paused: "Paused" };

const MeditationRow = ({ meditation, showDescription }) => {
    const dispatch = useDispatch();
    const router = useRouter();
    const status = useSelector(
        (state) => selectTrackPlayback(state, meditation.id).status
    );
    const statusLabel = STATUS_LABELS[status];
    const details = [formatDuration(meditation.durationMin), statusLabel].filter(Boolean);
    const { backgroundColor, color } =
        BUTTON_VARIANTS[statusLabel ? "primary" : "secondary"];

    const openPlayer = () => {
        dispatch(playMeditation(meditation));
        router.navigate(createMeditationTrack(meditation).route);
    };

    return (
        <Touchable
            aria-label={[meditation.title, ...details].join(", ")}
            accessibilityHint={meditation.description}
            onPress={openPlayer}
            style={styles.row}
        >
            <MeditationArtwork meditationId={meditation.id} />
            <View style={styles.texts}>
                <AppText>{meditation.title}</AppText>
                {showDescription && (
                    <AppText variant="caption" color={colors.textSecondary}>
                        {meditation.description}
                    </AppText>
                )}
                <AppText
                    variant="caption"
                    color={statusLabel ? colors.accent : colors.textSecondary}
                >
                    {details.join(" · ")}
                </AppText>
            </View>
            <View style={[styles.badge, { backgroundColor }]}>
                <Icon
                    isFilled
                    glyph={status === "playing" ? AudioLines : Play}
                    size={18}
                    color={color}
                />
            </View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    row: {
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: 300,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        padding: spacing.sm,
        paddingRight: spacing.md,
        borderRadius: radii.card,
        backgroundColor: colors.surface
    },
    texts: { flex: 1 },
    badge: {
        alignItems: "center",
        justifyContent: "center",
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        borderRadius: radii.round
    }
});

export default MeditationRow;
