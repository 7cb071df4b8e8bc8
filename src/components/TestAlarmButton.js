import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { getDeniedPermission } from "@/domain/permissions";
import { createTestAlarm } from "@/domain/testAlarm";
import { useSecondClock } from "@/hooks/useSecondClock";
import { selectPermissions } from "@/state/reducers/deviceReducer";
import { alarmDeleted } from "@/state/reducers/scheduleReducer";
import { selectNextAlarmRing, selectRingEvents } from "@/state/selectors/ringSelectors";
import { startFixedAlarm } from "@/state/thunks/fixedAlarmThunks";
import { colors, spacing } from "@/theme/tokens";
import { SECOND_MS } from "@/utils/time";

import AppText from "./AppText";
import Button from "./Button";

const selectScheduledTestEvent = (state) =>
    selectRingEvents(state).find(
        (ringEvent) => ringEvent.kind === "test" && ringEvent.state === "scheduled"
    );

const TestAlarmCountdown = ({ ringEvent }) => {
    const dispatch = useDispatch();
    const now = useSecondClock();
    const remainingSeconds = Math.ceil((ringEvent.scheduledAt - now) / SECOND_MS);

    return (
        <View style={styles.countdown}>
            <View style={styles.texts}>
                <AppText role="timer" variant="button" color={colors.accent}>
                    Rings in {remainingSeconds} s
                </AppText>
                <AppText variant="caption">Lock your phone now.</AppText>
            </View>
            <Button
                isSmall
                variant="secondary"
                label="Cancel"
                onPress={() => dispatch(alarmDeleted(ringEvent.alarmId))}
            />
        </View>
    );
};

/** `runAfterPrimer` comes from the screen's usePermissionPrimer. */
const TestAlarmButton = ({ runAfterPrimer }) => {
    const dispatch = useDispatch();
    const testEvent = useSelector(selectScheduledTestEvent);
    const nextAlarm = useSelector(selectNextAlarmRing)?.alarm;
    const isBlocked = getDeniedPermission(useSelector(selectPermissions)) !== null;

    const startTestAlarm = () =>
        dispatch(
            startFixedAlarm((options) => createTestAlarm({ ...options, nextAlarm }))
        );

    if (testEvent) return <TestAlarmCountdown ringEvent={testEvent} />;
    return (
        <Button
            isSmall
            variant="secondary"
            label="Ring a test alarm"
            disabled={isBlocked}
            onPress={() => runAfterPrimer(startTestAlarm)}
        />
    );
};

const styles = StyleSheet.create({
    countdown: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    texts: { flex: 1 }
});

export default TestAlarmButton;
