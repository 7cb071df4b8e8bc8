import Sunrise from "lucide-react-native/icons/sunrise";
import Users from "lucide-react-native/icons/users";
import Zap from "lucide-react-native/icons/zap";

export const WAKE_MODES = {
    lightAndSound: {
        icon: Sunrise,
        label: "Light and sound",
        description: "A short sunrise, then rising sound"
    },
    quiet: {
        icon: Users,
        label: "Quiet",
        description: "Light, vibration and very low sound"
    },
    pulsedLight: {
        icon: Zap,
        label: "Pulsed light",
        description: "The screen flashes and the phone vibrates"
    }
};
