import { StyleSheet } from "react-native";

import { spacing } from "@/theme/tokens";

import AppText from "./AppText";
import Touchable from "./Touchable";

/** A button for RingScene. With `detail` it is large enough to hit half asleep. */
const RingButton = ({ label, detail, ringColors, onPress }) => (
    <Touchable
        aria-label={label}
        accessibilityHint={detail}
        onPress={onPress}
        style={[
            styles.button,
            detail && styles.large,
            { backgroundColor: ringColors.button }
        ]}
    >
        <AppText
            variant="button"
            align="center"
            color={ringColors.onButton}
            maxFontSizeMultiplier={1.4}
            style={detail && styles.largeLabel}
        >
            {label}
        </AppText>
        {detail && (
            <AppText color={ringColors.onButton} maxFontSizeMultiplier={1.4}>
                {detail}
            </AppText>
        )}
    </Touchable>
);

const styles = StyleSheet.create({
    button: {
        alignItems: "center",
        justifyContent: "center",
        minHeight: 58,
        paddingHorizontal: spacing.lg,
        borderRadius: 36
    },
    large: { minHeight: 104 },
    largeLabel: { fontSize: 27 }
});

export default RingButton;
