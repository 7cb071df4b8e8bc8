import { useRouter } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import Sunrise from "lucide-react-native/icons/sunrise";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import AppText from "@/components/AppText";
import Button from "@/components/Button";
import Icon from "@/components/Icon";
import Touchable from "@/components/Touchable";
import { getRingAt } from "@/domain/ring/ringEvent";
import { describeTimeUntil } from "@/domain/ring/ringText";
import { selectNow } from "@/state/reducers/clockReducer";
import { selectTimeFormat } from "@/state/reducers/settingsReducer";
import { selectNextAlarmRing } from "@/state/selectors/ringSelectors";
import { colors, radii, sizes, spacing } from "@/theme/tokens";
import { formatTime } from "@/utils/format";

const NextAlarmButton = () => {
    const router = useRouter();
    const now = useSelector(selectNow);
    const timeFormat = useSelector(selectTimeFormat);
    const ring = useSelector(selectNextAlarmRing);

    if (!ring) {
        return (
            <Button
                isSmall
                icon={Plus}
                label="Set an alarm"
                onPress={() => router.navigate("/alarms/new")}
            />
        );
    }

    const ringAt = getRingAt(ring.ringEvent);
    const time = formatTime(ringAt, timeFormat);
    const timeUntil = describeTimeUntil(ringAt, now, timeFormat);

    return (
        <Touchable
            aria-label={`Next alarm ${time}, ${timeUntil}`}
            onPress={() => router.navigate("/alarms")}
            style={styles.button}
        >
            <Icon glyph={Sunrise} color={colors.accent} />
            <AppText variant="button" color={colors.accent}>
                {time}
            </AppText>
            <AppText>{timeUntil}</AppText>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignContent: "center",
        alignItems: "center",
        justifyContent: "center",
        columnGap: spacing.sm,
        maxWidth: "100%",
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.screen,
        paddingVertical: spacing.sm,
        borderRadius: radii.round,
        backgroundColor: colors.glass
    }
});

export default NextAlarmButton;
