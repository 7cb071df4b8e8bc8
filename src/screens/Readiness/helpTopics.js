import BellOff from "lucide-react-native/icons/bell-off";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Globe from "lucide-react-native/icons/globe";
import Moon from "lucide-react-native/icons/moon";
import Power from "lucide-react-native/icons/power";
import Sunrise from "lucide-react-native/icons/sunrise";
import Volume2 from "lucide-react-native/icons/volume-2";

/** Row props by platform, for the conditions that the app cannot read. */
export const HELP_TOPICS = {
    android: [
        {
            icon: Volume2,
            label: "Turn up the alarm volume",
            description:
                "Slowdawn can’t ring louder than your phone’s alarm volume. Silent mode doesn’t mute it."
        },
        {
            icon: Moon,
            label: "Let alarms through Do Not Disturb",
            description: "Keep alarms among its exceptions, also in Bedtime mode."
        },
        {
            icon: Power,
            label: "Unlock after a restart",
            description: "Nothing rings until you have unlocked your phone once."
        },
        {
            icon: BellOff,
            label: "Avoid Force stop",
            description:
                "It cancels every alarm until you open Slowdawn again. Closing the app is fine."
        },
        {
            icon: Globe,
            label: "Open Slowdawn after you travel",
            description: "Alarms move to a new time zone when the app next runs."
        }
    ],
    ios: [
        {
            icon: Sunrise,
            label: "Keep Slowdawn open overnight",
            description:
                "The light, rising sound, your own files and radio need the app on screen. A locked iPhone rings with a chime instead."
        },
        {
            icon: BellOff,
            label: "Turn Silent off",
            description: "A locked iPhone on Silent only vibrates."
        },
        {
            icon: Moon,
            label: "Let alarms through your Focus",
            description: "Allow Time Sensitive notifications in Sleep and Do Not Disturb."
        },
        {
            icon: Volume2,
            label: "Turn up the volume",
            description:
                "The open app plays at your media volume, and the chime at your ringer volume."
        },
        {
            icon: CalendarClock,
            label: "Open Slowdawn every week",
            description:
                "An iPhone holds a limited number of alarms ahead. Open the app in a new time zone, too."
        }
    ]
};
