import AlarmClockOff from "lucide-react-native/icons/alarm-clock-off";
import { useDispatch, useSelector } from "react-redux";

import Banner from "@/components/Banner";
import { getDisplayLabel } from "@/domain/alarm";
import { missesAcknowledged } from "@/state/reducers/scheduleReducer";
import { selectTimeFormat } from "@/state/reducers/settingsReducer";
import { formatShortDate, formatTime } from "@/utils/format";

/** Names the last of `missedEvents` and counts the others. OK acknowledges them all. */
const MissedNotice = ({ missedEvents }) => {
    const dispatch = useDispatch();
    const timeFormat = useSelector(selectTimeFormat);
    const latestEvent = missedEvents.at(-1);
    const earlierCount = missedEvents.length - 1;
    const details = [
        getDisplayLabel(latestEvent),
        formatShortDate(latestEvent.scheduledAt, timeFormat),
        earlierCount > 0 && `and ${earlierCount} earlier`
    ];

    return (
        <Banner
            tone="notice"
            icon={AlarmClockOff}
            title={`Missed at ${formatTime(latestEvent.scheduledAt, timeFormat)}`}
            message={details.filter(Boolean).join(" · ")}
            action={{ label: "OK", onPress: () => dispatch(missesAcknowledged()) }}
        />
    );
};

export default MissedNotice;
