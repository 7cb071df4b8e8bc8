import { createSelector } from "@reduxjs/toolkit";

import { getLocalDate } from "@/domain/calendar";
import { findAlarm } from "@/domain/edits/alarmEdits";
import { findAdjustPlan } from "@/domain/planShift";

import { selectNow, selectTimeZone } from "../reducers/clockReducer";
import { selectSchedule, selectSnoozedRings } from "./ringSelectors";

/** Selects the `{ now, timeZone }` argument of the edit rules. */
export const selectClock = createSelector(
    [selectNow, selectTimeZone],
    (now, timeZone) => ({ now, timeZone })
);

export const selectToday = (state) =>
    getLocalDate(selectNow(state), selectTimeZone(state));

export const selectAlarm = (state, alarmId) => findAlarm(selectSchedule(state), alarmId);

export const selectAdjustPlan = (state, alarm) =>
    findAdjustPlan(selectSchedule(state).adjustPlans, alarm);

/** Selects the alarms without naps and test alarms, by time of day. */
export const selectListedAlarms = createSelector(
    [(state) => selectSchedule(state).alarms],
    (alarms) =>
        alarms
            .filter(({ kind }) => kind === "alarm")
            .sort((first, second) => first.timeMinutes - second.timeMinutes)
);

export const selectSnoozedEvent = (state, alarmId) =>
    selectSnoozedRings(state).find(({ alarm }) => alarm.id === alarmId)?.ringEvent ??
    null;
