import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";

import { useGoBack } from "@/hooks/useGoBack";
import { spacing } from "@/theme/tokens";

import AppText from "./AppText";
import IconButton from "./IconButton";

/** `isModal` shows Close instead of Back. `onBack` defaults to leaving the route. `children` trail. */
const ScreenHeader = ({ title, isModal = false, onBack, children }) => {
    const goBack = useGoBack();

    return (
        <View style={styles.header}>
            <IconButton
                label={isModal ? "Close" : "Back"}
                icon={isModal ? X : ChevronLeft}
                onPress={onBack ?? goBack}
            />
            <View style={styles.title}>
                {Boolean(title) && (
                    <AppText role="heading" variant="title" numberOfLines={1}>
                        {title}
                    </AppText>
                )}
            </View>
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    header: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        paddingHorizontal: spacing.screen,
        paddingVertical: spacing.md
    },
    title: { flex: 1 }
});

export default ScreenHeader;
