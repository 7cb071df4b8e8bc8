import { Platform } from "react-native";

import { backButton } from "@/services/backButton";
import { brightness as androidBrightness } from "@/services/brightness.android";
import { brightness as iosBrightness } from "@/services/brightness.ios";
import { keepAwake } from "@/services/keepAwake";
import { portableServices } from "@/services/portableServices";

import { createDeviceFakes } from "./createDeviceFakes";
import { createOffsetClock } from "./createOffsetClock";

const { clock, appState } = createOffsetClock(portableServices);

const EXPO_GO_SERVICES = {
    android: { backButton, brightness: androidBrightness, keepAwake },
    ios: { backButton, brightness: iosBrightness, keepAwake }
};

/** Real services wherever Expo Go and a browser allow them, and stand-ins elsewhere. */
export const devServices = {
    ...portableServices,
    ...createDeviceFakes({ clock, platform: Platform.OS === "ios" ? "ios" : "android" }),
    ...EXPO_GO_SERVICES[Platform.OS],
    alarmAudio: portableServices.mediaAlarmAudio,
    appState,
    clock
};
