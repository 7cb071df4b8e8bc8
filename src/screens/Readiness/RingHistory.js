import AlarmClockCheck from "lucide-react-native/icons/alarm-clock-check";
import AlarmClockOff from "lucide-react-native/icons/alarm-clock-off";
import History from "lucide-react-native/icons/history";
import { useSelector } from "react-redux";

import Card from "@/components/Card";
import Row from "@/components/Row";
import { getDisplayLabel } from "@/domain/alarm";
import { isFinished } from "@/domain/ring/ringEvent";
import {
    FALLBACK_SOUND_NAME,
    describeFallbackReason
} from "@/domain/sounds/fallbackText";
import { selectTimeFormat } from "@/state/reducers/settingsReducer";
import { selectRingEvents } from "@/state/selectors/ringSelectors";
import { colors } from "@/theme/tokens";
import { formatCount, formatShortDate, formatTime } from "@/utils/format";

const MAX_ROW_COUNT = 10;
const FALLBACK_TEXT = `${FALLBACK_SOUND_NAME} played instead.`;

const OUTCOME_ROW_PROPS = {
    dismissed: { icon: AlarmClockCheck, iconColor: colors.success, value: "Dismissed" },
    missed: { icon: AlarmClockOff, iconColor: colors.errorText, value: "Missed" }
};

const describeRingEvent = (ringEvent, timeFormat) => {
    const { scheduledAt, snoozeCount, fallbackReason } = ringEvent;
    const summary = [
        formatShortDate(scheduledAt, timeFormat),
        formatTime(scheduledAt, timeFormat),
        snoozeCount > 0 && formatCount(snoozeCount, "snooze")
    ]
        .filter(Boolean)
        .join(" · ");

    return fallbackReason
        ? `${summary}\n${describeFallbackReason(fallbackReason)} ${FALLBACK_TEXT}`
        : summary;
};

const RingHistory = () => {
    const { use24h } = useSelector(selectTimeFormat);
    const recentEvents = useSelector(selectRingEvents)
        .filter(isFinished)
        .slice(-MAX_ROW_COUNT)
        .reverse();

    return (
        <Card>
            {recentEvents.length === 0 && (
                <Row
                    icon={History}
                    label="Nothing has rung yet"
                    description="Ring a test alarm to see it here."
                />
            )}
            {recentEvents.map((ringEvent) => (
                <Row
                    key={ringEvent.id}
                    {...OUTCOME_ROW_PROPS[ringEvent.state]}
                    label={getDisplayLabel(ringEvent)}
                    description={describeRingEvent(ringEvent, {
                        timeZone: ringEvent.timeZone,
                        use24h
                    })}
                />
            ))}
        </Card>
    );
};

export default RingHistory;
