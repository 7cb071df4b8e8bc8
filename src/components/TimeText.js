import { StyleSheet, View } from "react-native";

import { fonts } from "@/theme/tokens";
import { joinTimeParts } from "@/utils/format";

import AppText from "./AppText";

const MIN_EXTRA_LIGHT_SIZE = 72;

/** A large time. `parts` comes from formatTimeParts or formatTimeOfDayParts. */
const TimeText = ({ parts, fontSize, color }) => {
    const digitsStyle = {
        fontFamily: fontSize >= MIN_EXTRA_LIGHT_SIZE ? fonts.extraLight : fonts.light,
        fontSize,
        lineHeight: fontSize * 1.12,
        letterSpacing: fontSize * -0.025
    };
    const periodStyle = {
        fontFamily: fonts.regular,
        fontSize: Math.max(18, fontSize * 0.2),
        marginLeft: fontSize * 0.08
    };

    return (
        <View accessible role="img" aria-label={joinTimeParts(parts)} style={styles.time}>
            <AppText variant="display" color={color} style={digitsStyle}>
                {parts.digits}
            </AppText>
            {parts.period && (
                <AppText variant="display" color={color} style={periodStyle}>
                    {parts.period}
                </AppText>
            )}
        </View>
    );
};

/** Returns the largest `fontSize` at which a TimeText with `parts` fits `width`. */
export const getFittingFontSize = (parts, width) => width / (parts.period ? 2.8 : 2.4);

const styles = StyleSheet.create({
    time: { flexDirection: "row", alignItems: "baseline" }
});

export default TimeText;
