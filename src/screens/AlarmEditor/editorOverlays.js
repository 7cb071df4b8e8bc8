import ClockChangePlanner from "./Plans/ClockChangePlanner";
import JetLagPlanner from "./Plans/JetLagPlanner";
import StartDateSheet from "./Repeat/StartDateSheet";
import AlarmSoundPicker from "./Wake/AlarmSoundPicker";
import RampSheet from "./Wake/RampSheet";
import SnoozeSheet from "./Wake/SnoozeSheet";
import WakePreview from "./Wake/WakePreview";

/** Each component takes `{ draft, onClose }`. */
export const EDITOR_OVERLAYS = {
    startDate: StartDateSheet,
    preview: WakePreview,
    ramp: RampSheet,
    sound: AlarmSoundPicker,
    snooze: SnoozeSheet,
    jetLag: JetLagPlanner,
    timeChange: ClockChangePlanner
};
