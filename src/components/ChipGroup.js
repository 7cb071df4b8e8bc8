import { ScrollView, StyleSheet, View } from "react-native";

import { radii, sizes, spacing } from "@/theme/tokens";

import AppText from "./AppText";
import Touchable from "./Touchable";
import { BUTTON_VARIANTS } from "./buttonVariants";

/**
 * A single choice among `options`, each `{ value, label }`. The chips wrap, or with
 * `isScrollable` form one row that extends over the screen margins.
 */
const ChipGroup = ({ label, options, selectedValue, onSelect, isScrollable = false }) => {
    const renderChip = (option) => {
        const isSelected = option.value === selectedValue;
        const { backgroundColor, color } =
            BUTTON_VARIANTS[isSelected ? "primary" : "secondary"];

        return (
            <Touchable
                key={option.value}
                role="radio"
                aria-checked={isSelected}
                onPress={() => onSelect(option.value)}
                style={[styles.chip, { backgroundColor }]}
            >
                <AppText variant="label" color={color}>
                    {option.label}
                </AppText>
            </Touchable>
        );
    };

    const chips = (
        <View
            role="radiogroup"
            aria-label={label}
            style={[styles.group, isScrollable ? styles.inset : styles.wrapping]}
        >
            {options.map(renderChip)}
        </View>
    );

    if (!isScrollable) return chips;
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
        >
            {chips}
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
    group: { flexDirection: "row", gap: spacing.sm },
    inset: { paddingHorizontal: spacing.screen },
    wrapping: { flexWrap: "wrap" },
    chip: {
        justifyContent: "center",
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.lg,
        borderRadius: radii.round
    }
});

export default ChipGroup;
