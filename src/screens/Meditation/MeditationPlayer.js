import { useIsFocused } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import AppText from "@/components/AppText";
import Banner from "@/components/Banner";
import HeroLayout from "@/components/HeroLayout";
import Screen from "@/components/Screen";
import ScreenHeader from "@/components/ScreenHeader";
import { createMeditationTrack } from "@/domain/meditations";
import { useKeepAwake } from "@/hooks/useKeepAwake";
import { useLayout } from "@/hooks/useLayout";
import { selectMeditationSettings } from "@/state/reducers/meditationSettingsReducer";
import { selectTrackPlayback, trackSeeked } from "@/state/reducers/playbackReducer";
import { playMeditation } from "@/state/thunks/playMeditation";
import { colors, radii, spacing } from "@/theme/tokens";

import PlayerCaption from "./PlayerCaption";
import PlayerScenery from "./PlayerScenery";
import SeekBar from "./SeekBar";
import TransportControls from "./TransportControls";

const MeditationPlayer = ({ meditation }) => {
    const dispatch = useDispatch();
    const isFocused = useIsFocused();
    const { isLandscape } = useLayout();
    const { showCaptions } = useSelector(selectMeditationSettings);
    const playback = useSelector((state) => selectTrackPlayback(state, meditation.id));
    const { status, positionSeconds } = playback;
    const { durationSeconds } = createMeditationTrack(meditation);
    const isPlaying = status === "playing";
    const isActive = isPlaying || status === "paused";
    const startPlayback = () => dispatch(playMeditation(meditation));
    useKeepAwake(isFocused && isPlaying && showCaptions);

    return (
        <Screen background={<PlayerScenery meditationId={meditation.id} />}>
            <ScreenHeader title={meditation.title} />
            <HeroLayout
                hero={
                    <PlayerCaption
                        meditation={meditation}
                        playback={playback}
                        showCaptions={showCaptions}
                    />
                }
            >
                {status === "failed" && (
                    <Banner
                        title="Couldn’t play"
                        message="Close other audio apps and try again."
                        action={{ label: "Retry", onPress: startPlayback }}
                    />
                )}
                <View style={[styles.controls, isLandscape && styles.panel]}>
                    <SeekBar
                        // A slider that is disabled during a drag may report no release.
                        key={isActive}
                        positionSeconds={
                            status === "finished" ? durationSeconds : positionSeconds
                        }
                        durationSeconds={durationSeconds}
                        isEnabled={isActive}
                        onSeek={(seconds) => dispatch(trackSeeked(seconds))}
                    />
                    <TransportControls
                        isPlaying={isPlaying}
                        isActive={isActive}
                        onPlay={startPlayback}
                        onSkip={(offsetSeconds) =>
                            dispatch(trackSeeked(positionSeconds + offsetSeconds))
                        }
                    />
                    <AppText
                        variant="caption"
                        align="center"
                        color={colors.textSecondary}
                    >
                        Read by a synthetic voice
                    </AppText>
                </View>
            </HeroLayout>
        </Screen>
    );
};

const styles = StyleSheet.create({
    controls: { gap: spacing.lg },
    panel: {
        padding: spacing.lg,
        paddingTop: spacing.sm,
        borderRadius: radii.card,
        backgroundColor: colors.surface
    }
});

export default MeditationPlayer;
