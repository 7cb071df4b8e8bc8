import { NEWER_STORAGE_FORMAT } from "@/domain/errors";
import { isRinging } from "@/domain/ring/ringActions";
import { RING_TIMEOUT_MS } from "@/domain/ring/ringEvent";

import { clockTicked, storageLoaded } from "../actions";
import { appStateChanged, localeRead } from "../reducers/deviceReducer";
import { ringAnswered } from "../reducers/scheduleReducer";
import { damageDetected, loadFailed } from "../reducers/storageReducer";
import { selectRings } from "../selectors/ringSelectors";
import { commitChanges } from "./commitChanges";
import { refreshPermissions } from "./permissionThunks";

export const loadStorage =
    () =>
    async (dispatch, getState, { persistence }) => {
        // Permissions are read first so that the launch needs one sync; a failure there must not block loading.
        const [result] = await Promise.allSettled([
            persistence.loadCollections(),
            dispatch(refreshPermissions())
        ]);

        if (result.status === "rejected") {
            dispatch(
                loadFailed(
                    result.reason.code === NEWER_STORAGE_FORMAT
                        ? "newerFormat"
                        : "unreadable"
                )
            );
            return;
        }

        const { collections, damagedNames } = result.value;
        dispatch(
            damageDetected([...(collections.damagedCollections ?? []), ...damagedNames])
        );
        dispatch(storageLoaded(collections));
    };

export const handleAppStateChange =
    (isAppActive) =>
    async (dispatch, getState, { services }) => {
        // The tick comes first, so that a ring which timed out in the background never sounds.
        dispatch(clockTicked());
        dispatch(localeRead(services.locale.getPreferences()));
        dispatch(appStateChanged(isAppActive));
        if (isAppActive) await dispatch(refreshPermissions());
    };

/** Handles a gateway event: `actionId` is "snooze", "dismiss", or null for a delivery or press. */
export const handleNotificationEvent =
    ({ actionId, ringAt }) =>
    async (dispatch, getState, { services }) => {
        dispatch(clockTicked());

        if (actionId && services.clock.getNow() < ringAt + RING_TIMEOUT_MS) {
            const ringEventIds = selectRings(getState())
                .filter(isRinging)
                .map(({ ringEvent }) => ringEvent.id);
            dispatch(ringAnswered({ actionId, ringEventIds }));
        }
        await dispatch(commitChanges());
    };
