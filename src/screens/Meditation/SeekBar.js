import { useState } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/AppText";
import RangeSlider from "@/components/RangeSlider";
import { spacing } from "@/theme/tokens";
import { formatMinutesAndSeconds } from "@/utils/formatMinutesAndSeconds";

/** A drag previews its position and seeks on release. A screen reader's step seeks at once. */
const SeekBar = ({ positionSeconds, durationSeconds, isEnabled, onSeek }) => {
    const [dragSeconds, setDragSeconds] = useState(null);
    const displayedSeconds = dragSeconds ?? positionSeconds;
    const elapsedText = formatMinutesAndSeconds(displayedSeconds);

    const handleChange = (seconds) => {
        if (dragSeconds !== null) setDragSeconds(seconds);
        else onSeek(seconds);
    };

    const handleRelease = (seconds) => {
        setDragSeconds(null);
        onSeek(seconds);
    };

    return (
        <View>
            <View style={styles.row}>
                <RangeSlider
                    label="Position"
                    aria-valuetext={elapsedText}
                    range={{ minimum: 0, maximum: durationSeconds }}
                    value={displayedSeconds}
                    disabled={!isEnabled}
                    onSlidingStart={() => setDragSeconds(positionSeconds)}
                    onChange={handleChange}
                    onSlidingComplete={handleRelease}
                />
            </View>
            <View style={[styles.row, styles.times]}>
                <AppText variant="caption" style={styles.time}>
                    {elapsedText}
                </AppText>
                <AppText variant="caption" style={styles.time}>
                    {formatMinutesAndSeconds(durationSeconds - displayedSeconds)} left
                </AppText>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", justifyContent: "space-between" },
    times: { marginTop: -spacing.sm, pointerEvents: "none" },
    time: { fontVariant: ["tabular-nums"] }
});

export default SeekBar;
