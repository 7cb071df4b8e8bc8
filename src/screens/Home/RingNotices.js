import { useRouter } from "expo-router";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import AlarmClockOff from "lucide-react-native/icons/alarm-clock-off";
import Bed from "lucide-react-native/icons/bed";
import { useDispatch, useSelector } from "react-redux";

import Banner from "@/components/Banner";
import Button from "@/components/Button";
import { getDisplayLabel } from "@/domain/alarm";
import { describeSnooze } from "@/domain/ring/ringText";
import { missesAcknowledged, ringAnswered } from "@/state/reducers/scheduleReducer";
import { selectTimeFormat } from "@/state/reducers/settingsReducer";
import {
    selectNapRing,
    selectSnoozedRings,
    selectUnacknowledgedMisses
} from "@/state/selectors/ringSelectors";
import { formatTime } from "@/utils/format";

const RingNotices = () => {
    const dispatch = useDispatch();
    const router = useRouter();
    const timeFormat = useSelector(selectTimeFormat);
    const napRing = useSelector(selectNapRing);
    const snoozedRings = useSelector(selectSnoozedRings);
    const latestMiss = useSelector(selectUnacknowledgedMisses).at(-1);

    return (
        <>
            {latestMiss && (
                <Banner
                    tone="notice"
                    icon={AlarmClockOff}
                    title={`Missed at ${formatTime(latestMiss.scheduledAt, timeFormat)}`}
                    message={getDisplayLabel(latestMiss)}
                    action={{
                        label: "OK",
                        onPress: () => dispatch(missesAcknowledged())
                    }}
                />
            )}
            {snoozedRings.map(({ ringEvent }) => (
                <Banner
                    key={ringEvent.id}
                    tone="notice"
                    icon={AlarmClock}
                    title={describeSnooze(ringEvent, timeFormat)}
                    message={getDisplayLabel(ringEvent)}
                    action={{
                        label: "Dismiss",
                        onPress: () =>
                            dispatch(
                                ringAnswered({
                                    actionId: "dismiss",
                                    ringEventIds: [ringEvent.id]
                                })
                            )
                    }}
                />
            ))}
            {napRing?.ringEvent.state === "scheduled" && (
                <Button
                    isSmall
                    variant="secondary"
                    icon={Bed}
                    label={`Nap until ${formatTime(napRing.ringEvent.scheduledAt, timeFormat)}`}
                    onPress={() => router.navigate("/nap")}
                />
            )}
        </>
    );
};

export default RingNotices;
