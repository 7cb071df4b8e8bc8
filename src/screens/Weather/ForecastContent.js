import { useState } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";

import ScrollContent from "@/components/ScrollContent";
import SectionTitle from "@/components/SectionTitle";
import { useLayout } from "@/hooks/useLayout";
import { refreshWeather } from "@/state/thunks/weatherThunks";
import { colors, spacing } from "@/theme/tokens";

import ClothingGrid from "./ClothingGrid";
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
                <ScrollContent refreshControl={refreshControl}>
                    {!isLandscape && <CurrentWeather forecast={forecast} />}
                    <RefreshFailureBanner forecast={forecast} onRetry={handleRefresh} />
                    <SectionTitle>What to wear</SectionTitle>
                    <ClothingGrid forecast={forecast} />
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
        justifyContent: "center",
        paddingLeft: spacing.screen,
        paddingBottom: "10%"
    },
    scrollColumn: { flex: 3 }
});

export default ForecastContent;
