import CloudRain from "lucide-react-native/icons/cloud-rain";
import CloudSnow from "lucide-react-native/icons/cloud-snow";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import Sun from "lucide-react-native/icons/sun";

import { colors } from "@/theme/tokens";

/** The icon and scenery palette of each result of getCondition. */
export const CONDITIONS = {
    rain: {
        icon: CloudRain,
        palette: {
            sky: ["#1b2535", "#33455c", "#6b7d92"],
            ridges: ["#52637a", colors.background]
        }
    },
    snow: {
        icon: CloudSnow,
        palette: {
            sky: ["#1f2a45", "#42557c", "#8b9cbb"],
            ridges: ["#ccd7e8", colors.background]
        }
    },
    sunny: {
        icon: Sun,
        palette: {
            sky: ["#123a6e", "#2a6199", "#e9c69b"],
            ridges: ["#6f8ba3", colors.background],
            sun: { color: "#fff3cf", altitude: 0.3 }
        }
    },
    dry: {
        icon: CloudSun,
        palette: {
            sky: ["#142846", "#305679", "#9db4bd"],
            ridges: ["#587a8c", colors.background]
        }
    }
};
