import { useDispatch, useSelector } from "react-redux";

import RingButton from "@/components/RingButton";
import { isRinging } from "@/domain/ring/ringActions";
import { canSnooze, getRemainingSnoozeCount } from "@/domain/ring/ringEvent";
import { useServices } from "@/hooks/useServices";
import { ringAnswered } from "@/state/reducers/scheduleReducer";
import { selectTimeFormat } from "@/state/reducers/settingsReducer";
import { formatTime } from "@/utils/format";

import DismissSlider from "./DismissSlider";
import FallbackNotice from "./FallbackNotice";

const RingControls = ({ rings, ringColors }) => {
    const dispatch = useDispatch();
    const { vibration } = useServices();
    const timeFormat = useSelector(selectTimeFormat);
    const [firstRing] = rings;
    const snoozableRing = rings.filter(isRinging).find(canSnooze);

    const answerRings = (actionId) => {
        dispatch(
            ringAnswered({
                actionId,
                ringEventIds: rings.map(({ ringEvent }) => ringEvent.id)
            })
        );
        vibration.playTap();
    };

    return (
        <>
            <FallbackNotice ringColors={ringColors} />
            {!isRinging(firstRing) && (
                <RingButton
                    label={`Pause until ${formatTime(firstRing.ringEvent.scheduledAt, timeFormat)}`}
                    ringColors={ringColors}
                    onPress={() => answerRings("pause")}
                />
            )}
            {snoozableRing && (
                <RingButton
                    label="Snooze"
                    detail={`${snoozableRing.alarm.snoozeMin} min · ${getRemainingSnoozeCount(snoozableRing)} left`}
                    ringColors={ringColors}
                    onPress={() => answerRings("snooze")}
                />
            )}
            <DismissSlider
                ringColors={ringColors}
                onDismiss={() => answerRings("dismiss")}
            />
        </>
    );
};

export default RingControls;
