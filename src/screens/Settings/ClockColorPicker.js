import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import TimeText from "@/components/TimeText";
import Touchable from "@/components/Touchable";
import { selectNow } from "@/state/reducers/clockReducer";
import { selectTimeFormat } from "@/state/reducers/settingsReducer";
import { CLOCK_COLORS } from "@/theme/clockColors";
import { colors, radii, sizes, spacing } from "@/theme/tokens";
import { formatTimeParts } from "@/utils/format";

const ClockColorPicker = ({ selectedColor, onSelect }) => {
    const now = useSelector(selectNow);
    const timeFormat = useSelector(selectTimeFormat);

    const renderSwatch = ([name, color]) => (
        <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={color === selectedColor}
            onPress={() => onSelect(color)}
            style={styles.target}
        >
            <View style={[styles.outline, color === selectedColor && styles.selected]}>
                <View style={[styles.swatch, { backgroundColor: color }]} />
            </View>
        </Touchable>
    );

    return (
        <View style={styles.picker}>
            <View aria-hidden style={styles.preview}>
                <TimeText
                    parts={formatTimeParts(now, timeFormat)}
                    fontSize={52}
                    color={selectedColor}
                />
            </View>
            <View role="radiogroup" aria-label="Clock colour" style={styles.swatches}>
                {Object.entries(CLOCK_COLORS).map(renderSwatch)}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    picker: { gap: spacing.sm, paddingTop: spacing.lg, paddingBottom: spacing.sm },
    preview: {
        alignItems: "center",
        paddingVertical: spacing.sm,
        borderRadius: radii.field,
        backgroundColor: colors.black
    },
    // The negative margin keeps six targets 44 points wide on a 320-point screen.
    swatches: { flexDirection: "row", marginHorizontal: -spacing.sm },
    target: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        minHeight: sizes.touchTarget
    },
    outline: {
        padding: 3,
        borderWidth: 2,
        borderColor: "transparent",
        borderRadius: radii.round
    },
    selected: { borderColor: colors.text },
    swatch: { width: 32, height: 32, borderRadius: radii.round }
});

export default ClockColorPicker;
