import { StyleSheet, View } from "react-native";

import { radii, sizes } from "@/theme/tokens";

import AppText from "./AppText";
import Touchable from "./Touchable";
import { BUTTON_VARIANTS } from "./buttonVariants";

/** A circular choice with a short `label`. `variant` is its look while it is not selected. */
const RoundChip = ({ label, isSelected, variant = "secondary", ...touchableProps }) => {
    const { backgroundColor, color } = BUTTON_VARIANTS[isSelected ? "primary" : variant];

    return (
        <Touchable
            role="checkbox"
            aria-checked={isSelected}
            style={styles.target}
            {...touchableProps}
        >
            <View style={[styles.circle, { backgroundColor }]}>
                <AppText
                    variant="label"
                    color={color}
                    maxFontSizeMultiplier={1.4}
                    style={styles.label}
                >
                    {label}
                </AppText>
            </View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    target: {
        flexShrink: 1,
        justifyContent: "center",
        width: sizes.touchTarget,
        maxWidth: "100%",
        height: sizes.touchTarget,
        padding: 1
    },
    circle: {
        alignItems: "center",
        justifyContent: "center",
        width: "100%",
        aspectRatio: 1,
        borderRadius: radii.round,
        overflow: "hidden"
    },
    label: { fontSize: 15 }
});

export default RoundChip;
