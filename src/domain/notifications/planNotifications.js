import { planAndroidEntries } from "./planAndroidEntries";
import { planIosEntries } from "./planIosEntries";

const PLANNERS = { android: planAndroidEntries, ios: planIosEntries };

/**
 * Returns the `{ id, fireAt, payload }` entries that the OS should hold, nearest first.
 * A delivered entry stays in the result until its ring ends.
 *
 * `input` is `{ platform, alarms, adjustPlans, ringEvents, now, timeZone, use24h,
 * autostart, ringConfirmedAt }`, with `ringEvents` advanced to `now`.
 */
export const planNotifications = (input) =>
    PLANNERS[input.platform](input).sort((first, second) => first.fireAt - second.fireAt);
