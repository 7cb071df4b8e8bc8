import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/theme/tokens";
import { getProgress, interpolateLinear } from "@/utils/math";

const BAR_COUNT = 40;
const BAR_WIDTH = 3;
const MAX_BAR_HEIGHT = 28;

/** Draws sound that rises to `volume` over the last `rampFraction` of the width. */
const VolumeBars = ({ rampFraction, volume }) => {
    const renderBar = (_, index) => {
        const progress = getProgress({
            startAt: 1 - rampFraction,
            endAt: 1,
            now: (index + 1) / BAR_COUNT
        });
        const levelStyle = {
            height: interpolateLinear(BAR_WIDTH, MAX_BAR_HEIGHT, progress * volume),
            backgroundColor: progress > 0 ? colors.info : colors.track
        };
        return <View key={index} style={[styles.bar, levelStyle]} />;
    };

    return (
        <View style={styles.bars}>{Array.from({ length: BAR_COUNT }, renderBar)}</View>
    );
};

const styles = StyleSheet.create({
    bars: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
        height: MAX_BAR_HEIGHT,
        paddingHorizontal: 2
    },
    bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 }
});

export default memo(VolumeBars);
