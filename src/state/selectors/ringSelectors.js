import { createSelector } from "@reduxjs/toolkit";

import { getRings, isActive } from "@/domain/ring/ringEvent";

export const selectSchedule = (state) => state.schedule;

export const selectRingEvents = (state) => state.schedule.ringEvents;

export const selectRings = createSelector([selectSchedule], getRings);

export const selectActiveRings = createSelector([selectRings], (rings) =>
    rings.filter(({ ringEvent }) => isActive(ringEvent))
);

export const selectIsRingActive = (state) => selectActiveRings(state).length > 0;

export const selectSnoozedRings = createSelector([selectRings], (rings) =>
    rings.filter(({ ringEvent }) => ringEvent.state === "snoozed")
);

export const selectNapRing = (state) =>
    selectRings(state).find(({ alarm }) => alarm.kind === "nap") ?? null;

export const selectUnacknowledgedMisses = createSelector(
    [selectRingEvents],
    (ringEvents) =>
        ringEvents.filter(
            ({ state, isMissAcknowledged }) => state === "missed" && !isMissAcknowledged
        )
);

export const selectNextAlarmRing = (state) =>
    selectRings(state).find(({ alarm }) => alarm.kind === "alarm") ?? null;

export const selectIsRingImminent = (state) =>
    selectNapRing(state) !== null || selectSnoozedRings(state).length > 0;
