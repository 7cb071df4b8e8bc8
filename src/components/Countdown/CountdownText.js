import { StyleSheet, Text, View } from "react-native";

import { TEXT_AREA } from "@/domain/countdowns/cardLayout";
import { useCountdownText } from "@/hooks/useCountdownText";
import { fonts } from "@/theme/tokens";

import { getRemainingFontSizes, getTitleMetrics } from "./fontSizes";

const TARGET_FONT_SIZE = 14;
const MIN_VALUE_HEIGHT = 52;
const LINE_HEIGHT_EM = 1.17;
const UNIT_GAP_EM = 0.25;

/** The card is also the shared image, so its text follows `scale` and not the system font size. */
const CountdownText = ({ countdown, color, scale }) => {
    const { remainingParts, target } = useCountdownText(countdown);
    const { value, unit } = remainingParts;
    const { valueFontSize, unitFontSize } = getRemainingFontSizes(remainingParts);
    const { fontSize: titleFontSize, lineCount } = getTitleMetrics(countdown.title);
    const areaStyle = {
        left: TEXT_AREA.left * scale,
        top: TEXT_AREA.top * scale,
        width: TEXT_AREA.width * scale
    };

    const getTextProps = (fontFamily, fontSize, numberOfLines = 1) => ({
        allowFontScaling: false,
        numberOfLines,
        style: {
            color,
            fontFamily,
            fontSize: fontSize * scale,
            lineHeight: fontSize * LINE_HEIGHT_EM * scale,
            textAlign: "left"
        }
    });

    return (
        <View testID="countdown-text" style={areaStyle}>
            <Text {...getTextProps(fonts.medium, titleFontSize, lineCount)}>
                {countdown.title}
            </Text>
            <View style={[styles.remaining, { minHeight: MIN_VALUE_HEIGHT * scale }]}>
                <View style={[styles.row, { gap: unitFontSize * UNIT_GAP_EM * scale }]}>
                    <Text {...getTextProps(fonts.light, valueFontSize)}>{value}</Text>
                    {unit && (
                        <Text {...getTextProps(fonts.regular, unitFontSize)}>{unit}</Text>
                    )}
                </View>
            </View>
            <Text {...getTextProps(fonts.regular, TARGET_FONT_SIZE)}>{target}</Text>
        </View>
    );
};

const styles = StyleSheet.create({
    remaining: { justifyContent: "center" },
    row: { flexDirection: "row", alignItems: "baseline" }
});

export default CountdownText;
