import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "@/components/AppText";
import TimeText, { getFittingFontSize } from "@/components/TimeText";
import { useLayout } from "@/hooks/useLayout";
import { selectNow } from "@/state/reducers/clockReducer";
import { selectTimeFormat } from "@/state/reducers/settingsReducer";
import { colors } from "@/theme/tokens";
import { formatTimeParts } from "@/utils/format";

const Greeting = ({ dayPeriod }) => {
    const { width, height } = useLayout();
    const now = useSelector(selectNow);
    const timeFormat = useSelector(selectTimeFormat);
    const timeParts = formatTimeParts(now, timeFormat);

    return (
        <View style={[styles.greeting, { marginTop: height * 0.05 }]}>
            <AppText
                role="heading"
                variant="headline"
                align="center"
                color={colors.white}
            >
                Good {dayPeriod}
            </AppText>
            <TimeText
                parts={timeParts}
                fontSize={getFittingFontSize(timeParts, Math.min(width, height) * 0.64)}
                color={colors.white}
            />
        </View>
    );
};

const styles = StyleSheet.create({ greeting: { alignItems: "center" } });

export default Greeting;
