import { createFakeBackButton } from "./fakeBackButton";
import { createFakeBattery } from "./fakeBattery";
import { createFakeBrightness } from "./fakeBrightness";
import { createFakeFiles } from "./fakeFiles";
import { createFakeForegroundService } from "./fakeForegroundService";
import { createFakeKeepAwake } from "./fakeKeepAwake";
import { createFakeLocation } from "./fakeLocation";
import { createFakeNotificationGateway } from "./fakeNotificationGateway";
import { createFakePermissions } from "./fakePermissions";
import { createFakeSharing } from "./fakeSharing";
import { createFakeWeatherClient } from "./fakeWeatherClient";

/** Creates the stand-ins that the dev entry and the tests share. */
export const createDeviceFakes = ({ clock, platform }) => {
    const permissions = createFakePermissions(platform);
    const foregroundService = createFakeForegroundService();
    const network = { isOnline: true };

    return {
        network,
        platform,
        backButton: createFakeBackButton(),
        brightness: createFakeBrightness(),
        foregroundService,
        keepAwake: createFakeKeepAwake(),
        notificationGateway: createFakeNotificationGateway({
            clock,
            foregroundService,
            permissions
        }),
        permissions,
        battery: createFakeBattery(),
        files: createFakeFiles(),
        location: createFakeLocation(),
        sharing: createFakeSharing(),
        weatherClient: createFakeWeatherClient({ clock, network })
    };
};
