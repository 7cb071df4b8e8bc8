import { Image } from "expo-image";
import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/AppText";
import Icon from "@/components/Icon";
import Touchable from "@/components/Touchable";
import { getCardHeight } from "@/domain/countdowns/cardLayout";
import { colors, radii, spacing } from "@/theme/tokens";

const DesignTile = ({ design, width, isSelected, onSelect }) => (
    <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(design.id)}
        style={[styles.tile, { width, height: getCardHeight(width) }]}
    >
        <Image
            source={design.source}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
        />
        <AppText
            variant="label"
            color={design.textColor}
            maxFontSizeMultiplier={1.2}
            style={styles.name}
        >
            {design.name}
        </AppText>
        {isSelected && (
            <View style={[StyleSheet.absoluteFill, styles.selection]}>
                <View style={styles.checkMark}>
                    <Icon glyph={Check} size={16} color={colors.accent} />
                </View>
            </View>
        )}
    </Touchable>
);

const styles = StyleSheet.create({
    tile: {
        overflow: "hidden",
        borderRadius: radii.field,
        backgroundColor: colors.surface
    },
    name: { width: "58%", margin: spacing.md, marginTop: spacing.sm },
    selection: {
        alignItems: "flex-end",
        padding: spacing.xs,
        borderWidth: 3,
        borderColor: colors.accent,
        borderRadius: radii.field
    },
    checkMark: {
        padding: spacing.xs,
        borderRadius: radii.round,
        backgroundColor: colors.background
    }
});

export default DesignTile;
