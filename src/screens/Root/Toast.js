import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { useDispatch } from "react-redux";

import AppText from "@/components/AppText";
import FadeInView from "@/components/FadeInView";
import Touchable from "@/components/Touchable";
import { toastHidden } from "@/state/reducers/toastReducer";
import { colors, sizes, spacing } from "@/theme/tokens";
import { SECOND_MS } from "@/utils/time";

const MESSAGE_TIMEOUT_MS = 4 * SECOND_MS;
const UNDO_TIMEOUT_MS = 8 * SECOND_MS;

const Toast = ({ toast }) => {
    const dispatch = useDispatch();

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timeoutId = setTimeout(
            () => dispatch(toastHidden()),
            toast.undoAction ? UNDO_TIMEOUT_MS : MESSAGE_TIMEOUT_MS
        );
        return () => clearTimeout(timeoutId);
    }, [dispatch, toast]);

    const handleUndo = () => {
        dispatch(toastHidden());
        dispatch(toast.undoAction);
    };

    return (
        <FadeInView
            offsetY={spacing.md}
            style={[styles.toast, !toast.undoAction && styles.passive]}
        >
            <AppText style={styles.message}>{toast.message}</AppText>
            {toast.undoAction && (
                <Touchable onPress={handleUndo} style={styles.undo}>
                    <AppText variant="button" color={colors.accent}>
                        Undo
                    </AppText>
                </Touchable>
            )}
        </FadeInView>
    );
};

const styles = StyleSheet.create({
    toast: {
        flexDirection: "row",
        alignItems: "center",
        alignSelf: "center",
        maxWidth: "100%",
        gap: spacing.screen,
        paddingHorizontal: spacing.screen,
        borderRadius: sizes.row / 2,
        backgroundColor: colors.track,
        boxShadow: "0 6px 24px rgba(0, 0, 0, 0.45)"
    },
    passive: { pointerEvents: "none" },
    message: { flexShrink: 1, paddingVertical: spacing.lg },
    undo: {
        justifyContent: "center",
        alignItems: "center",
        minWidth: sizes.touchTarget,
        minHeight: sizes.touchTarget
    }
});

export default Toast;
