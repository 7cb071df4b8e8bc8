import { reloadAppAsync } from "expo";

import { serializeCollection } from "@/state/persistence/storageFormat";

import { createSampleData } from "./createSampleData";
import { devServices } from "./devServices";

const { battery, clock, network, notificationGateway, permissions, storage } =
    devServices;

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

const toggleNetwork = () => {
    network.isOnline = !network.isOnline;
};

const loadSampleData = async () => {
    for (const [name, data] of Object.entries(createSampleData(clock))) {
        await storage.setItem(`slowdawn/${name}`, serializeCollection(data));
    }
    await reloadAppAsync();
};

export const DEV_COMMANDS = [
    { label: "Jump to next alarm event", runCommand: jumpToNextEntry },
    { label: "Deny or grant notifications", runCommand: toggleNotificationPermission },
    { label: "Weather offline or online", runCommand: toggleNetwork },
    {
        label: "Plug in or unplug",
        runCommand: () => battery.setPluggedIn(!battery.isPluggedIn)
    },
    { label: "Replace data with samples", runCommand: loadSampleData },
    { label: "Reboot", runCommand: () => reloadAppAsync() }
];
