import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { colors } from "@/theme/tokens";

/**
 * The frame of a screen: a full-bleed `background`, `children` inside the safe area and
 * above the keyboard, and an `overlay` (a Sheet) that hides `children` from screen readers.
 */
const Screen = ({ background, overlay, children, style }) => (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, style]}>
        <View style={styles.fill}>
            {background}
            <View collapsable={false} aria-hidden={Boolean(overlay)} style={styles.fill}>
                <SafeAreaView style={styles.fill}>{children}</SafeAreaView>
            </View>
            {overlay}
        </View>
    </KeyboardAvoidingView>
);

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 }
});

export default Screen;
