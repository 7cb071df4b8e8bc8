import { reloadAppAsync } from "expo";

import { devServices } from "./devServices";

const { clock, notificationGateway, permissions } = devServices;

const simulateResume = () => clock.jumpTo(clock.getNow());

const jumpToNextEntry = async () => {
    const entry = notificationGateway
        .getPendingEntries()
        .find(({ fireAt }) => fireAt > clock.getNow());
    if (!entry) return;

    clock.jumpTo(entry.fireAt);
    await notificationGateway.advanceTo(entry.fireAt);
};

const toggleNotificationPermission = () => {
    const { statuses } = permissions;
    statuses.notifications = statuses.notifications === "denied" ? "granted" : "denied";
    simulateResume();
};

export const DEV_COMMANDS = [
    { label: "Jump to next alarm event", runCommand: jumpToNextEntry },
    { label: "Deny or grant notifications", runCommand: toggleNotificationPermission },
    { label: "Reboot", runCommand: () => reloadAppAsync() }
];
