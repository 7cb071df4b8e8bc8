import Volume2 from "lucide-react-native/icons/volume-2";
import { StyleSheet, View } from "react-native";

import { colors, sizes, spacing } from "@/theme/tokens";
import { formatPercent } from "@/utils/format";

import AppText from "./AppText";
import Icon from "./Icon";
import VolumeSlider from "./VolumeSlider";

/** `volume` is in 0..1. */
const VolumeRow = ({ label = "Volume", volume, onChange }) => (
    <View style={styles.row}>
        <Icon glyph={Volume2} color={colors.textSecondary} />
        <VolumeSlider label={label} volume={volume} onChange={onChange} />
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
