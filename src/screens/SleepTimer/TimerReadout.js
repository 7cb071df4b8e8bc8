import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "@/components/AppText";
import { useLayout } from "@/hooks/useLayout";
import { selectTimeFormat } from "@/state/reducers/settingsReducer";
import { formatTime } from "@/utils/format";

const TimerReadout = ({ minuteCount, unitText, endAt }) => {
    const { height, isCompact } = useLayout();
    const timeFormat = useSelector(selectTimeFormat);
    const caption = `${unitText}, until ${formatTime(endAt, timeFormat)}`;
    const fontSize = isCompact ? 80 : Math.round(height * 0.14);

    return (
        <View
            accessible
            role="timer"
            aria-label={`${minuteCount} ${caption}`}
            style={[styles.readout, !isCompact && { marginTop: height * 0.03 }]}
        >
            <AppText variant="display" style={{ fontSize, lineHeight: fontSize * 1.1 }}>
                {minuteCount}
            </AppText>
            <AppText align="center" maxFontSizeMultiplier={1.4}>
                {caption}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({ readout: { alignItems: "center" } });

export default TimerReadout;
