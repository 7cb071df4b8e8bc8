import { useEffect, useState } from "react";
import { useSelector } from "react-redux";

import { selectIsAppActive } from "@/state/reducers/deviceReducer";
import { SECOND_MS, getNextBoundary } from "@/utils/time";

import { useServices } from "./useServices";

/** Returns the current instant, updated each second. Idle screens use `selectNow` instead. */
export const useSecondClock = () => {
    const { clock } = useServices();
    const isAppActive = useSelector(selectIsAppActive);
    const [now, setNow] = useState(clock.getNow);

    useEffect(() => {
        if (!isAppActive) return;

        let timeoutId;
        const updateNow = () => {
            const instant = clock.getNow();
            setNow(instant);
            timeoutId = setTimeout(
                updateNow,
                getNextBoundary(instant, SECOND_MS) - instant
            );
        };
        updateNow();
        return () => clearTimeout(timeoutId);
    }, [clock, isAppActive]);

    return now;
};
