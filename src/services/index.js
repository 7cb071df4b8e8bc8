import { Platform } from "react-native";

import { alarmAudio } from "./alarmAudio";
import { backButton } from "./backButton";
import { brightness } from "./brightness";
import { foregroundService } from "./foregroundService";
import { keepAwake } from "./keepAwake";
import { notificationGateway } from "./notificationGateway";
import { permissions } from "./permissions";
import { portableServices } from "./portableServices";

export const services = {
    ...portableServices,
    platform: Platform.OS,
    alarmAudio,
    backButton,
    brightness,
    foregroundService,
    keepAwake,
    notificationGateway,
    permissions
};
