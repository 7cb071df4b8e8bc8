import Info from "lucide-react-native/icons/info";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "@/components/AppText";
import Icon from "@/components/Icon";
import {
    FALLBACK_SOUND_NAME,
    describeFallbackReason
} from "@/domain/sounds/fallbackText";
import { selectActiveFallbackReason } from "@/state/selectors/soundSelectors";
import { radii, spacing } from "@/theme/tokens";

/** Renders nothing unless the fallback sound is playing. */
const FallbackNotice = ({ ringColors }) => {
    const fallbackReason = useSelector(selectActiveFallbackReason);
    if (!fallbackReason) return null;

    return (
        <View role="alert" style={[styles.notice, { backgroundColor: ringColors.track }]}>
            <Icon glyph={Info} color={ringColors.onTrack} />
            <AppText
                variant="caption"
                color={ringColors.onTrack}
                maxFontSizeMultiplier={1.4}
                style={styles.message}
            >
                {`${describeFallbackReason(fallbackReason)}\nPlaying ${FALLBACK_SOUND_NAME} instead.`}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    notice: {
        flexDirection: "row",
        alignItems: "center",
        alignSelf: "center",
        maxWidth: "100%",
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderRadius: radii.field
    },
    message: { flexShrink: 1 }
});

export default FallbackNotice;
