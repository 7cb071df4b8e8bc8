import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import { Vibration } from "react-native";

import { VIBRATION_PATTERN } from "@/domain/ring/ringOutput";

export const vibration = {
    startPattern: () => Vibration.vibrate(VIBRATION_PATTERN, true),
    stopPattern: () => Vibration.cancel(),
    playTap: () => impactAsync(ImpactFeedbackStyle.Light)
};
