import { useLocalSearchParams, useRouter } from "expo-router";
import AlarmClockOff from "lucide-react-native/icons/alarm-clock-off";
import { useState } from "react";
import { useSelector } from "react-redux";

import { DEFAULT_ALARM } from "@/domain/alarm";
import { MAX_ALARM_COUNT } from "@/domain/edits/alarmDraft";
import { useServices } from "@/hooks/useServices";
import { selectListedAlarms } from "@/state/selectors/alarmSelectors";

import MessageScreen from "../Error/MessageScreen";
import AlarmEditor from "./AlarmEditor";

const NOT_FOUND_TEXTS = {
    title: "Alarm not found",
    message: "It may have been deleted."
};
const LIMIT_TEXTS = {
    title: "No room for more",
    message: `You can keep up to ${MAX_ALARM_COUNT} alarms. Delete one to add another.`
};

/** Edits the alarm with the route's `id`, or a new alarm if the route has none. */
const AlarmEditorScreen = () => {
    const router = useRouter();
    const { id } = useLocalSearchParams();
    const { ids } = useServices();
    const alarms = useSelector(selectListedAlarms);
    // Read once, because the screen is still visible just after its own save or delete.
    const [initialAlarms] = useState(alarms);
    const [newAlarm] = useState(() =>
        alarms.length < MAX_ALARM_COUNT ? { ...DEFAULT_ALARM, id: ids.createId() } : null
    );
    const initialAlarm = id ? initialAlarms.find((alarm) => alarm.id === id) : newAlarm;

    if (initialAlarm)
        return (
            <AlarmEditor key={initialAlarm.id} initialAlarm={initialAlarm} isNew={!id} />
        );
    return (
        <MessageScreen
            icon={AlarmClockOff}
            {...(id ? NOT_FOUND_TEXTS : LIMIT_TEXTS)}
            action={{ label: "Show alarms", onPress: () => router.dismissTo("/alarms") }}
        />
    );
};

export default AlarmEditorScreen;
