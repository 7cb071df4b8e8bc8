import { useDispatch, useSelector } from "react-redux";

import { getDeniedPermission } from "@/domain/permissions";
import { selectHasSyncFailed, selectPermissions } from "@/state/reducers/deviceReducer";
import { selectRings } from "@/state/selectors/ringSelectors";
import { syncNotifications } from "@/state/thunks/commitChanges";
import { resolvePermission } from "@/state/thunks/permissionThunks";

import Banner from "./Banner";

const MESSAGES = {
    notifications: "Notifications are turned off.",
    exactAlarms: "“Alarms & reminders” is turned off."
};

const selectMissingPermission = (state) => {
    const permissions = selectPermissions(state);
    // A backup that is restored on a new phone has alarms but has never shown the prompt.
    const needsPrompt =
        permissions.notifications === "undetermined" && selectRings(state).length > 0;
    return needsPrompt ? "notifications" : getDeniedPermission(permissions);
};

export const selectHasPermissionBanner = (state) =>
    selectMissingPermission(state) !== null || selectHasSyncFailed(state);

/** The red banner for whatever keeps alarms from ringing. Renders nothing otherwise. */
const PermissionBanner = () => {
    const dispatch = useDispatch();
    const missingPermission = useSelector(selectMissingPermission);
    const hasSyncFailed = useSelector(selectHasSyncFailed);

    if (missingPermission) {
        return (
            <Banner
                title="Alarms can’t ring"
                message={MESSAGES[missingPermission]}
                action={{
                    label: "Allow",
                    onPress: () => dispatch(resolvePermission(missingPermission))
                }}
            />
        );
    }
    if (hasSyncFailed) {
        return (
            <Banner
                title="An alarm may not ring"
                message="Your phone didn’t accept it."
                action={{ label: "Retry", onPress: () => dispatch(syncNotifications()) }}
            />
        );
    }
    return null;
};

export default PermissionBanner;
