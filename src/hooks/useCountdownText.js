import { useSelector } from "react-redux";

import {
    formatRemaining,
    formatRemainingParts,
    formatTarget
} from "@/domain/countdowns/countdownText";
import { selectNow } from "@/state/reducers/clockReducer";
import { selectTimeFormat } from "@/state/reducers/settingsReducer";

/** Returns the texts of `countdown`, updated each minute. */
export const useCountdownText = (countdown) => {
    const timeFormat = useSelector(selectTimeFormat);
    const clock = { now: useSelector(selectNow), timeZone: timeFormat.timeZone };

    return {
        remaining: formatRemaining(countdown, clock),
        remainingParts: formatRemainingParts(countdown, clock),
        target: formatTarget(countdown, timeFormat)
    };
};
