import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import moment from "moment-timezone";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { selectToday } from "@/state/selectors/alarmSelectors";
import { colors, radii, spacing } from "@/theme/tokens";
import { ISO_WEEKDAYS, formatFullDate, formatWeekday } from "@/utils/formatDate";

import AppText from "./AppText";
import IconButton from "./IconButton";
import RoundChip from "./RoundChip";

// Just under a seventh, so that rounding cannot wrap a week's last day.
const CELL_WIDTH_PERCENT = 14.28;

/** A month grid of "YYYY-MM-DD" dates. It opens on the first selected date that `minDate` allows. */
const DateCalendar = ({ selectedDates, minDate, onDatePress }) => {
    const today = useSelector(selectToday);
    const isAllowed = (date) => !minDate || date >= minDate;
    const [initialDate] = useState(selectedDates.find(isAllowed) ?? minDate ?? today);
    const [monthOffset, setMonthOffset] = useState(0);
    const monthStart = moment
        .utc(initialDate)
        .startOf("month")
        .add(monthOffset, "months");

    const renderWeekday = (weekday) => (
        <View key={weekday} style={styles.cell}>
            <AppText variant="caption" color={colors.textSecondary}>
                {formatWeekday(weekday).charAt(0)}
            </AppText>
        </View>
    );

    const renderDay = (_, dayIndex) => {
        const date = monthStart.clone().add(dayIndex, "days").format("YYYY-MM-DD");

        return (
            <View key={date} style={styles.cell}>
                <RoundChip
                    aria-label={formatFullDate(date)}
                    label={dayIndex + 1}
                    variant={date === today ? "secondary" : "plain"}
                    isSelected={selectedDates.includes(date)}
                    disabled={!isAllowed(date)}
                    onPress={() => onDatePress(date)}
                />
            </View>
        );
    };

    return (
        <View style={styles.calendar}>
            <View style={styles.header}>
                <IconButton
                    label="Previous month"
                    icon={ChevronLeft}
                    variant="plain"
                    onPress={() => setMonthOffset(monthOffset - 1)}
                />
                <AppText
                    role="heading"
                    variant="button"
                    align="center"
                    style={styles.month}
                >
                    {monthStart.format("MMMM YYYY")}
                </AppText>
                <IconButton
                    label="Next month"
                    icon={ChevronRight}
                    variant="plain"
                    onPress={() => setMonthOffset(monthOffset + 1)}
                />
            </View>
            <View aria-hidden style={styles.grid}>
                {ISO_WEEKDAYS.map(renderWeekday)}
            </View>
            <View style={styles.grid}>
                <View
                    style={{
                        width: `${(monthStart.isoWeekday() - 1) * CELL_WIDTH_PERCENT}%`
                    }}
                />
                {Array.from({ length: monthStart.daysInMonth() }, renderDay)}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    calendar: {
        gap: spacing.xs,
        paddingHorizontal: spacing.xs,
        paddingVertical: spacing.sm,
        borderRadius: radii.card,
        backgroundColor: colors.surface
    },
    header: { flexDirection: "row", alignItems: "center" },
    month: { flex: 1 },
    grid: { flexDirection: "row", flexWrap: "wrap" },
    cell: { alignItems: "center", width: `${CELL_WIDTH_PERCENT}%` }
});

export default DateCalendar;
