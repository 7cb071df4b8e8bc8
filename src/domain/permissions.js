import { PERMISSION_DENIED, createCodedError } from "./errors";

const REQUIRED_PERMISSIONS = ["notifications", "exactAlarms"];

/**
 * Returns the name of a denied permission that alarms require, or null.
 * `permissions` maps each name that the platform has to "granted", "denied" or "undetermined".
 */
export const getDeniedPermission = (permissions) =>
    REQUIRED_PERMISSIONS.find((name) => permissions[name] === "denied") ?? null;

export const canScheduleAlarms = (permissions) =>
    permissions.notifications === "granted" && getDeniedPermission(permissions) === null;

export const assertCanScheduleAlarms = (permissions) => {
    if (!canScheduleAlarms(permissions)) {
        throw createCodedError(
            PERMISSION_DENIED,
            `schedule requires granted permissions, received ${JSON.stringify(permissions)}`
        );
    }
};
