import Droplets from "lucide-react-native/icons/droplets";
import Sun from "lucide-react-native/icons/sun";
import Wind from "lucide-react-native/icons/wind";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "@/components/AppText";
import Card from "@/components/Card";
import Icon from "@/components/Icon";
import {
    formatPrecipitation,
    formatUvIndex,
    formatWindSpeed
} from "@/domain/weather/formatMeasurements";
import { selectUnits } from "@/state/reducers/settingsReducer";
import { colors, spacing } from "@/theme/tokens";

const Statistic = ({ icon, label, value }) => (
    <View
        accessible
        role="img"
        aria-label={`${label}, ${value}`}
        style={styles.statistic}
    >
        <View style={styles.value}>
            <Icon glyph={icon} size={18} color={colors.info} />
            <AppText>{value}</AppText>
        </View>
        <AppText variant="caption" color={colors.textSecondary}>
            {label}
        </AppText>
    </View>
);

const DayStatistics = ({ summary: { precipMm, maxWindKph, maxUvIndex } }) => {
    const units = useSelector(selectUnits);

    return (
        <Card>
            <View style={styles.row}>
                <Statistic
                    icon={Droplets}
                    label="Precipitation"
                    value={formatPrecipitation(precipMm, units)}
                />
                <Statistic
                    icon={Wind}
                    label="Top wind"
                    value={formatWindSpeed(maxWindKph, units)}
                />
                <Statistic
                    icon={Sun}
                    label="UV index"
                    value={formatUvIndex(maxUvIndex)}
                />
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        flexWrap: "wrap",
        gap: spacing.sm,
        paddingVertical: spacing.md
    },
    statistic: { flexGrow: 1, alignItems: "center" },
    value: { flexDirection: "row", alignItems: "center", gap: 6 }
});

export default DayStatistics;
