import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import { colors, radii, spacing } from "@/theme/tokens";

import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";
import { getSoundIcon } from "./soundIcons";

const TILE_GAP = 10;
// Above this scale a long name no longer fits a third of a phone's width.
const MAX_THREE_COLUMN_FONT_SCALE = 1.15;

/**
 * Tiles for `sounds`, each `{ id, name, color }`. `role` is "radio" or "checkbox".
 * Calls `onPress(soundId)`.
 */
const SoundTileGrid = ({ sounds, selectedIds, role, onPress }) => {
    const { fontScale } = useLayout();
    const width = fontScale > MAX_THREE_COLUMN_FONT_SCALE ? "50%" : "33.33%";

    const renderTile = ({ id, name, color }) => {
        const isSelected = selectedIds.includes(id);
        const contentColor = isSelected ? colors.white : colors.text;

        return (
            <View key={id} style={[styles.cell, { width }]}>
                <Touchable
                    role={role}
                    aria-label={name}
                    aria-checked={isSelected}
                    onPress={() => onPress(id)}
                    style={styles.tile}
                >
                    {isSelected && (
                        <>
                            <LinearGradient
                                colors={[color, colors.surface]}
                                start={{ x: 0.3, y: 0 }}
                                end={{ x: 0.7, y: 1 }}
                                style={StyleSheet.absoluteFill}
                            />
                            <View style={[StyleSheet.absoluteFill, styles.outline]} />
                        </>
                    )}
                    <Icon glyph={getSoundIcon(id)} size={32} color={contentColor} />
                    <View style={styles.name}>
                        <AppText
                            variant="caption"
                            align="center"
                            color={contentColor}
                            numberOfLines={2}
                        >
                            {name}
                        </AppText>
                    </View>
                </Touchable>
            </View>
        );
    };

    return (
        <View
            role={role === "radio" ? "radiogroup" : "group"}
            aria-label="Sounds"
            style={styles.grid}
        >
            {sounds.map(renderTile)}
        </View>
    );
};

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", margin: -TILE_GAP / 2 },
    cell: { padding: TILE_GAP / 2 },
    tile: {
        flexGrow: 1,
        alignItems: "center",
        gap: spacing.xs,
        minHeight: 88,
        paddingTop: spacing.lg,
        paddingBottom: spacing.md,
        paddingHorizontal: spacing.xs,
        overflow: "hidden",
        borderRadius: radii.card,
        backgroundColor: colors.surface
    },
    name: { flexGrow: 1, justifyContent: "center" },
    outline: { borderWidth: 1.5, borderColor: colors.accent, borderRadius: radii.card }
});

export default SoundTileGrid;
