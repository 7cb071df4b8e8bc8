import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { Calendar } from "react-native-calendars";

import { colors, radii, spacing } from "@/theme/tokens";
import { ISO_WEEKDAYS, formatFullDate, formatWeekday } from "@/utils/formatDate";

import AppText from "./AppText";
import IconButton from "./IconButton";
import RoundChip from "./RoundChip";

const THEME = { calendarBackground: colors.surface, weekVerticalMargin: 0 };

const CalendarHeader = ({ month, addMonth }) => (
    <>
        <View style={styles.row}>
            <IconButton
                label="Previous month"
                icon={ChevronLeft}
                variant="plain"
                onPress={() => addMonth(-1)}
            />
            <AppText role="heading" variant="button" align="center" style={styles.cell}>
                {month.toString("MMMM yyyy")}
            </AppText>
            <IconButton
                label="Next month"
                icon={ChevronRight}
                variant="plain"
                onPress={() => addMonth(1)}
            />
        </View>
        <View aria-hidden style={styles.row}>
            {ISO_WEEKDAYS.map((weekday) => (
                <AppText
                    key={weekday}
                    variant="caption"
                    align="center"
                    color={colors.textSecondary}
                    style={styles.cell}
                >
                    {formatWeekday(weekday).charAt(0)}
                </AppText>
            ))}
        </View>
    </>
);

const CalendarDay = ({ date, state, marking, onPress }) => (
    <RoundChip
        aria-label={formatFullDate(date.dateString)}
        label={date.day}
        variant={state === "today" ? "secondary" : "plain"}
        isSelected={Boolean(marking)}
        disabled={state === "disabled"}
        onPress={() => onPress(date)}
    />
);

/** A month grid of "YYYY-MM-DD" dates. It opens on the first selected date that `minDate` allows. */
const DateCalendar = ({ selectedDates, minDate, onDatePress }) => (
    <Calendar
        current={selectedDates.find((date) => !minDate || date >= minDate) ?? minDate}
        minDate={minDate}
        markedDates={Object.fromEntries(
            selectedDates.map((date) => [date, { selected: true }])
        )}
        firstDay={1}
        hideExtraDays
        customHeader={CalendarHeader}
        dayComponent={CalendarDay}
        onDayPress={({ dateString }) => onDatePress(dateString)}
        theme={THEME}
        style={styles.calendar}
    />
);

const styles = StyleSheet.create({
    calendar: { paddingVertical: spacing.sm, borderRadius: radii.card },
    row: { flexDirection: "row", alignItems: "center", marginBottom: spacing.xs },
    cell: { flex: 1 }
});

export default DateCalendar;
