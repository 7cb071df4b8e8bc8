import SkipForward from "lucide-react-native/icons/skip-forward";
import { useDispatch, useSelector } from "react-redux";

import Card from "@/components/Card";
import SwitchRow from "@/components/SwitchRow";
import { findAlarm } from "@/domain/edits/alarmEdits";
import { hasSameTiming } from "@/domain/edits/repeatEdits";
import { findSkippableDate, isSkipPending } from "@/domain/edits/skipEdits";
import { skipCancelled } from "@/state/reducers/scheduleReducer";
import { selectClock } from "@/state/selectors/alarmSelectors";
import { selectSchedule } from "@/state/selectors/ringSelectors";
import { skipNextRing } from "@/state/thunks/alarmThunks";
import { formatDate } from "@/utils/formatDate";

/** Changes the stored alarm at once, so it is hidden while the draft has another time or rule. */
const SkipNextCard = ({ draft }) => {
    const dispatch = useDispatch();
    const schedule = useSelector(selectSchedule);
    const clock = useSelector(selectClock);
    const { id, skipNextDate } = draft.alarm;
    const isSkipped = isSkipPending(draft, clock);
    const date = isSkipped ? skipNextDate : findSkippableDate(schedule, id, clock);

    if (!date || !hasSameTiming(findAlarm(schedule, id), draft.alarm)) return null;
    return (
        <Card>
            <SwitchRow
                icon={SkipForward}
                label="Skip next"
                value={formatDate(date)}
                isOn={isSkipped}
                onChange={(isOn) => dispatch(isOn ? skipNextRing(id) : skipCancelled(id))}
            />
        </Card>
    );
};

export default SkipNextCard;
