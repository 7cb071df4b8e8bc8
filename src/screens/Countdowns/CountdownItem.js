import { useRouter } from "expo-router";
import Share2 from "lucide-react-native/icons/share-2";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";

import AppText from "@/components/AppText";
import CountdownCard from "@/components/Countdown/CountdownCard";
import Icon from "@/components/Icon";
import SwipeToDelete, { getDeleteActionProps } from "@/components/SwipeToDelete";
import Touchable from "@/components/Touchable";
import { useCountdownText } from "@/hooks/useCountdownText";
import { useLayout } from "@/hooks/useLayout";
import { deleteCountdown } from "@/state/thunks/countdownThunks";
import { applyAlpha } from "@/theme/colorMath";
import { colors, radii, spacing } from "@/theme/tokens";

// The card's own text ignores the system font size, so a caption repeats it from this scale on.
const CAPTION_FONT_SCALE = 1.25;

const CountdownItem = ({ countdown, width, onShare }) => {
    const dispatch = useDispatch();
    const router = useRouter();
    const { fontScale } = useLayout();
    const { remaining, target } = useCountdownText(countdown);
    const textLines = [countdown.title, remaining, target];
    const handleDelete = () => dispatch(deleteCountdown(countdown));

    return (
        <SwipeToDelete onDelete={handleDelete}>
            <View style={[styles.item, { width }]}>
                <Touchable
                    aria-label={textLines.join(", ")}
                    onPress={() => router.navigate(`/countdowns/${countdown.id}`)}
                    {...getDeleteActionProps(handleDelete)}
                >
                    <CountdownCard countdown={countdown} width={width} />
                    {fontScale >= CAPTION_FONT_SCALE && (
                        <AppText style={styles.caption}>{textLines.join("\n")}</AppText>
                    )}
                </Touchable>
                <Touchable
                    aria-label={`Share ${countdown.title}`}
                    onPress={() => onShare(countdown)}
                    style={styles.shareButton}
                >
                    <View style={styles.shareIcon}>
                        <Icon glyph={Share2} size={18} color={colors.white} />
                    </View>
                </Touchable>
            </View>
        </SwipeToDelete>
    );
};

const styles = StyleSheet.create({
    item: { borderRadius: radii.card, backgroundColor: colors.surface },
    caption: { padding: spacing.lg },
    shareButton: { position: "absolute", top: 0, right: 0, padding: spacing.md },
    shareIcon: {
        padding: spacing.sm,
        borderRadius: radii.round,
        backgroundColor: applyAlpha(colors.background, 0.5)
    }
});

export default CountdownItem;
