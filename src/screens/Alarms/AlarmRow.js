import { useRouter } from "expo-router";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import AppText from "@/components/AppText";
import Button from "@/components/Button";
import SwipeToDelete, { getDeleteActionProps } from "@/components/SwipeToDelete";
import TimeText from "@/components/TimeText";
import Toggle from "@/components/Toggle";
import Touchable from "@/components/Touchable";
import { getDisplayLabel } from "@/domain/alarm";
import { describeRepeat } from "@/domain/alarmText";
import { ringAnswered } from "@/state/reducers/scheduleReducer";
import { selectTimeFormat } from "@/state/reducers/settingsReducer";
import { deleteAlarm } from "@/state/thunks/alarmThunks";
import { colors, radii, spacing } from "@/theme/tokens";
import { formatTimeOfDayParts, joinTimeParts } from "@/utils/format";

import Badge from "./Badge";
import { useAlarmStatus } from "./useAlarmStatus";

const AlarmRow = ({ alarm, onSwitch }) => {
    const dispatch = useDispatch();
    const router = useRouter();
    const timeFormat = useSelector(selectTimeFormat);
    const { nextDates, badges, snoozedEvent } = useAlarmStatus(alarm);
    const timeParts = formatTimeOfDayParts(alarm.timeMinutes, timeFormat);
    const time = joinTimeParts(timeParts);
    const summary = [alarm.label, describeRepeat(alarm.repeat)]
        .filter(Boolean)
        .join(" · ");
    const spokenTexts = [time, summary, nextDates, ...badges.map(({ text }) => text)];

    const handleDelete = () => dispatch(deleteAlarm(alarm));
    const dismissSnooze = () =>
        dispatch(ringAnswered({ actionId: "dismiss", ringEventIds: [snoozedEvent.id] }));

    return (
        <SwipeToDelete onDelete={handleDelete}>
            <View style={styles.card}>
                <Touchable
                    aria-label={spokenTexts.filter(Boolean).join(", ")}
                    onPress={() => router.navigate(`/alarms/${alarm.id}`)}
                    style={styles.details}
                    {...getDeleteActionProps(handleDelete)}
                >
                    <TimeText
                        parts={timeParts}
                        fontSize={48}
                        color={alarm.enabled ? colors.text : colors.textSecondary}
                    />
                    <AppText
                        variant="caption"
                        color={alarm.enabled ? colors.text : colors.textSecondary}
                    >
                        {summary}
                    </AppText>
                    {nextDates && (
                        <AppText variant="caption" color={colors.textSecondary}>
                            {nextDates}
                        </AppText>
                    )}
                    {badges.map((badge) => (
                        <Badge key={badge.text} {...badge} />
                    ))}
                </Touchable>
                <View style={styles.toggle}>
                    <Toggle
                        label={`${getDisplayLabel(alarm)} at ${time}`}
                        isOn={alarm.enabled}
                        onChange={(enabled) => onSwitch(alarm.id, enabled)}
                    />
                </View>
                {snoozedEvent && (
                    <Button
                        isSmall
                        variant="secondary"
                        label="Dismiss"
                        onPress={dismissSnooze}
                        style={styles.dismiss}
                    />
                )}
            </View>
        </SwipeToDelete>
    );
};

const styles = StyleSheet.create({
    card: { borderRadius: radii.card, backgroundColor: colors.surface },
    details: {
        alignItems: "flex-start",
        gap: 2,
        paddingTop: spacing.md,
        paddingHorizontal: spacing.screen,
        paddingBottom: spacing.lg
    },
    toggle: { position: "absolute", top: spacing.lg, right: spacing.screen },
    dismiss: { margin: spacing.lg, marginTop: 0 }
});

export default memo(AlarmRow);
