import { useState } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";

import ScrollContent from "@/components/ScrollContent";
import { useLayout } from "@/hooks/useLayout";
import { refreshWeather } from "@/state/thunks/weatherThunks";
import { colors, spacing } from "@/theme/tokens";

import ClothingCard from "./ClothingCard";
import CurrentWeather from "./CurrentWeather";
import DayStatistics from "./DayStatistics";
import ForecastFooter from "./ForecastFooter";
import HourlyChart from "./HourlyChart";
import RefreshFailureBanner from "./RefreshFailureBanner";

const ForecastContent = ({ forecast }) => {
    const dispatch = useDispatch();
    const { isLandscape } = useLayout();
    // Local state, because an automatic refresh must not show the pull indicator.
    const [isRefreshing, setIsRefreshing] = useState(false);

    const handleRefresh = async () => {
        setIsRefreshing(true);
        await dispatch(refreshWeather());
        setIsRefreshing(false);
    };

    const refreshControl = (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={colors.text}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
        />
    );

    return (
        <View style={styles.columns}>
            {isLandscape && (
                <View style={styles.heroColumn}>
                    <CurrentWeather forecast={forecast} />
                </View>
            )}
            <View style={styles.scrollColumn}>
                <ScrollContent
                    refreshControl={refreshControl}
                    style={isLandscape && styles.landscapeContent}
                >
                    {!isLandscape && <CurrentWeather forecast={forecast} />}
                    <RefreshFailureBanner forecast={forecast} onRetry={handleRefresh} />
                    <ClothingCard forecast={forecast} />
                    <HourlyChart forecast={forecast} />
                    <DayStatistics summary={forecast.wholeDay} />
                    <ForecastFooter forecast={forecast} />
                </ScrollContent>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    columns: { flex: 1, flexDirection: "row" },
    heroColumn: {
        flex: 2,

        paddingLeft: spacing.screen
    },
    scrollColumn: { flex: 3 },
    // Keeps the footer on the dark ridge.
    landscapeContent: { justifyContent: "flex-end" }
});

export default ForecastContent;
