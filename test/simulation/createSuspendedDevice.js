import { createDevice, flushPromises } from "../support/createDevice";

const isRingStart = ({ fireAt, payload }) =>
    payload.type === "ring" || (payload.type === "chain" && fireAt === payload.ringAt);

/**
 * A device on which no JavaScript timer ever fires, so only the OS's notifications can
 * start a ring. `ringInstants` records when they did.
 */
export const createSuspendedDevice = (options) => {
    const device = createDevice(options);
    const { foregroundService, notificationGateway, platform } = device.services;
    const ringInstants = [];

    const deliverEntries = async (instant) => {
        jest.setSystemTime(instant);
        const deliveredEntries = await notificationGateway.advanceTo(instant);
        ringInstants.push(
            ...deliveredEntries.filter(isRingStart).map(({ fireAt }) => fireAt)
        );

        // Android starts a killed process to handle a trigger.
        if (platform === "android" && !device.store) {
            await device.launchProcess({ isActive: false });
            if (deliveredEntries.some(({ payload }) => payload.type === "service"))
                foregroundService.startService();
        }
        await flushPromises();
    };

    return Object.assign(device, {
        ringInstants,

        suspendUntil: async (instant) => {
            while (notificationGateway.getPendingEntries()[0]?.fireAt <= instant) {
                await deliverEntries(notificationGateway.getPendingEntries()[0].fireAt);
            }
            jest.setSystemTime(instant);
        },

        openApp: () =>
            device.store ? device.resumeAt(Date.now()) : device.launchProcess()
    });
};
