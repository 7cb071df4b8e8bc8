import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Card from "@/components/Card";
import { formatTemperature } from "@/domain/weather/formatMeasurements";
import { getRowHour } from "@/domain/weather/hourlyRows";
import { selectTimeFormat, selectUnits } from "@/state/reducers/settingsReducer";
import { formatTimeOfDay } from "@/utils/format";

import ChartPlot from "./ChartPlot";
import { CHART_HEIGHT } from "./chartGeometry";

const TICK_HOURS = [2, 7, 12, 17, 22];

const HourlyChart = ({ forecast }) => {
    const units = useSelector(selectUnits);
    const timeFormat = useSelector(selectTimeFormat);
    const [width, setWidth] = useState(0);

    const ticks = forecast.rows
        .filter((row) => TICK_HOURS.includes(getRowHour(row)))
        .map((row) => ({
            hour: getRowHour(row),
            // "2:00 PM" becomes "2 PM"; "14:00" is unchanged.
            timeLabel: formatTimeOfDay(getRowHour(row) * 60, timeFormat).replace(
                ":00 ",
                " "
            ),
            temperatureLabel: formatTemperature(row.tempC, units)
        }));
    const tickDescriptions = ticks.map(
        ({ timeLabel, temperatureLabel }) => `${temperatureLabel} at ${timeLabel}`
    );

    return (
        <Card>
            <View
                accessible
                role="img"
                aria-label={`Hourly forecast: ${tickDescriptions.join(", ")}`}
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                style={styles.chart}
            >
                {width > 0 && (
                    <ChartPlot forecast={forecast} ticks={ticks} width={width} />
                )}
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT, overflow: "hidden" } });

export default HourlyChart;
