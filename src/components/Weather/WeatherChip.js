import { useRouter } from "expo-router";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { formatTemperature } from "@/domain/weather/formatMeasurements";
import { describeClothing } from "@/domain/weather/weatherText";
import { useLayout } from "@/hooks/useLayout";
import { selectUnits } from "@/state/reducers/settingsReducer";
import { selectForecast } from "@/state/selectors/weatherSelectors";
import { colors, radii, sizes, spacing } from "@/theme/tokens";

import AppText from "../AppText";
import Button from "../Button";
import Icon from "../Icon";
import Touchable from "../Touchable";
import AttributionLink from "./AttributionLink";
import { CLOTHING_ICONS } from "./clothingIcons";
import { CONDITIONS } from "./conditions";

const MIN_WIDTH_FOR_THREE_ICONS = 375;

const WeatherChip = () => {
    const router = useRouter();
    const { width } = useLayout();
    const forecast = useSelector(selectForecast);
    const units = useSelector(selectUnits);
    const openWeather = () => router.navigate("/weather");

    if (!forecast) {
        return (
            <Button
                isSmall
                variant="secondary"
                icon={CloudSun}
                label="What to wear"
                onPress={openWeather}
            />
        );
    }

    const temperature = formatTemperature(forecast.currentTempC, units);
    const clothingNames = describeClothing(forecast, units).map(({ name }) => name);
    const iconCount = width < MIN_WIDTH_FOR_THREE_ICONS ? 2 : 3;

    return (
        <View style={styles.row}>
            <Touchable
                aria-label={`${temperature} now, ${clothingNames.join(", ")}`}
                onPress={openWeather}
                style={styles.chip}
            >
                <Icon glyph={CONDITIONS[forecast.condition].icon} />
                <AppText>{temperature}</AppText>
                <View style={styles.divider} />
                {forecast.clothingIds.slice(0, iconCount).map((id) => (
                    <Icon key={id} glyph={CLOTHING_ICONS[id]} />
                ))}
            </Touchable>
            <AttributionLink isShort />
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexShrink: 1, flexWrap: "wrap", columnGap: spacing.sm },
    chip: {
        flexDirection: "row",
        alignItems: "center",
        gap: 6,
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.md,
        borderRadius: radii.round,
        backgroundColor: colors.control
    },
    divider: {
        width: 1,
        height: spacing.lg,
        backgroundColor: colors.textSecondary,
        opacity: 0.5
    }
});

export default WeatherChip;
