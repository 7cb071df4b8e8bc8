import { useRouter } from "expo-router";
import AudioWaveform from "lucide-react-native/icons/audio-waveform";
import Flower2 from "lucide-react-native/icons/flower-2";
import Sunset from "lucide-react-native/icons/sunset";
import { useSelector } from "react-redux";

import {
    selectActivePlaybackKind,
    selectPlayback
} from "@/state/reducers/playbackReducer";
import { selectRemainingMin } from "@/state/selectors/selectRemainingMin";
import { colors } from "@/theme/tokens";
import { formatDuration } from "@/utils/format";

import PlaybackPill from "./PlaybackPill";

// Sleep music has no entry, because SleepMusicButton shows it.
const ICONS_BY_KIND = { timer: Sunset, mix: AudioWaveform, track: Flower2 };

/** Opens the running timer, mix or meditation. Renders nothing otherwise. */
const PlaybackChip = () => {
    const router = useRouter();
    const glyph = ICONS_BY_KIND[useSelector(selectActivePlaybackKind)];
    const { status, title, route } = useSelector(selectPlayback);
    const remainingMin = useSelector(selectRemainingMin);
    if (!glyph) return null;

    const remainingText = remainingMin && formatDuration(remainingMin);
    const detail = status === "paused" ? "Paused" : remainingText;
    return (
        <PlaybackPill
            aria-label={`${title}, ${detail ?? "playing"}`}
            iconProps={{ glyph, color: colors.accent }}
            title={title}
            detail={detail}
            onPress={() => router.navigate(route)}
        />
    );
};

export default PlaybackChip;
