import AlarmClock from "lucide-react-native/icons/alarm-clock";
import SkipForward from "lucide-react-native/icons/skip-forward";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useSelector } from "react-redux";

import { PLAN_ICONS } from "@/components/planIcons";
import { describeNextDates } from "@/domain/alarmText";
import { isSkipPending } from "@/domain/edits/skipEdits";
import { getNextOccurrences } from "@/domain/occurrences";
import { getPlanName } from "@/domain/planText";
import { describeSnooze } from "@/domain/ring/ringText";
import { FALLBACK_SOUND_NAME } from "@/domain/sounds/fallbackText";
import { selectTimeFormat } from "@/state/reducers/settingsReducer";
import {
    selectAdjustPlan,
    selectClock,
    selectSnoozedEvent
} from "@/state/selectors/alarmSelectors";
import { selectIsSoundMissing } from "@/state/selectors/soundSelectors";
import { colors } from "@/theme/tokens";
import { formatShortDate, formatTime } from "@/utils/format";

/** Returns what a list row shows below its summary: `{ nextDates, badges, snoozedEvent }`. */
export const useAlarmStatus = (alarm) => {
    const timeFormat = useSelector(selectTimeFormat);
    const adjustPlan = useSelector((state) => selectAdjustPlan(state, alarm));
    const snoozedEvent = useSelector((state) => selectSnoozedEvent(state, alarm.id));
    const isSkipped = useSelector((state) =>
        isSkipPending({ alarm, adjustPlan }, selectClock(state))
    );
    const isSoundMissing = useSelector((state) =>
        selectIsSoundMissing(state, alarm.soundId)
    );
    const { nextFireAt } = alarm;
    const isScheduled = alarm.enabled && !snoozedEvent;

    const getNextDates = () => {
        const laterOccurrences = getNextOccurrences({
            alarm,
            adjustPlan,
            now: nextFireAt,
            timeZone: timeFormat.timeZone,
            // The summary of a weekdays rule already names its later dates.
            occurrenceCount: alarm.repeat.type === "weekdays" ? 0 : 1
        });
        return describeNextDates(
            [{ fireAt: nextFireAt }, ...laterOccurrences],
            timeFormat
        );
    };

    const badges = [
        snoozedEvent && {
            icon: AlarmClock,
            color: colors.accent,
            text: describeSnooze(snoozedEvent, timeFormat)
        },
        isSkipped && {
            icon: SkipForward,
            text: isScheduled
                ? `Skipped next · rings ${formatShortDate(nextFireAt, timeFormat)}`
                : "Skipped next"
        },
        adjustPlan && {
            icon: PLAN_ICONS[adjustPlan.kind],
            text: isScheduled
                ? `${getPlanName(adjustPlan)} · next at ${formatTime(nextFireAt, timeFormat)}`
                : getPlanName(adjustPlan)
        },
        isSoundMissing && {
            icon: TriangleAlert,
            color: colors.errorText,
            text: `Sound missing · plays ${FALLBACK_SOUND_NAME}`
        }
    ].filter(Boolean);

    return {
        nextDates: isScheduled && !isSkipped ? getNextDates() : null,
        badges,
        snoozedEvent
    };
};
