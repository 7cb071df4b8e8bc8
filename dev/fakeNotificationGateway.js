import { assertCanScheduleAlarms } from "@/domain/permissions";

const MAX_PENDING_COUNT = 64;

/** An in-memory NotificationGateway that rejects what either platform would reject or drop. */
export const createFakeNotificationGateway = ({
    clock,
    foregroundService,
    permissions
}) => {
    const pendingEntries = new Map();
    const displayedEntries = new Map();
    let listener = null;

    const getPendingEntries = () =>
        [...pendingEntries.values()].sort(
            (first, second) => first.fireAt - second.fireAt
        );

    const deliverEntry = async (entry) => {
        pendingEntries.delete(entry.id);
        displayedEntries.set(entry.id, entry);
        if (entry.payload.type === "service") foregroundService.startService();
        await listener?.({ actionId: null, ringAt: entry.payload.ringAt });
    };

    return {
        schedule: async (id, fireAt, payload) => {
            assertCanScheduleAlarms(permissions.statuses);
            if (fireAt <= clock.getNow())
                throw new Error(
                    `fireAt must be after ${clock.getNow()}, received ${fireAt}`
                );
            if (!pendingEntries.has(id) && pendingEntries.size === MAX_PENDING_COUNT) {
                throw new Error(`id ${id} exceeds ${MAX_PENDING_COUNT} pending entries`);
            }
            pendingEntries.set(id, { id, fireAt, payload });
        },

        cancel: async (id) => {
            pendingEntries.delete(id);
            displayedEntries.delete(id);
        },

        cancelAll: async () => {
            pendingEntries.clear();
            displayedEntries.clear();
        },

        getEntryIds: async () => [...pendingEntries.keys(), ...displayedEntries.keys()],

        addEventListener: (nextListener) => {
            listener = nextListener;
        },

        getPendingEntries,

        getDisplayedEntries: () => [...displayedEntries.values()],

        /** Delivers each entry that is due at `time`, in order, and resolves to those entries. */
        advanceTo: async (time) => {
            const deliveredEntries = [];
            while (getPendingEntries()[0]?.fireAt <= time) {
                const [entry] = getPendingEntries();
                deliveredEntries.push(entry);
                await deliverEntry(entry);
            }
            return deliveredEntries;
        },

        /** Presses "snooze" or "dismiss" on a delivered entry. */
        pressAction: (entry, actionId) =>
            listener({ actionId, ringAt: entry.payload.ringAt })
    };
};
