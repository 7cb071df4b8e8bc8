import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { colors, radii, spacing } from "@/theme/tokens";

import AppText from "./AppText";
import Icon from "./Icon";

const DELETE_THRESHOLD = 120;

const renderUnderlay = () => (
    <View aria-hidden style={styles.underlay}>
        <Icon glyph={Trash} color={colors.white} />
        <AppText variant="button" color={colors.white}>
            Delete
        </AppText>
    </View>
);

/** Calls `onDelete` once the card in `children` has been swiped off to the left. */
const SwipeToDelete = ({ onDelete, children }) => {
    // The release that ends a swipe must not also press the card.
    const [isSwiping, setIsSwiping] = useState(false);

    return (
        <ReanimatedSwipeable
            rightThreshold={DELETE_THRESHOLD}
            renderRightActions={renderUnderlay}
            onSwipeableOpenStartDrag={() => setIsSwiping(true)}
            onSwipeableWillClose={() => setIsSwiping(false)}
            onSwipeableOpen={() => onDelete()}
            containerStyle={styles.container}
        >
            <View style={isSwiping && styles.inert}>{children}</View>
        </ReanimatedSwipeable>
    );
};

/** Returns the props that give the card's button a Delete action for screen readers. */
export const getDeleteActionProps = (onDelete) => ({
    accessibilityActions: [{ name: "delete", label: "Delete" }],
    onAccessibilityAction: () => onDelete()
});

const styles = StyleSheet.create({
    container: { borderRadius: radii.card },
    inert: { pointerEvents: "none" },
    underlay: {
        flex: 1,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "flex-end",
        gap: spacing.sm,
        paddingHorizontal: spacing.screen,
        backgroundColor: colors.errorBanner
    }
});

export default SwipeToDelete;
