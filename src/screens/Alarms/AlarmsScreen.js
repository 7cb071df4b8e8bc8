import { useRouter } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import Sunrise from "lucide-react-native/icons/sunrise";
import { useCallback } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import EmptyState from "@/components/EmptyState";
import IconButton from "@/components/IconButton";
import PermissionBanner, {
    selectHasPermissionBanner
} from "@/components/PermissionBanner";
import SceneryBackground from "@/components/Scenery/SceneryBackground";
import Screen from "@/components/Screen";
import ScreenHeader from "@/components/ScreenHeader";
import { listContentStyle } from "@/components/ScrollContent";
import SplitLayout from "@/components/SplitLayout";
import { useLayout } from "@/hooks/useLayout";
import { usePermissionPrimer } from "@/hooks/usePermissionPrimer";
import { selectListedAlarms } from "@/state/selectors/alarmSelectors";
import { setAlarmEnabled } from "@/state/thunks/alarmThunks";
import { PALETTES } from "@/theme/palettes";
import { spacing } from "@/theme/tokens";

import AlarmRow from "./AlarmRow";
import NextAlarmCard from "./NextAlarmCard";

// Lets the last row scroll clear of a toast.
const LIST_BOTTOM_PADDING = 88;

const AlarmsScreen = () => {
    const dispatch = useDispatch();
    const router = useRouter();
    const { isCompact, isLandscape } = useLayout();
    const alarms = useSelector(selectListedAlarms);
    const hasBanner = useSelector(selectHasPermissionBanner);
    const { runAfterPrimer, primerSheet } = usePermissionPrimer();
    const isEmpty = alarms.length === 0;
    const addAlarm = () => router.navigate("/alarms/new");

    const handleSwitch = useCallback(
        (alarmId, enabled) => {
            const switchAlarm = () => dispatch(setAlarmEnabled({ alarmId, enabled }));
            if (enabled) runAfterPrimer(switchAlarm);
            else switchAlarm();
        },
        [dispatch, runAfterPrimer]
    );

    const nextAlarmCard = !isEmpty && <NextAlarmCard />;
    const listHeader = (hasBanner || !isLandscape) && (
        <>
            <PermissionBanner />
            {!isLandscape && nextAlarmCard}
        </>
    );

    return (
        <Screen
            background={
                isEmpty && (
                    <SceneryBackground
                        palette={PALETTES.night}
                        horizon={isCompact ? 0.76 : 0.68}
                    />
                )
            }
            overlay={primerSheet}
        >
            <ScreenHeader title="Alarms">
                <IconButton
                    label="New alarm"
                    icon={Plus}
                    variant="primary"
                    onPress={addAlarm}
                />
            </ScreenHeader>
            <SplitLayout sidebar={isLandscape && nextAlarmCard}>
                <FlatList
                    data={alarms}
                    renderItem={({ item }) => (
                        <AlarmRow alarm={item} onSwitch={handleSwitch} />
                    )}
                    windowSize={5}
                    indicatorStyle="white"
                    contentContainerStyle={[listContentStyle, !isEmpty && styles.rows]}
                    ListHeaderComponentStyle={styles.header}
                    ListHeaderComponent={listHeader}
                    ListEmptyComponent={
                        <EmptyState
                            icon={Sunrise}
                            title="No alarms yet"
                            message="Set a time and wake to a slow sunrise."
                            action={{
                                label: "Add alarm",
                                icon: Plus,
                                isSmall: isCompact,
                                onPress: addAlarm
                            }}
                        />
                    }
                />
            </SplitLayout>
        </Screen>
    );
};

const styles = StyleSheet.create({
    header: { gap: spacing.md },
    rows: { paddingBottom: LIST_BOTTOM_PADDING }
});

export default AlarmsScreen;
