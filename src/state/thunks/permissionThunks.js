import { canScheduleAlarms } from "@/domain/permissions";

import { permissionsRead, selectPermissions } from "../reducers/deviceReducer";

export const refreshPermissions =
    () =>
    async (dispatch, getState, { services }) => {
        dispatch(permissionsRead(await services.permissions.getStatuses()));
    };

/** Shows the system prompt if the user has not answered it. Resolves to true if alarms can ring. */
export const requestAlarmPermissions =
    () =>
    async (dispatch, getState, { services }) => {
        if (selectPermissions(getState()).notifications === "undetermined") {
            await services.permissions.requestNotifications();
        }
        await dispatch(refreshPermissions());
        return canScheduleAlarms(selectPermissions(getState()));
    };

/** Prompts for the permission `name` where the OS still allows that, or else opens its system setting. */
export const resolvePermission =
    (name) =>
    (dispatch, getState, { services }) =>
        selectPermissions(getState())[name] === "undetermined"
            ? dispatch(requestAlarmPermissions())
            : services.permissions.openSettings(name);
