import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "@/theme/tokens";

/** A surface with a divider between each pair of children. */
const Card = ({ children, style }) => (
    <View style={[styles.card, style]}>
        {Children.toArray(children).map((child, index) => (
            <Fragment key={child.key}>
                {index > 0 && <View style={styles.divider} />}
                {child}
            </Fragment>
        ))}
    </View>
);

const styles = StyleSheet.create({
    card: {
        paddingHorizontal: spacing.lg,
        borderRadius: radii.card,
        backgroundColor: colors.surface
    },
    divider: { height: 1, backgroundColor: colors.divider }
});

export default Card;
