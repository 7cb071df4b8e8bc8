import Trash from "lucide-react-native/icons/trash";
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
const SwipeToDelete = ({ onDelete, children }) => (
    <ReanimatedSwipeable
        rightThreshold={DELETE_THRESHOLD}
        renderRightActions={renderUnderlay}
        onSwipeableOpen={() => onDelete()}
        containerStyle={styles.container}
    >
        {children}
    </ReanimatedSwipeable>
);

/** Returns the props that give the card's button a Delete action for screen readers. */
export const getDeleteActionProps = (onDelete) => ({
    accessibilityActions: [{ name: "delete", label: "Delete" }],
    onAccessibilityAction: () => onDelete()
});

const styles = StyleSheet.create({
    container: { borderRadius: radii.card },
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
