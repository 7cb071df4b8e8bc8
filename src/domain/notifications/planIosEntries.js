import { DAY_MS, SECOND_MS } from "@/utils/time";

import { RING_TIMEOUT_MS } from "../ring/ringEvent";
import { getRingGroups } from "./ringGroups";
import { MAX_ENTRY_COUNT, createEntry, createRingPayload } from "./ringPayload";

const CHAIN_INTERVAL_MS = 30 * SECOND_MS;
const MAX_CHAIN_LENGTH = RING_TIMEOUT_MS / CHAIN_INTERVAL_MS;
const MIN_NEAREST_CHAIN_LENGTH = 6;
const RESERVED_PERIOD_MS = 7 * DAY_MS;
const REFILL_MESSAGE = "Open Slowdawn so that your next alarms can ring.";

/** Distributes MAX_ENTRY_COUNT entries over `groups`; returns a map from group to chain length. */
const allocateChainLengths = (groups, now) => {
    const lengths = new Map(groups.map((group) => [group, 0]));
    let remainingCount = MAX_ENTRY_COUNT;

    const extendChains = (selectedGroups, maxLength) => {
        for (let length = 1; length <= maxLength && remainingCount > 0; length++) {
            const shorterGroups = selectedGroups
                .filter((group) => lengths.get(group) < length)
                .slice(0, remainingCount);
            shorterGroups.forEach((group) => lengths.set(group, length));
            remainingCount -= shorterGroups.length;
        }
    };
    const getGroupsBefore = (instant) => groups.filter(({ ringAt }) => ringAt < instant);

    extendChains([groups[0]], MIN_NEAREST_CHAIN_LENGTH);
    extendChains(getGroupsBefore(now + RESERVED_PERIOD_MS), 1);
    extendChains(getGroupsBefore(groups[0].ringAt + DAY_MS), MAX_CHAIN_LENGTH);
    extendChains(groups, MAX_CHAIN_LENGTH);
    return lengths;
};

const planChain = (group, length, timeFormat) => {
    if (length === 0) return [];

    const payload = { ...createRingPayload(group, timeFormat), type: "chain" };
    return Array.from({ length }, (_, index) =>
        createEntry(group.ringAt + index * CHAIN_INTERVAL_MS, payload)
    );
};

export const planIosEntries = (input) => {
    const groups = getRingGroups(input, MAX_ENTRY_COUNT);
    if (groups.length === 0) return [];

    const lengths = allocateChainLengths(groups, input.now);
    const entries = groups.flatMap((group) =>
        planChain(group, lengths.get(group), input)
    );
    if (entries.length < MAX_ENTRY_COUNT) return entries;

    // No JavaScript runs on delivery, so only opening the app schedules further entries.
    const { fireAt, payload } = entries.at(-1);
    return [
        ...entries.slice(0, -1),
        createEntry(fireAt, { ...payload, body: REFILL_MESSAGE })
    ];
};
