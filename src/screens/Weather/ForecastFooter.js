import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import AppText from "@/components/AppText";
import Icon from "@/components/Icon";
import Touchable from "@/components/Touchable";
import AttributionLink from "@/components/Weather/AttributionLink";
import { describeUpdateTime } from "@/domain/weather/weatherText";
import { selectTimeFormat } from "@/state/reducers/settingsReducer";
import {
    selectIsWeatherLoading,
    selectWeatherRequest
} from "@/state/reducers/weatherReducer";
import { refreshWeather } from "@/state/thunks/weatherThunks";
import { colors, sizes, spacing } from "@/theme/tokens";

const ForecastFooter = ({ forecast }) => {
    const dispatch = useDispatch();
    const timeFormat = useSelector(selectTimeFormat);
    const isLoading = useSelector(selectIsWeatherLoading);
    const { failure } = useSelector(selectWeatherRequest);

    return (
        <View style={styles.footer}>
            {!failure && (
                <Touchable
                    accessibilityHint="Refreshes the forecast"
                    onPress={() => dispatch(refreshWeather())}
                    style={styles.refreshButton}
                >
                    <Icon glyph={RefreshCw} size={14} color={colors.textSecondary} />
                    <AppText
                        variant="caption"
                        color={colors.textSecondary}
                        style={styles.text}
                    >
                        {isLoading
                            ? "Updating…"
                            : describeUpdateTime(forecast, timeFormat)}
                    </AppText>
                </Touchable>
            )}
            <AttributionLink />
        </View>
    );
};

const styles = StyleSheet.create({
    footer: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "center",
        columnGap: spacing.lg,
        marginVertical: -spacing.md
    },
    refreshButton: {
        flexDirection: "row",
        alignItems: "center",
        gap: 6,
        minHeight: sizes.touchTarget
    },
    text: { fontSize: 13 }
});

export default ForecastFooter;
