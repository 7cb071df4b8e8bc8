import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Plane from "lucide-react-native/icons/plane";

export const PLAN_ICONS = { jetLag: Plane, timeChange: CalendarClock };
