import Volume2 from "lucide-react-native/icons/volume-2";
import { StyleSheet, View } from "react-native";

import { colors, sizes, spacing } from "@/theme/tokens";
import { formatPercent } from "@/utils/format";

import AppText from "./AppText";
import Icon from "./Icon";
import RangeSlider from "./RangeSlider";

const PERCENT_RANGE = { minimum: 0, maximum: 100 };

/** `volume` is in 0..1. */
const VolumeRow = ({ label = "Volume", volume, onChange }) => (
    <View style={styles.row}>
        <Icon glyph={Volume2} color={colors.textSecondary} />
        <RangeSlider
            label={label}
            range={PERCENT_RANGE}
            value={Math.round(volume * 100)}
            onChange={(percent) => onChange(percent / 100)}
        />
        <AppText align="right" color={colors.textSecondary} style={styles.value}>
            {formatPercent(volume)}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        minHeight: sizes.row
    },
    value: { minWidth: 40 }
});

export default VolumeRow;
