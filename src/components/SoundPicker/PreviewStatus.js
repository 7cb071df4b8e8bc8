import { ActivityIndicator, StyleSheet, View } from "react-native";

import { describeFallbackReason } from "@/domain/sounds/fallbackText";
import { colors, spacing } from "@/theme/tokens";

import AppText from "../AppText";
import PlayingBars from "./PlayingBars";

/** Shows useSoundPreview's `status` and `errorCode`, or `idleText`. */
const PreviewStatus = ({ preview: { status, errorCode }, idleText }) => {
    const { text, color } = {
        idle: { text: idleText, color: colors.textSecondary },
        connecting: { text: "Connecting…", color: colors.info },
        playing: { text: "Playing", color: colors.success },
        failed: { text: describeFallbackReason(errorCode), color: colors.errorText }
    }[status];

    return (
        <View aria-live="polite" style={styles.status}>
            {status === "connecting" && <ActivityIndicator aria-hidden color={color} />}
            {status === "playing" && <PlayingBars color={color} />}
            <AppText variant="caption" color={color} style={styles.text}>
                {text}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    status: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        minHeight: 20
    },
    text: { flexShrink: 1 }
});

export default PreviewStatus;
