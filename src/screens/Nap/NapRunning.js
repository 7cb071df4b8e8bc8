import { useIsFocused } from "expo-router";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import { Pressable, StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import AppText from "@/components/AppText";
import Button from "@/components/Button";
import FadeInView from "@/components/FadeInView";
import HeroLayout from "@/components/HeroLayout";
import Icon from "@/components/Icon";
import PermissionBanner from "@/components/PermissionBanner";
import SceneryBackground from "@/components/Scenery/SceneryBackground";
import Screen from "@/components/Screen";
import ScreenHeader from "@/components/ScreenHeader";
import { NAP_DURATION_MIN } from "@/domain/nap";
import { getRampStartAt, getRingAt, isActive } from "@/domain/ring/ringEvent";
import { describeSnooze } from "@/domain/ring/ringText";
import { useBrightness } from "@/hooks/useBrightness";
import { useIdleTimeout } from "@/hooks/useIdleTimeout";
import { useLayout } from "@/hooks/useLayout";
import { useServices } from "@/hooks/useServices";
import { selectNow } from "@/state/reducers/clockReducer";
import { alarmDeleted } from "@/state/reducers/scheduleReducer";
import { selectTimeFormat } from "@/state/reducers/settingsReducer";
import { PALETTES } from "@/theme/palettes";
import { colors, durations, spacing } from "@/theme/tokens";
import { formatTime } from "@/utils/format";
import { SECOND_MS, getMinutesUntil } from "@/utils/time";

import NapDial from "./NapDial";

const DIM_TIMEOUT_MS = 15 * SECOND_MS;
const DIMMED_BRIGHTNESS = 0.01;
const PORTRAIT_SCENERY = { horizon: 0.64, moon: { x: 0.8, y: 0.57 } };
const LANDSCAPE_SCENERY = { horizon: 0.66, moon: { x: 0.76, y: 0.3 } };

const NapRunning = ({ napRing }) => {
    const { alarm, ringEvent } = napRing;
    const dispatch = useDispatch();
    const { platform } = useServices();
    const { isLandscape } = useLayout();
    const now = useSelector(selectNow);
    const timeFormat = useSelector(selectTimeFormat);
    const isFocused = useIsFocused();
    const { isIdle, resetIdle } = useIdleTimeout({
        timeoutMs: DIM_TIMEOUT_MS,
        isEnabled: isFocused && !isActive(ringEvent)
    });
    useBrightness("nap", isIdle ? DIMMED_BRIGHTNESS : null);

    const remainingMin = Math.max(getMinutesUntil(getRingAt(ringEvent), now), 0);
    const totalMin = ringEvent.snoozeCount > 0 ? alarm.snoozeMin : NAP_DURATION_MIN;
    const statusText =
        ringEvent.state === "snoozed"
            ? describeSnooze(ringEvent, timeFormat)
            : `The light starts to rise at ${formatTime(getRampStartAt(napRing), timeFormat)}`;

    const hero = (
        <>
            <NapDial
                minuteCount={remainingMin}
                caption={remainingMin === 1 ? "minute left" : "minutes left"}
                progress={remainingMin / totalMin}
            />
            <View style={styles.wakeTime}>
                <Icon glyph={AlarmClock} color={colors.accent} />
                <AppText variant="button" color={colors.accent}>
                    {formatTime(getRingAt(ringEvent), timeFormat)}
                </AppText>
            </View>
        </>
    );

    const dimmer = (
        <FadeInView duration={durations.dimming} style={StyleSheet.absoluteFill}>
            <Pressable
                role="button"
                aria-label="Brighten the screen"
                onPress={resetIdle}
                style={styles.dimmer}
            />
        </FadeInView>
    );

    return (
        <Screen
            background={
                <SceneryBackground
                    palette={PALETTES.night}
                    {...(isLandscape ? LANDSCAPE_SCENERY : PORTRAIT_SCENERY)}
                />
            }
            overlay={isIdle && dimmer}
        >
            <ScreenHeader title="Power nap" />
            <HeroLayout hero={hero}>
                <PermissionBanner />
                <AppText variant="caption" align="center">
                    {statusText}
                </AppText>
                {platform === "ios" && (
                    <AppText
                        variant="caption"
                        align="center"
                        color={colors.textSecondary}
                    >
                        Keep Slowdawn open for the light and rising sound.
                    </AppText>
                )}
                <Button
                    variant="secondary"
                    label={ringEvent.snoozeCount > 0 ? "End nap" : "Cancel nap"}
                    onPress={() => dispatch(alarmDeleted(alarm.id))}
                />
            </HeroLayout>
        </Screen>
    );
};

const styles = StyleSheet.create({
    wakeTime: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        marginTop: spacing.sm
    },
    dimmer: { flex: 1, backgroundColor: "rgba(0, 0, 0, 0.4)" }
});

export default NapRunning;
