import { createFakeBackButton } from "./fakeBackButton";
import { createFakeBrightness } from "./fakeBrightness";
import { createFakeForegroundService } from "./fakeForegroundService";
import { createFakeKeepAwake } from "./fakeKeepAwake";
import { createFakeNotificationGateway } from "./fakeNotificationGateway";
import { createFakePermissions } from "./fakePermissions";

/** Creates the stand-ins that the dev entry and the tests share. */
export const createDeviceFakes = ({ clock, platform }) => {
    const permissions = createFakePermissions(platform);
    const foregroundService = createFakeForegroundService();

    return {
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
        permissions
    };
};
