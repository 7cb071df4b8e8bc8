import { Platform } from "react-native";

import { alarmAudio } from "./alarmAudio";
import { backButton } from "./backButton";
import { battery } from "./battery";
import { brightness } from "./brightness";
import { files } from "./files";
import { foregroundService } from "./foregroundService";
import { keepAwake } from "./keepAwake";
import { location } from "./location";
import { notificationGateway } from "./notificationGateway";
import { permissions } from "./permissions";
import { portableServices } from "./portableServices";
import { sharing } from "./sharing";
import { weatherClient } from "./weatherClient";

export const services = {
    ...portableServices,
    platform: Platform.OS,
    alarmAudio,
    backButton,
    brightness,
    foregroundService,
    keepAwake,
    notificationGateway,
    permissions,
    battery,
    files,
    location,
    sharing,
    weatherClient
};
