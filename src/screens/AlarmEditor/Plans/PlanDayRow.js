import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "@/components/AppText";
import { getLocalDate } from "@/domain/calendar";
import { selectTimeFormat } from "@/state/reducers/settingsReducer";
import { colors, radii, sizes, spacing } from "@/theme/tokens";
import { formatTime } from "@/utils/format";
import { formatDate } from "@/utils/formatDate";

const LAST_DAY_NAMES = { jetLag: "Departure", timeChange: "Clocks change" };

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
    const shiftStyle = {
        width: `${Math.abs(shiftMin / targetOffsetMin) * 100}%`,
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
            <View style={styles.track}>
                <View style={[styles.shift, shiftStyle]} />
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
    track: { flex: 1, borderRadius: radii.round, backgroundColor: colors.background },
    shift: { height: 8, borderRadius: radii.round },
    time: { width: "30%", minWidth: 94, fontSize: 20, fontVariant: ["tabular-nums"] }
});

export default PlanDayRow;
