import moment from "moment-timezone";

import { SECOND_MS } from "./time";

/** Formats a duration of under an hour, such as "4:02". */
export const formatMinutesAndSeconds = (durationSeconds) =>
    moment.utc(durationSeconds * SECOND_MS).format("m:ss");
