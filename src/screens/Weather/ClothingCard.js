import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "@/components/AppText";
import Card from "@/components/Card";
import Icon from "@/components/Icon";
import SectionTitle from "@/components/SectionTitle";
import { CLOTHING_ICONS } from "@/components/Weather/clothingIcons";
import { describeClothing } from "@/domain/weather/weatherText";
import { useLayout } from "@/hooks/useLayout";
import { selectUnits } from "@/state/reducers/settingsReducer";
import { colors, spacing } from "@/theme/tokens";

const MIN_ITEM_WIDTH = 86;

const ClothingCard = ({ forecast }) => {
    const { fontScale } = useLayout();
    const units = useSelector(selectUnits);

    const renderItem = ({ id, name, reason }) => (
        <View
            key={id}
            accessible
            role="img"
            aria-label={`${name}, ${reason}`}
            style={[styles.item, { flexBasis: MIN_ITEM_WIDTH * fontScale }]}
        >
            <Icon glyph={CLOTHING_ICONS[id]} size={56} color={colors.accent} />
            <AppText align="center" style={styles.name}>
                {name}
            </AppText>
            <AppText variant="caption" align="center" color={colors.textSecondary}>
                {reason}
            </AppText>
        </View>
    );

    return (
        <Card>
            <View style={styles.content}>
                <SectionTitle>What to wear</SectionTitle>
                <View style={styles.items}>
                    {describeClothing(forecast, units).map(renderItem)}
                </View>
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    content: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.lg },
    // The items extend over the card's padding, so that three fit on the smallest phone.
    items: {
        flexDirection: "row",
        flexWrap: "wrap",
        rowGap: spacing.lg,
        marginHorizontal: -spacing.lg
    },
    item: { flexGrow: 1, alignItems: "center" },
    name: { marginTop: spacing.xs, fontSize: 15 }
});

export default ClothingCard;
