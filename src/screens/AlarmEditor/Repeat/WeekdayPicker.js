import { StyleSheet, View } from "react-native";

import RoundChip from "@/components/RoundChip";
import { toggleValue } from "@/domain/edits/repeatEdits";
import { ISO_WEEKDAYS, formatWeekday } from "@/utils/formatDate";

const WeekdayPicker = ({ weekdays, onChange }) => (
    <View role="group" aria-label="Days of the week" style={styles.row}>
        {ISO_WEEKDAYS.map((weekday) => (
            <RoundChip
                key={weekday}
                aria-label={formatWeekday(weekday)}
                label={formatWeekday(weekday).charAt(0)}
                isSelected={weekdays.includes(weekday)}
                onPress={() => onChange(toggleValue(weekdays, weekday))}
            />
        ))}
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: "row", justifyContent: "space-between", maxWidth: 400 }
});

export default WeekdayPicker;
