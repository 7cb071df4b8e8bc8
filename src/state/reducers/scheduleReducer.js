import { createSlice, original } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

import { applyAlarmSave, applyAlarmSwitch, upsertAlarm } from "@/domain/edits/alarmEdits";
import { applySkip, cancelSkip } from "@/domain/edits/skipEdits";
import { advanceRingEvents } from "@/domain/ring/advanceRingEvents";
import { applyRingAction } from "@/domain/ring/ringActions";

import { clockTicked, storageLoaded } from "../actions";

const advanceSchedule = (schedule, { now, timeZone }) => {
    const advancedSchedule = advanceRingEvents({ ...schedule, now, timeZone });
    return shallowEqual(schedule, advancedSchedule) ? schedule : advancedSchedule;
};

/**
 * Creates a case reducer from `getChanges(schedule, payload, { now, timeZone })`.
 * The schedule is advanced before the change, so that it applies to current ring
 * states, and again afterwards.
 */
const createEditReducer =
    (getChanges) =>
    (state, { payload, meta }) => {
        const schedule = advanceSchedule(original(state), meta);
        return advanceSchedule(
            { ...schedule, ...getChanges(schedule, payload, meta) },
            meta
        );
    };

const scheduleSlice = createSlice({
    name: "schedule",
    initialState: { alarms: [], adjustPlans: [], ringEvents: [] },
    reducers: {
        fixedAlarmStarted: createEditReducer(({ alarms }, fixedAlarm) => ({
            alarms: [...alarms.filter(({ kind }) => kind !== fixedAlarm.kind), fixedAlarm]
        })),

        alarmSaved: createEditReducer(applyAlarmSave),
        alarmSwitched: createEditReducer(applyAlarmSwitch),
        alarmRestored: createEditReducer(upsertAlarm),
        nextRingSkipped: createEditReducer(applySkip),
        skipCancelled: createEditReducer(cancelSkip),

        alarmDeleted: createEditReducer(({ alarms }, alarmId) => ({
            alarms: alarms.filter(({ id }) => id !== alarmId)
        })),

        ringAnswered: createEditReducer(
            (schedule, { actionId, ringEventIds }, { now }) => ({
                ringEvents: applyRingAction({ ...schedule, actionId, ringEventIds, now })
            })
        ),

        missesAcknowledged: createEditReducer(({ ringEvents }) => ({
            ringEvents: ringEvents.map((ringEvent) =>
                ringEvent.state === "missed"
                    ? { ...ringEvent, isMissAcknowledged: true }
                    : ringEvent
            )
        })),

        ringSoundFailed: createEditReducer(
            ({ ringEvents }, { ringEventId, fallbackReason }) => ({
                ringEvents: ringEvents.map((ringEvent) =>
                    ringEvent.id === ringEventId
                        ? { ...ringEvent, fallbackReason }
                        : ringEvent
                )
            })
        )
    },
    extraReducers: (builder) => {
        builder.addCase(clockTicked, (state, { meta }) =>
            advanceSchedule(original(state), meta)
        );
        builder.addCase(storageLoaded, (state, { payload, meta }) => {
            const { alarms = [], adjustPlans = [], ringEvents = [] } = payload;
            return advanceSchedule({ alarms, adjustPlans, ringEvents }, meta);
        });
    }
});

export const {
    alarmDeleted,
    alarmRestored,
    alarmSaved,
    alarmSwitched,
    fixedAlarmStarted,
    missesAcknowledged,
    nextRingSkipped,
    ringAnswered,
    ringSoundFailed,
    skipCancelled
} = scheduleSlice.actions;

export default scheduleSlice.reducer;
