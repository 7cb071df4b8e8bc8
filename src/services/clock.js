import { getCalendars } from "expo-localization";
import moment from "moment-timezone";

export const clock = {
    getNow: () => Date.now(),

    // Hermes caches the zone at launch, so it is read from the OS on each call.
    getTimeZone: () => {
        const [{ timeZone }] = getCalendars();
        // The OS can report a zone that is newer than the bundled zone data.
        return timeZone && moment.tz.zone(timeZone) ? timeZone : moment.tz.guess();
    }
};
