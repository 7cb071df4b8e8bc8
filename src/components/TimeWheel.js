import { ScrollView, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { selectTimeFormat } from "@/state/reducers/settingsReducer";
import { colors, radii, spacing } from "@/theme/tokens";

import AppText from "./AppText";
import RoundChip from "./RoundChip";
import WheelColumn from "./WheelColumn";
import { WHEEL_ITEM_HEIGHT } from "./WheelItem";

const createPaddedLabels = (length) =>
    Array.from({ length }, (_, index) => String(index).padStart(2, "0"));

const MINUTE_LABELS = createPaddedLabels(60);
const HOUR_LABELS_24H = createPaddedLabels(24);
const HOUR_LABELS_12H = Array.from({ length: 12 }, (_, index) => String(index || 12));
const PERIODS = [
    { label: "AM", startHour: 0 },
    { label: "PM", startHour: 12 }
];

/** Picks a time of day in the user's clock format. Remount it to move the wheels from code. */
const TimeWheel = ({ timeMinutes, onChange }) => {
    const { use24h } = useSelector(selectTimeFormat);
    const hourLabels = use24h ? HOUR_LABELS_24H : HOUR_LABELS_12H;
    const hour = Math.floor(timeMinutes / 60);
    const minute = timeMinutes % 60;
    const hourIndex = hour % hourLabels.length;
    const periodStartHour = hour - hourIndex;
    const setHour = (nextHour) => onChange(nextHour * 60 + minute);

    return (
        <View style={styles.wheel}>
            <View style={styles.selection} />
            {/* React Native accepts a vertical list in a vertical ScrollView only below a horizontal one. */}
            <ScrollView
                horizontal
                scrollEnabled={false}
                contentContainerStyle={styles.columns}
            >
                <WheelColumn
                    key={hourLabels.length}
                    name="Hour"
                    labels={hourLabels}
                    value={hourIndex}
                    onChange={(index) => setHour(periodStartHour + index)}
                />
                <AppText aria-hidden variant="numeral" style={styles.separator}>
                    :
                </AppText>
                <WheelColumn
                    name="Minute"
                    labels={MINUTE_LABELS}
                    value={minute}
                    onChange={(nextMinute) => onChange(hour * 60 + nextMinute)}
                />
                {!use24h && (
                    <View role="radiogroup" aria-label="AM or PM" style={styles.periods}>
                        {PERIODS.map(({ label, startHour }) => (
                            <RoundChip
                                key={label}
                                role="radio"
                                label={label}
                                isSelected={startHour === periodStartHour}
                                onPress={() => setHour(startHour + hourIndex)}
                            />
                        ))}
                    </View>
                )}
            </ScrollView>
        </View>
    );
};

const styles = StyleSheet.create({
    wheel: { justifyContent: "center" },
    selection: {
        position: "absolute",
        width: "100%",
        height: WHEEL_ITEM_HEIGHT,
        borderRadius: radii.card,
        backgroundColor: colors.surface
    },
    columns: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
    separator: { marginBottom: spacing.sm },
    periods: {
        marginLeft: spacing.sm,
        padding: spacing.xs,
        gap: spacing.xs,
        borderRadius: radii.round,
        backgroundColor: colors.background
    }
});

export default TimeWheel;
