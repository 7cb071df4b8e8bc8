import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "@/components/AppText";
import { describeOutlook } from "@/domain/weather/describeOutlook";
import { formatTemperature } from "@/domain/weather/formatMeasurements";
import { describeTemperatureRange } from "@/domain/weather/weatherText";
import { useLayout } from "@/hooks/useLayout";
import { selectTimeFormat, selectUnits } from "@/state/reducers/settingsReducer";
import { clamp } from "@/utils/math";

export const getHeroHeight = (windowHeight) => clamp(windowHeight * 0.26, 196, 320);

const CurrentWeather = ({ forecast }) => {
    const { height, isCompact } = useLayout();
    const units = useSelector(selectUnits);
    const timeFormat = useSelector(selectTimeFormat);
    const temperature = formatTemperature(forecast.currentTempC, units);
    const fontSize = isCompact ? 88 : 108;

    return (
        <View style={[styles.hero, { minHeight: getHeroHeight(height) }]}>
            <AppText variant="display" style={{ fontSize, lineHeight: fontSize * 1.08 }}>
                {temperature}
            </AppText>
            <AppText align="center" style={styles.summary}>
                {describeOutlook(forecast, timeFormat)} ·{" "}
                {describeTemperatureRange(forecast, units)}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    // paddingBottom keeps the text above the bright horizon.
    hero: { alignItems: "center", justifyContent: "center", paddingBottom: 80 },
    summary: { fontSize: 17 }
});

export default CurrentWeather;
