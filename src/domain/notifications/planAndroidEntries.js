import { SECOND_MS } from "@/utils/time";

import { RING_TIMEOUT_MS, getRampStartAt } from "../ring/ringEvent";
import { getRingGroups } from "./ringGroups";
import { MAX_ENTRY_COUNT, createEntry, createRingPayload } from "./ringPayload";

const ENTRIES_PER_GROUP = 3;
const BACKUP_DELAY_MS = 30 * SECOND_MS;

const planGroupEntries = (group, { autostart, ringConfirmedAt, timeZone, use24h }) => {
    const { ringAt, rings } = group;
    const payload = createRingPayload(group, { timeZone, use24h });
    const serviceAt = autostart ? Math.min(...rings.map(getRampStartAt)) : ringAt;
    // Each confirmation postpones the backup, so it sounds only if the app's own ring fails.
    const backupAt = Math.max(ringAt, ringConfirmedAt ?? 0) + BACKUP_DELAY_MS;

    const entries = [
        createEntry(serviceAt, {
            ...payload,
            type: "service",
            body: "Waking you gently"
        }),
        createEntry(ringAt, { ...payload, type: "ring" }),
        createEntry(backupAt, { ...payload, type: "backup" })
    ];
    return entries.filter(({ fireAt }) => fireAt < ringAt + RING_TIMEOUT_MS);
};

export const planAndroidEntries = (input) =>
    getRingGroups(input, Math.floor(MAX_ENTRY_COUNT / ENTRIES_PER_GROUP)).flatMap(
        (group) => planGroupEntries(group, input)
    );
