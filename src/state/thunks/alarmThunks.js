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

const DENIED_TOAST = { message: "Tap Allow, then switch this alarm on." };
const EXPIRED_TOAST = { message: "Its dates have passed. Choose new ones." };

/** Tells the user when the alarm rings, or disables it if the OS refuses to schedule it. */
const confirmSwitchOn = (alarmId) => async (dispatch, getState) => {
    const state = getState();
    const nextFireAt = selectAlarm(state, alarmId)?.nextFireAt;
    if (!nextFireAt) {
        dispatch(toastShown(EXPIRED_TOAST));
        return;
    }

    const timeUntil = describeTimeUntil(
        nextFireAt,
        selectNow(state),
        selectTimeFormat(state)
    );
    dispatch(toastShown({ message: `Rings ${timeUntil}` }));

    const { isDenied } = await dispatch(syncNotifications());
    if (isDenied) {
        dispatch(alarmSwitched({ alarmId, enabled: false }));
        dispatch(toastShown(DENIED_TOAST));
    }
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
        // Not awaited, so the editor closes without waiting for every OS call.
        if (enabled) dispatch(confirmSwitchOn(alarm.id));
        else dispatch(toastShown(DENIED_TOAST));
    };

export const setAlarmEnabled =
    ({ alarmId, enabled }) =>
    async (dispatch) => {
        if (enabled && !(await dispatch(requestAlarmPermissions()))) {
            dispatch(toastShown(DENIED_TOAST));
            return;
        }

        dispatch(alarmSwitched({ alarmId, enabled }));
        if (enabled) await dispatch(confirmSwitchOn(alarmId));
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
