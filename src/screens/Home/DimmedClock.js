import Sunrise from "lucide-react-native/icons/sunrise";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "@/components/AppText";
import Icon from "@/components/Icon";
import TimeText, { getFittingFontSize } from "@/components/TimeText";
import { getBurnInOffset } from "@/domain/nightClock";
import { describeSnooze } from "@/domain/ring/ringText";
import { useLayout } from "@/hooks/useLayout";
import { selectNow } from "@/state/reducers/clockReducer";
import { selectSettings, selectTimeFormat } from "@/state/reducers/settingsReducer";
import { selectRings } from "@/state/selectors/ringSelectors";
import { spacing } from "@/theme/tokens";
import { formatShortDate, formatTime, formatTimeParts } from "@/utils/format";
import { DAY_MS } from "@/utils/time";

const describeNextRing = ({ ringEvent }, now, timeFormat) => {
    if (ringEvent.state === "snoozed") return describeSnooze(ringEvent, timeFormat);

    const time = formatTime(ringEvent.scheduledAt, timeFormat);
    return ringEvent.scheduledAt - now < DAY_MS
        ? time
        : `${formatShortDate(ringEvent.scheduledAt, timeFormat)}, ${time}`;
};

const DimmedClock = () => {
    const { width, height } = useLayout();
    const now = useSelector(selectNow);
    const timeFormat = useSelector(selectTimeFormat);
    const { clockColor } = useSelector(selectSettings);
    const [nextRing] = useSelector(selectRings);
    const timeParts = formatTimeParts(now, timeFormat);
    const offset = getBurnInOffset(now);

    return (
        <View
            testID="dimmed-clock-face"
            style={[styles.face, { left: offset.x, top: offset.y }]}
        >
            <TimeText
                parts={timeParts}
                fontSize={Math.min(
                    getFittingFontSize(timeParts, width * 0.82),
                    height * 0.54
                )}
                color={clockColor}
            />
            {nextRing && (
                <View style={styles.nextRing}>
                    <Icon glyph={Sunrise} size={24} color={clockColor} />
                    <AppText
                        variant="title"
                        color={clockColor}
                        style={styles.nextRingText}
                    >
                        {describeNextRing(nextRing, now, timeFormat)}
                    </AppText>
                </View>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    face: { alignItems: "center" },
    nextRing: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        paddingHorizontal: spacing.xl
    },
    nextRingText: { flexShrink: 1 }
});

export default DimmedClock;
