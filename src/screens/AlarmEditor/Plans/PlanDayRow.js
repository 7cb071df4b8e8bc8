import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "@/components/AppText";
import { getLocalDate } from "@/domain/calendar";
import { selectTimeFormat } from "@/state/reducers/settingsReducer";
import { colors, radii, sizes, spacing } from "@/theme/tokens";
import { formatTime } from "@/utils/format";
import { formatDate } from "@/utils/formatDate";

const LAST_DAY_NAMES = { jetLag: "Departure", timeChange: "Clocks change" };
const MARKER_SIZE = 12;

const PlanDayRow = ({ day: { date, fireAt, shiftMin, hasRing }, adjustPlan }) => {
    const timeFormat = useSelector(selectTimeFormat);
    const { kind, departureDate, targetOffsetMin } = adjustPlan;
    const time = formatTime(fireAt, timeFormat);
    const fireDate = getLocalDate(fireAt, timeFormat.timeZone);
    const remarks = [
        date === departureDate && LAST_DAY_NAMES[kind],
        !hasRing && "No alarm",
        hasRing && fireDate !== date && `Rings ${formatDate(fireDate)}`
    ].filter(Boolean);
    const color = hasRing ? colors.text : colors.textSecondary;
    // The axis runs from the plan's earliest time to its latest.
    const markerFraction =
        (shiftMin + Math.max(targetOffsetMin, 0)) / Math.abs(targetOffsetMin);
    const markerStyle = {
        left: `${markerFraction * 100}%`,
        backgroundColor: hasRing ? colors.accent : colors.track
    };

    return (
        <View
            accessible
            role="img"
            aria-label={[formatDate(date), time, ...remarks].join(", ")}
            style={styles.row}
        >
            <View style={styles.date}>
                <AppText color={color}>{formatDate(date)}</AppText>
                {remarks.map((remark) => (
                    <AppText key={remark} variant="caption" color={colors.textSecondary}>
                        {remark}
                    </AppText>
                ))}
            </View>
            <View style={styles.axis}>
                <View style={[styles.marker, markerStyle]} />
            </View>
            <AppText variant="title" align="right" color={color} style={styles.time}>
                {time}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        minHeight: sizes.row,
        paddingVertical: spacing.sm
    },
    date: { width: "36%", minWidth: 104, paddingRight: spacing.sm },
    axis: {
        flex: 1,
        justifyContent: "center",
        height: 2,
        backgroundColor: colors.control
    },
    marker: {
        position: "absolute",
        width: MARKER_SIZE,
        height: MARKER_SIZE,
        marginLeft: -MARKER_SIZE / 2,
        borderRadius: radii.round
    },
    time: { width: "30%", minWidth: 94, fontSize: 20, fontVariant: ["tabular-nums"] }
});

export default PlanDayRow;
