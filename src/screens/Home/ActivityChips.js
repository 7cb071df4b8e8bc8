import { useRouter } from "expo-router";
import Bed from "lucide-react-native/icons/bed";
import Bell from "lucide-react-native/icons/bell";
import { ScrollView, StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import PlaybackChip from "@/components/Playback/PlaybackChip";
import PlaybackPill from "@/components/Playback/PlaybackPill";
import SleepMusicButton from "@/components/Playback/SleepMusicButton";
import { useLayout } from "@/hooks/useLayout";
import { selectTimeFormat } from "@/state/reducers/settingsReducer";
import { selectNapRing } from "@/state/selectors/ringSelectors";
import { colors, spacing } from "@/theme/tokens";
import { formatCount, formatTime } from "@/utils/format";

/** One scrolling row: the hidden notices, whatever is running, and the sleep music. */
const ActivityChips = ({ hiddenNoticeCount, onNoticesPress }) => {
    const router = useRouter();
    const { isLandscape } = useLayout();
    const timeFormat = useSelector(selectTimeFormat);
    const napEvent = useSelector(selectNapRing)?.ringEvent;

    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            alwaysBounceHorizontal={false}
            style={styles.scrollView}
            contentContainerStyle={[
                styles.chips,
                isLandscape ? styles.trailing : styles.centered
            ]}
        >
            {hiddenNoticeCount > 0 && (
                <PlaybackPill
                    aria-label={formatCount(hiddenNoticeCount, "more notice")}
                    iconProps={{ glyph: Bell, color: colors.accent }}
                    title={`${hiddenNoticeCount} more`}
                    onPress={onNoticesPress}
                />
            )}
            {napEvent?.state === "scheduled" && (
                <PlaybackPill
                    iconProps={{ glyph: Bed, color: colors.accent }}
                    title={`Nap until ${formatTime(napEvent.scheduledAt, timeFormat)}`}
                    onPress={() => router.navigate("/nap")}
                />
            )}
            <PlaybackChip />
            <SleepMusicButton />
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    scrollView: { flexGrow: 0 },
    chips: { flexGrow: 1, gap: spacing.sm },
    centered: { justifyContent: "center", paddingHorizontal: spacing.screen },
    trailing: { justifyContent: "flex-end" }
});

export default ActivityChips;
