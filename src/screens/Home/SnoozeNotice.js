import AlarmClock from "lucide-react-native/icons/alarm-clock";
import { useDispatch, useSelector } from "react-redux";

import Banner from "@/components/Banner";
import { getDisplayLabel } from "@/domain/alarm";
import { describeSnooze } from "@/domain/ring/ringText";
import { ringAnswered } from "@/state/reducers/scheduleReducer";
import { selectTimeFormat } from "@/state/reducers/settingsReducer";

const SnoozeNotice = ({ ringEvent }) => {
    const dispatch = useDispatch();
    const timeFormat = useSelector(selectTimeFormat);

    const dismissRing = () =>
        dispatch(ringAnswered({ actionId: "dismiss", ringEventIds: [ringEvent.id] }));

    return (
        <Banner
            tone="notice"
            icon={AlarmClock}
            title={describeSnooze(ringEvent, timeFormat)}
            message={getDisplayLabel(ringEvent)}
            action={{ label: "Dismiss", onPress: dismissRing }}
        />
    );
};

export default SnoozeNotice;
