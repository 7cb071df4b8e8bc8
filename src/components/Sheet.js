import X from "lucide-react-native/icons/x";
import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useBackButton } from "@/hooks/useBackButton";
import { colors, sizes, spacing } from "@/theme/tokens";

import AppText from "./AppText";
import FadeInView from "./FadeInView";
import IconButton from "./IconButton";
import ScrollContent from "./ScrollContent";

/** A bottom sheet for Screen's `overlay`. It is not a native modal, which would cover the ringing screen. */
const Sheet = ({ title, onClose, children }) => {
    const insets = useSafeAreaInsets();
    useBackButton(onClose);

    return (
        <FadeInView
            style={[
                StyleSheet.absoluteFill,
                styles.scrim,
                { paddingTop: insets.top + spacing.md }
            ]}
        >
            <Pressable
                accessible={false}
                focusable={false}
                style={StyleSheet.absoluteFill}
                onPress={onClose}
            />
            <FadeInView
                role="dialog"
                aria-modal
                aria-label={title}
                onAccessibilityEscape={onClose}
                offsetY={spacing.xl}
                style={[styles.sheet, { paddingBottom: insets.bottom }]}
            >
                <View style={styles.header}>
                    <AppText role="heading" variant="title" style={styles.title}>
                        {title}
                    </AppText>
                    <IconButton label="Close" icon={X} onPress={onClose} />
                </View>
                <ScrollContent>{children}</ScrollContent>
            </FadeInView>
        </FadeInView>
    );
};

const styles = StyleSheet.create({
    scrim: {
        justifyContent: "flex-end",
        alignItems: "center",
        overflow: "hidden",
        backgroundColor: colors.scrim
    },
    sheet: {
        flexShrink: 1,
        width: "100%",
        maxWidth: sizes.contentWidth,
        borderTopLeftRadius: spacing.xl,
        borderTopRightRadius: spacing.xl,
        borderWidth: 1,
        borderBottomWidth: 0,
        borderColor: colors.divider,
        backgroundColor: colors.background
    },
    header: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        paddingHorizontal: spacing.screen,
        paddingVertical: spacing.lg
    },
    title: { flex: 1 }
});

export default Sheet;
