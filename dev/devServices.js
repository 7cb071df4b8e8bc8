import { Platform } from "react-native";

import { backButton } from "@/services/backButton";
import { brightness as androidBrightness } from "@/services/brightness.android";
import { brightness as iosBrightness } from "@/services/brightness.ios";
import { files } from "@/services/files";
import { keepAwake } from "@/services/keepAwake";
import { location } from "@/services/location";
import { portableServices } from "@/services/portableServices";
import { sharing } from "@/services/sharing";

import { createDeviceFakes } from "./createDeviceFakes";
import { createOffsetClock } from "./createOffsetClock";

const { clock, appState } = createOffsetClock(portableServices);

const PHONE_SERVICES = { backButton, files, keepAwake, location, sharing };
const EXPO_GO_SERVICES = {
    android: { ...PHONE_SERVICES, brightness: androidBrightness },
    ios: { ...PHONE_SERVICES, brightness: iosBrightness }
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
