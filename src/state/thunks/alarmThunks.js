import { describeTimeUntil } from "@/domain/ring/ringText";
import { formatDate } from "@/utils/formatDate";

import { selectNow } from "../reducers/clockReducer";
import {
    alarmDeleted,
    alarmRestored,
    alarmSaved,
    alarmSwitched,
    nextRingSkipped,
    skipCancelled
} from "../reducers/scheduleReducer";
import { selectTimeFormat } from "../reducers/settingsReducer";
import { toastShown } from "../reducers/toastReducer";
import { selectAdjustPlan, selectAlarm } from "../selectors/alarmSelectors";
import { syncNotifications } from "./commitChanges";
import { requestAlarmPermissions } from "./permissionThunks";

/** Tells the user when the alarm rings, or disables it if the OS refuses to schedule it. */
const confirmSwitchOn = (alarmId) => async (dispatch, getState) => {
    const { isDenied } = await dispatch(syncNotifications());
    if (isDenied) {
        dispatch(alarmSwitched({ alarmId, enabled: false }));
        return;
    }

    const state = getState();
    const nextFireAt = selectAlarm(state, alarmId)?.nextFireAt;
    if (!nextFireAt) return;

    const timeUntil = describeTimeUntil(
        nextFireAt,
        selectNow(state),
        selectTimeFormat(state)
    );
    dispatch(toastShown({ message: `Rings ${timeUntil}` }));
};

/**
 * Stores a validated `alarm` with its `adjustPlan` (null for none), and switches it on if
 * the permissions allow. The given `enabled`, `skipNextDate` and `adjustPlanId` are ignored.
 */
export const saveAlarm =
    ({ alarm, adjustPlan }) =>
    async (dispatch) => {
        const enabled = await dispatch(requestAlarmPermissions());

        dispatch(alarmSaved({ alarm: { ...alarm, enabled }, adjustPlan }));
        if (enabled) await dispatch(confirmSwitchOn(alarm.id));
    };

export const setAlarmEnabled =
    ({ alarmId, enabled }) =>
    async (dispatch, getState) => {
        if (enabled && !(await dispatch(requestAlarmPermissions()))) return;

        dispatch(alarmSwitched({ alarmId, enabled }));
        if (!enabled) return;

        const hasExpired = selectAlarm(getState(), alarmId)?.enabled === false;
        if (hasExpired)
            dispatch(toastShown({ message: "Its dates have passed. Choose new ones." }));
        else await dispatch(confirmSwitchOn(alarmId));
    };

export const skipNextRing = (alarmId) => (dispatch, getState) => {
    dispatch(nextRingSkipped(alarmId));

    const { skipNextDate } = selectAlarm(getState(), alarmId);
    if (!skipNextDate) return;
    dispatch(
        toastShown({
            message: `Won’t ring on ${formatDate(skipNextDate)}`,
            undoAction: skipCancelled(alarmId)
        })
    );
};

export const deleteAlarm = (alarm) => (dispatch, getState) => {
    const adjustPlan = selectAdjustPlan(getState(), alarm);

    dispatch(alarmDeleted(alarm.id));
    dispatch(
        toastShown({
            message: "Alarm deleted",
            undoAction: alarmRestored({ alarm, adjustPlan })
        })
    );
};
