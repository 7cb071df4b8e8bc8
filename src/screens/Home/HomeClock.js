import { Pressable, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "@/components/AppText";
import TimeText, { getFittingFontSize } from "@/components/TimeText";
import { useLayout } from "@/hooks/useLayout";
import { selectNow } from "@/state/reducers/clockReducer";
import { selectTimeFormat } from "@/state/reducers/settingsReducer";
import { formatLongDate, formatTimeParts } from "@/utils/format";

import NextAlarmButton from "./NextAlarmButton";

const HomeClock = ({ onPress }) => {
    const { width, height, isLandscape } = useLayout();
    const now = useSelector(selectNow);
    const timeFormat = useSelector(selectTimeFormat);
    const timeParts = formatTimeParts(now, timeFormat);
    const fontSize = Math.min(
        getFittingFontSize(timeParts, width * (isLandscape ? 0.4 : 0.78)),
        height * (isLandscape ? 0.27 : 0.15)
    );

    return (
        <View style={styles.centered}>
            <Pressable
                role="button"
                accessibilityHint="Dims the clock"
                onPress={onPress}
                style={styles.centered}
            >
                <AppText variant={fontSize > 160 ? "title" : "body"} align="center">
                    {formatLongDate(now, timeFormat)}
                </AppText>
                <TimeText parts={timeParts} fontSize={fontSize} />
            </Pressable>
            <NextAlarmButton />
        </View>
    );
};

const styles = StyleSheet.create({ centered: { alignItems: "center" } });

export default HomeClock;
