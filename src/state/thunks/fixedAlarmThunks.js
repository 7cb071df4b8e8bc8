import { createNapAlarm } from "@/domain/nap";

import { selectNapSettings } from "../reducers/napSettingsReducer";
import { alarmDeleted, fixedAlarmStarted } from "../reducers/scheduleReducer";
import { syncNotifications } from "./commitChanges";
import { requestAlarmPermissions } from "./permissionThunks";

/** Starts the alarm that `createAlarm({ id, now, timeZone })` returns, unless the OS refuses it. */
export const startFixedAlarm =
    (createAlarm) =>
    async (dispatch, getState, { services: { clock, ids } }) => {
        if (!(await dispatch(requestAlarmPermissions()))) return;

        const alarm = createAlarm({
            id: ids.createId(),
            now: clock.getNow(),
            timeZone: clock.getTimeZone()
        });
        dispatch(fixedAlarmStarted(alarm));

        const { isDenied } = await dispatch(syncNotifications());
        if (isDenied) dispatch(alarmDeleted(alarm.id));
    };

export const startNap = () => (dispatch, getState) =>
    dispatch(
        startFixedAlarm((options) =>
            createNapAlarm({ ...options, napSettings: selectNapSettings(getState()) })
        )
    );
