import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "@/components/AppText";
import Icon from "@/components/Icon";
import { CLOTHING_ICONS } from "@/components/Weather/clothingIcons";
import { describeClothing } from "@/domain/weather/weatherText";
import { useLayout } from "@/hooks/useLayout";
import { selectUnits } from "@/state/reducers/settingsReducer";
import { colors, radii, spacing } from "@/theme/tokens";

const MIN_TILE_WIDTH = 96;

const ClothingGrid = ({ forecast }) => {
    const { fontScale } = useLayout();
    const items = describeClothing(forecast, useSelector(selectUnits));
    // Four tiles form two rows of two; other counts fill rows of three.
    const tileSize = {
        flexBasis: items.length === 4 ? "40%" : "28%",
        minWidth: MIN_TILE_WIDTH * fontScale
    };

    return (
        <View style={styles.grid}>
            {items.map(({ id, name, reason }) => (
                <View
                    key={id}
                    accessible
                    role="img"
                    aria-label={`${name}, ${reason}`}
                    style={[styles.tile, tileSize]}
                >
                    <Icon glyph={CLOTHING_ICONS[id]} size={52} color={colors.accent} />
                    <AppText align="center" style={styles.name}>
                        {name}
                    </AppText>
                    <AppText
                        variant="caption"
                        align="center"
                        color={colors.textSecondary}
                    >
                        {reason}
                    </AppText>
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
    tile: {
        flexGrow: 1,
        alignItems: "center",
        paddingVertical: spacing.md,
        borderRadius: radii.card,
        backgroundColor: colors.surface
    },
    name: { marginTop: spacing.xs }
});

export default ClothingGrid;
