import { getMinutesUntil } from "@/utils/time";

import { selectNow } from "../reducers/clockReducer";
import { selectPlayback } from "../reducers/playbackReducer";

/** Selects the minutes until the playback's stop time, at least 1, or null without one. */
export const selectRemainingMin = (state) => {
    const { fadeOut } = selectPlayback(state);
    return fadeOut && Math.max(getMinutesUntil(fadeOut.endAt, selectNow(state)), 1);
};
