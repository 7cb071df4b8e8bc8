import { StyleSheet } from "react-native";

import { colors, radii, sizes, spacing } from "@/theme/tokens";

import AppText from "../AppText";
import Icon from "../Icon";
import Touchable from "../Touchable";

/** A one-line button for Home. A long `title` is truncated, and `detail` stays whole. */
const PlaybackPill = ({ iconProps, title, detail, ...touchableProps }) => (
    <Touchable style={styles.pill} {...touchableProps}>
        <Icon {...iconProps} />
        <AppText variant="button" numberOfLines={1} style={styles.title}>
            {title}
        </AppText>
        {detail && <AppText variant="caption">{detail}</AppText>}
    </Touchable>
);

const styles = StyleSheet.create({
    pill: {
        flexDirection: "row",
        flexShrink: 1,
        alignItems: "center",
        gap: spacing.sm,
        maxWidth: "100%",
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.screen,
        borderRadius: radii.round,
        backgroundColor: colors.control
    },
    title: { flexShrink: 1, fontSize: 15 }
});

export default PlaybackPill;
