import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "@/components/AppText";
import SceneryBackground from "@/components/Scenery/SceneryBackground";
import { describeTimeUntil } from "@/domain/ring/ringText";
import { useLayout } from "@/hooks/useLayout";
import { selectNow } from "@/state/reducers/clockReducer";
import { selectTimeFormat } from "@/state/reducers/settingsReducer";
import { selectNextAlarmRing } from "@/state/selectors/ringSelectors";
import { PALETTES } from "@/theme/palettes";
import { colors, radii, spacing } from "@/theme/tokens";

// The near ridge takes the card colour, which separates it from the screen background.
const [DUSK_PALETTE, NIGHT_PALETTE] = [PALETTES.dusk, PALETTES.night].map((palette) => ({
    ...palette,
    ridges: [palette.ridges[0], colors.surface]
}));

const NextAlarmCard = () => {
    const { isLandscape } = useLayout();
    const now = useSelector(selectNow);
    const timeFormat = useSelector(selectTimeFormat);
    const nextRing = useSelector(selectNextAlarmRing);

    return (
        <View accessible style={styles.card}>
            <SceneryBackground
                palette={nextRing ? DUSK_PALETTE : NIGHT_PALETTE}
                horizon={isLandscape ? 0.6 : 0.72}
                sunX={0.8}
                sunDiameter={isLandscape ? 52 : 32}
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
        flexGrow: 1,
        gap: 2,
        paddingTop: spacing.lg,
        paddingHorizontal: spacing.screen,
        paddingBottom: 60,
        borderRadius: radii.card,
        overflow: "hidden"
    }
});

export default NextAlarmCard;
