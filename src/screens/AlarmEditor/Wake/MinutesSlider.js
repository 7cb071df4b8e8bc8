import { StyleSheet, View } from "react-native";

import RangeSlider from "@/components/RangeSlider";
import Row from "@/components/Row";
import { describeMinutes } from "@/domain/alarmText";
import { spacing } from "@/theme/tokens";

const MinutesSlider = ({ icon, label, range, value, onChange }) => (
    <View>
        <Row icon={icon} label={label} value={describeMinutes(value)} />
        <View style={styles.slider}>
            <RangeSlider
                label={label}
                aria-valuetext={describeMinutes(value)}
                range={range}
                value={value}
                onChange={onChange}
            />
        </View>
    </View>
);

const styles = StyleSheet.create({
    slider: { flexDirection: "row", marginTop: -spacing.md, marginBottom: spacing.xs }
});

export default MinutesSlider;
