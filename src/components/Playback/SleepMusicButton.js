import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import { useDispatch, useSelector } from "react-redux";

import { NO_SOUND_ID } from "@/domain/sounds/builtinSounds";
import { playbackStopped, selectIsPlaying } from "@/state/reducers/playbackReducer";
import { selectSettings } from "@/state/reducers/settingsReducer";
import { selectRemainingMin } from "@/state/selectors/selectRemainingMin";
import { selectSoundName } from "@/state/selectors/soundSelectors";
import { startSleepMusic } from "@/state/thunks/sleepTimerThunks";
import { colors } from "@/theme/tokens";
import { formatDuration } from "@/utils/format";

import PlaybackPill from "./PlaybackPill";

const PLAY_ICON = { glyph: Play, size: 14, isFilled: true };
const STOP_ICON = { glyph: Square, size: 14, isFilled: true, color: colors.accent };

/** Starts and stops the sleep music. Renders nothing if the chosen music is None. */
const SleepMusicButton = () => {
    const dispatch = useDispatch();
    const { sleepMusicId } = useSelector(selectSettings);
    const musicName = useSelector((state) => selectSoundName(state, sleepMusicId));
    const isPlaying = useSelector((state) => selectIsPlaying(state, "music"));
    const remainingMin = useSelector(selectRemainingMin);

    if (isPlaying) {
        return (
            <PlaybackPill
                aria-label={`Stop ${musicName}`}
                iconProps={STOP_ICON}
                title={musicName}
                detail={formatDuration(remainingMin)}
                onPress={() => dispatch(playbackStopped())}
            />
        );
    }
    if (sleepMusicId === NO_SOUND_ID) return null;
    return (
        <PlaybackPill
            aria-label={`Play ${musicName}`}
            iconProps={PLAY_ICON}
            title={musicName}
            onPress={() => dispatch(startSleepMusic())}
        />
    );
};

export default SleepMusicButton;
