import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "@/components/AppText";
import { describeOutlook } from "@/domain/weather/describeOutlook";
import { formatTemperature } from "@/domain/weather/formatMeasurements";
import { describeTemperatureRange } from "@/domain/weather/weatherText";
import { useLayout } from "@/hooks/useLayout";
import { selectTimeFormat, selectUnits } from "@/state/reducers/settingsReducer";
import { applyAlpha } from "@/theme/colorMath";
import { colors, radii, spacing } from "@/theme/tokens";
import { clamp } from "@/utils/math";

const MIN_HERO_HEIGHT = 210;
// The approximate total of the system bars, the header and the cards.
const RESERVED_HEIGHT = 606;

export const getHeroHeight = (windowHeight) =>
    Math.max(windowHeight - RESERVED_HEIGHT, MIN_HERO_HEIGHT);

const CurrentWeather = ({ forecast }) => {
    const { height } = useLayout();
    const units = useSelector(selectUnits);
    const timeFormat = useSelector(selectTimeFormat);
    const temperature = formatTemperature(forecast.currentTempC, units);
    const fontSize = clamp(height * 0.13, 88, 160);

    return (
        <View style={[styles.hero, { minHeight: getHeroHeight(height) }]}>
            <AppText
                variant="display"
                style={[styles.temperature, { fontSize, lineHeight: fontSize * 1.08 }]}
            >
                {temperature}
            </AppText>
            <View style={styles.summary}>
                <AppText align="center">
                    {describeOutlook(forecast, timeFormat)} ·{" "}
                    {describeTemperatureRange(forecast, units)}
                </AppText>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    hero: { alignItems: "center", justifyContent: "center", paddingBottom: 84 },
    temperature: { fontVariant: ["proportional-nums"] },
    // The fill gives the text its contrast on a bright horizon.
    summary: {
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xs,
        borderRadius: radii.card,
        backgroundColor: applyAlpha(colors.background, 0.55)
    }
});

export default CurrentWeather;
