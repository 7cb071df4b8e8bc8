import { ActivityIndicator, StyleSheet, View } from "react-native";

import AppText from "@/components/AppText";
import { colors, spacing } from "@/theme/tokens";

const LoadingState = ({ message }) => (
    <View style={styles.container}>
        <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} />
        <AppText aria-live="polite" align="center">
            {message}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    container: {
        height: "60%",
        justifyContent: "center",
        gap: spacing.lg,
        paddingHorizontal: spacing.screen
    }
});

export default LoadingState;
