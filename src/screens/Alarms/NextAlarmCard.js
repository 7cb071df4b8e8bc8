import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "@/components/AppText";
import SceneryBackground from "@/components/Scenery/SceneryBackground";
import { describeTimeUntil } from "@/domain/ring/ringText";
import { selectNow } from "@/state/reducers/clockReducer";
import { selectTimeFormat } from "@/state/reducers/settingsReducer";
import { selectNextAlarmRing } from "@/state/selectors/ringSelectors";
import { PALETTES } from "@/theme/palettes";
import { radii, spacing } from "@/theme/tokens";

const NextAlarmCard = () => {
    const now = useSelector(selectNow);
    const timeFormat = useSelector(selectTimeFormat);
    const nextRing = useSelector(selectNextAlarmRing);

    return (
        <View accessible style={styles.card}>
            <SceneryBackground
                palette={nextRing ? PALETTES.dusk : PALETTES.night}
                horizon={0.72}
                sunX={0.83}
                sunDiameter={32}
            />
            <AppText variant="label">Next alarm</AppText>
            <AppText variant="headline">
                {nextRing
                    ? describeTimeUntil(nextRing.alarm.nextFireAt, now, timeFormat)
                    : "All alarms are off"}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    card: {
        gap: 2,
        paddingTop: spacing.lg,
        paddingHorizontal: spacing.screen,
        paddingBottom: 60,
        borderRadius: radii.card,
        overflow: "hidden"
    }
});

export default NextAlarmCard;
