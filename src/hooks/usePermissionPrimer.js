import { useCallback, useState } from "react";
import { useSelector } from "react-redux";

import PermissionPrimerSheet from "@/components/PermissionPrimerSheet";
import { selectPermissions } from "@/state/reducers/deviceReducer";

/**
 * `runAfterPrimer(action)` explains the notification prompt first, if the user has not
 * answered it. Pass `primerSheet` to Screen's `overlay`.
 */
export const usePermissionPrimer = () => {
    const { notifications } = useSelector(selectPermissions);
    const [pendingRequest, setPendingRequest] = useState(null);

    const runAfterPrimer = useCallback(
        (action) =>
            notifications === "undetermined" ? setPendingRequest({ action }) : action(),
        [notifications]
    );

    const handleContinue = () => {
        setPendingRequest(null);
        pendingRequest.action();
    };

    const primerSheet = pendingRequest && (
        <PermissionPrimerSheet
            onContinue={handleContinue}
            onClose={() => setPendingRequest(null)}
        />
    );
    return { runAfterPrimer, primerSheet };
};
