import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import Button from "@/components/Button";
import Sheet from "@/components/Sheet";
import TimeWheel from "@/components/TimeWheel";
import { getStopAt } from "@/domain/sleep/mix";
import { selectNow, selectTimeZone } from "@/state/reducers/clockReducer";
import { selectSleepSettings } from "@/state/reducers/sleepSettingsReducer";
import { changeMix } from "@/state/thunks/mixThunks";
import { formatDuration } from "@/utils/format";
import { getMinutesUntil } from "@/utils/time";

const StopTimeSheet = ({ onClose }) => {
    const dispatch = useDispatch();
    const now = useSelector(selectNow);
    const timeZone = useSelector(selectTimeZone);
    const { mixStopTimeMinutes } = useSelector(selectSleepSettings);
    const [timeMinutes, setTimeMinutes] = useState(mixStopTimeMinutes);
    const remainingMin = getMinutesUntil(getStopAt({ timeMinutes, now, timeZone }), now);

    const saveStopTime = () => {
        dispatch(changeMix({ hasMixStopTime: true, mixStopTimeMinutes: timeMinutes }));
        onClose();
    };

    return (
        <Sheet title={`Stop in ${formatDuration(remainingMin)}`} onClose={onClose}>
            <TimeWheel timeMinutes={timeMinutes} onChange={setTimeMinutes} />

            <Button label="Set stop time" onPress={saveStopTime} />
        </Sheet>
    );
};

export default StopTimeSheet;
