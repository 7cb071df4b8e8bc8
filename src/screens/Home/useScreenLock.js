import { useSelector } from "react-redux";

import { useMustStayInForeground } from "@/hooks/useMustStayInForeground";
import { selectNightClock } from "@/state/reducers/nightClockReducer";
import { selectPlayback } from "@/state/reducers/playbackReducer";
import { selectSettings } from "@/state/reducers/settingsReducer";
import { selectIsRingImminent } from "@/state/selectors/ringSelectors";

import { useIsPluggedIn } from "./useIsPluggedIn";

const selectHasUsedSleepAid = (state) =>
    selectPlayback(state).status === "playing" || selectNightClock(state).isAfterSleepAid;

/** Decides whether Home keeps the screen on, and whether a lock would prevent the next sunrise. */
export const useScreenLock = () => {
    const isPluggedIn = useIsPluggedIn();
    const mustStayInForeground = useMustStayInForeground();
    const { keepAwake } = useSelector(selectSettings);
    const hasUsedSleepAid = useSelector(selectHasUsedSleepAid);
    const isRingImminent = useSelector(selectIsRingImminent);

    const isKeptAwake =
        (keepAwake && isPluggedIn) ||
        (mustStayInForeground && hasUsedSleepAid) ||
        isRingImminent;

    return {
        isKeptAwake,
        hasLockWarning: mustStayInForeground && !isKeptAwake && isPluggedIn !== null
    };
};
