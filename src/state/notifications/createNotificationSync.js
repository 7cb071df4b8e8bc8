import isEqual from "fast-deep-equal";

import { PERMISSION_DENIED } from "@/domain/errors";
import { SECOND_MS } from "@/utils/time";

// Both platforms reject an instant that has passed by the time of the native call.
const MIN_LEAD_MS = 2 * SECOND_MS;

/** Creates the only writer to the NotificationGateway. Calls must not overlap. */
export const createNotificationSync = ({ notificationGateway, clock }) => {
    // Maps each id that the OS holds to its entry, or to null if another process scheduled it.
    let heldEntries = null;
    let syncedPermissions = null;
    const everPlannedIds = new Set();

    const needsScheduling = (entry, isServiceRunning) => {
        if (entry.fireAt > clock.getNow())
            return !isEqual(heldEntries.get(entry.id), entry);
        // A ramp that is joined late still needs its foreground service, once.
        return (
            entry.payload.type === "service" &&
            !isServiceRunning &&
            !heldEntries.has(entry.id)
        );
    };

    const scheduleEntry = async (entry) => {
        const fireAt = Math.max(entry.fireAt, clock.getNow() + MIN_LEAD_MS);
        await notificationGateway.schedule(entry.id, fireAt, entry.payload);
        heldEntries.set(entry.id, entry);
    };

    const cancelEntry = async (id) => {
        await notificationGateway.cancel(id);
        heldEntries.delete(id);
        everPlannedIds.delete(id);
    };

    const applyEntries = async ({
        entries,
        permissions,
        isServiceRunning,
        isPlanIncomplete
    }) => {
        // The OS can drop triggers while a permission is off, so a change reschedules all.
        if (permissions !== syncedPermissions) {
            const entryIds = await notificationGateway.getEntryIds();
            heldEntries = new Map(entryIds.map((id) => [id, null]));
            syncedPermissions = permissions;
        }

        const errors = [];
        const recordError = (error) => errors.push(error);
        const plannedIds = new Set(entries.map(({ id }) => id));
        plannedIds.forEach((id) => everPlannedIds.add(id));

        // Cancelling comes first because iOS limits the number of pending entries.
        for (const id of [...heldEntries.keys()]) {
            // An id that was never planned may be the last copy of an unreadable alarm.
            const isProtected = isPlanIncomplete && !everPlannedIds.has(id);
            if (!plannedIds.has(id) && !isProtected)
                await cancelEntry(id).catch(recordError);
        }
        for (const entry of entries) {
            if (errors.some(({ code }) => code === PERMISSION_DENIED)) break;
            if (needsScheduling(entry, isServiceRunning))
                await scheduleEntry(entry).catch(recordError);
        }
        return errors;
    };

    return {
        /** Makes the OS hold exactly `entries`. Resolves to `{ isDenied, hasFailed }`. */
        syncEntries: async (options) => {
            const errors = await applyEntries(options).catch((error) => [error]);
            return {
                isDenied: errors.some(({ code }) => code === PERMISSION_DENIED),
                hasFailed: errors.some(({ code }) => code !== PERMISSION_DENIED)
            };
        }
    };
};
