import { useRouter } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "@/components/AppText";
import Card from "@/components/Card";
import FadeInView from "@/components/FadeInView";
import Icon from "@/components/Icon";
import LinkRow from "@/components/LinkRow";
import AttributionLink from "@/components/Weather/AttributionLink";
import { CLOTHING_ICONS } from "@/components/Weather/clothingIcons";
import { CONDITIONS } from "@/components/Weather/conditions";
import { describeOutlook } from "@/domain/weather/describeOutlook";
import { describeClothing, describeTemperatureRange } from "@/domain/weather/weatherText";
import { useRefreshedForecast } from "@/hooks/useRefreshedForecast";
import { selectTimeFormat, selectUnits } from "@/state/reducers/settingsReducer";
import { colors, spacing } from "@/theme/tokens";

/** Today's weather and clothing. Renders nothing while they are unknown. */
const WeatherSummary = () => {
    const router = useRouter();
    const forecast = useRefreshedForecast();
    const units = useSelector(selectUnits);
    const timeFormat = useSelector(selectTimeFormat);
    if (!forecast) return null;

    return (
        <FadeInView>
            <Card>
                <LinkRow
                    icon={CONDITIONS[forecast.condition].icon}
                    iconColor={colors.text}
                    label={describeTemperatureRange(forecast, units)}
                    value={describeOutlook(forecast, timeFormat)}
                    onPress={() => router.navigate("/weather")}
                />
                <View style={styles.items}>
                    {describeClothing(forecast, units).map(({ id, name }) => (
                        <View key={id} style={styles.item}>
                            <Icon
                                glyph={CLOTHING_ICONS[id]}
                                size={24}
                                color={colors.accent}
                            />
                            <AppText>{name}</AppText>
                        </View>
                    ))}
                    <View style={styles.attribution}>
                        <AttributionLink isShort />
                    </View>
                </View>
            </Card>
        </FadeInView>
    );
};

const styles = StyleSheet.create({
    items: {
        flexDirection: "row",
        flexWrap: "wrap",
        columnGap: spacing.lg,
        rowGap: spacing.md,
        paddingVertical: spacing.lg
    },
    item: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    // The negative margin lets the link's touch target extend beyond its line.
    attribution: { marginLeft: "auto", marginVertical: -spacing.md }
});

export default WeatherSummary;
