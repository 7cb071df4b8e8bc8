import { planNotifications } from "@/domain/notifications/planNotifications";

import { syncFinished } from "../reducers/deviceReducer";
import { selectTimeFormat } from "../reducers/settingsReducer";
import {
    selectDamagedCollections,
    selectIsLoaded,
    writeFinished
} from "../reducers/storageReducer";
import { refreshPermissions } from "./permissionThunks";

/** Writes the changed collections. Resolves to `{ hasFailed }`. */
export const saveState =
    () =>
    (dispatch, getState, { persistence, writeQueue }) =>
        writeQueue.enqueueTask(async () => {
            const result = await persistence.saveCollections(getState());
            dispatch(writeFinished(result));
            return result;
        });

/** Hands the current plan to the OS. Resolves to `{ isDenied, hasFailed }`. */
export const syncNotifications =
    () =>
    (dispatch, getState, { services, notificationSync, syncQueue }) =>
        syncQueue.enqueueTask(async () => {
            const state = getState();
            const { isServiceRunning, permissions, ringConfirmedAt } = state.device;
            const entries = planNotifications({
                ...state.schedule,
                ...selectTimeFormat(state),
                now: state.clock.now,
                platform: services.platform,
                autostart: state.settings.autostart,
                ringConfirmedAt
            });

            const result = await notificationSync.syncEntries({
                entries,
                permissions,
                isServiceRunning,
                isPlanIncomplete: selectDamagedCollections(state).includes("alarms")
            });
            dispatch(syncFinished(result));
            if (result.isDenied) await dispatch(refreshPermissions());
            return result;
        });

/** Resolves once the current state is written and synced, so that the process may end. */
export const commitChanges = () => async (dispatch, getState) => {
    if (selectIsLoaded(getState()))
        await Promise.all([dispatch(saveState()), dispatch(syncNotifications())]);
};
