import { useRef } from "react";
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
    const hourIndex = hour % hourLabels.length;
    const periodStartHour = hour - hourIndex;
    // Both wheels can report between two renders, so neither may merge with the props.
    const latestTimeRef = useRef({ hour, minute: timeMinutes % 60 });

    const changeTime = (fields) => {
        const time = { ...latestTimeRef.current, ...fields };
        latestTimeRef.current = time;
        onChange(time.hour * 60 + time.minute);
    };

    return (
        <View style={styles.row}>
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
                        onChange={(index) =>
                            changeTime({ hour: periodStartHour + index })
                        }
                    />
                    <AppText aria-hidden variant="numeral" style={styles.separator}>
                        :
                    </AppText>
                    <WheelColumn
                        name="Minute"
                        labels={MINUTE_LABELS}
                        value={timeMinutes % 60}
                        onChange={(minute) => changeTime({ minute })}
                    />
                </ScrollView>
            </View>
            {!use24h && (
                <View role="radiogroup" aria-label="AM or PM" style={styles.periods}>
                    {PERIODS.map(({ label, startHour }) => (
                        <RoundChip
                            key={label}
                            role="radio"
                            label={label}
                            isSelected={startHour === periodStartHour}
                            onPress={() => changeTime({ hour: startHour + hourIndex })}
                        />
                    ))}
                </View>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    wheel: { flex: 1, justifyContent: "center" },
    selection: {
        position: "absolute",
        width: "100%",
        height: WHEEL_ITEM_HEIGHT,
        borderRadius: radii.card,
        backgroundColor: colors.surface
    },
    columns: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
    separator: { marginBottom: spacing.sm },
    periods: { gap: spacing.xs }
});

export default TimeWheel;
