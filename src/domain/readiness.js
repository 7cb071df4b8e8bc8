import { getDeniedPermission } from "./permissions";

/**
 * Returns "blocked" if a required permission is denied, "unprompted" before the
 * notification prompt, "limited" if an optional permission is denied, or "ready".
 */
export const getReadiness = (permissions) => {
    if (getDeniedPermission(permissions)) return "blocked";
    if (permissions.notifications !== "granted") return "unprompted";
    return Object.values(permissions).includes("denied") ? "limited" : "ready";
};
