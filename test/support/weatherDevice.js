import { launchDevice } from "./createDevice";
import { HAMBURG_SETTINGS } from "./weatherFixtures";

/** Launches a device at 06:00 whose forecast location is Hamburg. */
export const launchWithLocation = ({ collections, ...options } = {}) =>
    launchDevice({
        time: "2027-01-11T06:00",
        collections: { settings: HAMBURG_SETTINGS, ...collections },
        ...options
    });
