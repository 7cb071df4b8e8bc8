import Captions from "lucide-react-native/icons/captions";
import CaptionsOff from "lucide-react-native/icons/captions-off";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import IconButton from "@/components/IconButton";
import {
    meditationSettingsChanged,
    selectMeditationSettings
} from "@/state/reducers/meditationSettingsReducer";
import { playbackPaused, playbackStopped } from "@/state/reducers/playbackReducer";

import SkipButton from "./SkipButton";

const SKIP_SECONDS = 15;
const PLAY_BUTTON_SIZE = 72;

/** `isActive` is true while the track is playing or paused. */
const TransportControls = ({ isPlaying, isActive, onPlay, onSkip }) => {
    const dispatch = useDispatch();
    const { showCaptions } = useSelector(selectMeditationSettings);

    return (
        <View style={styles.row}>
            <IconButton
                role="switch"
                aria-checked={showCaptions}
                label="Captions"
                icon={showCaptions ? Captions : CaptionsOff}
                variant={showCaptions ? "secondary" : "plain"}
                onPress={() =>
                    dispatch(meditationSettingsChanged({ showCaptions: !showCaptions }))
                }
            />
            <SkipButton
                offsetSeconds={-SKIP_SECONDS}
                disabled={!isActive}
                onSkip={onSkip}
            />
            <IconButton
                isFilled
                label={isPlaying ? "Pause" : "Play"}
                icon={isPlaying ? Pause : Play}
                variant="primary"
                size={PLAY_BUTTON_SIZE}
                onPress={isPlaying ? () => dispatch(playbackPaused()) : onPlay}
            />
            <SkipButton
                offsetSeconds={SKIP_SECONDS}
                disabled={!isActive}
                onSkip={onSkip}
            />
            <IconButton
                isFilled
                label="Stop"
                icon={Square}
                disabled={!isActive}
                onPress={() => dispatch(playbackStopped())}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" }
});

export default TransportControls;
