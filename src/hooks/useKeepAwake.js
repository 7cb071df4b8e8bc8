import { useEffect, useId } from "react";
import { useSelector } from "react-redux";

import { selectIsAppActive } from "@/state/reducers/deviceReducer";

import { useServices } from "./useServices";

export const useKeepAwake = (isEnabled) => {
    const { keepAwake } = useServices();
    const tag = useId();
    // Android applies the lock to the current activity, so it must not span a change of activity.
    const isLockNeeded = useSelector(selectIsAppActive) && isEnabled;

    useEffect(() => {
        if (!isLockNeeded) return;

        keepAwake.acquireLock(tag);
        return () => {
            keepAwake.releaseLock(tag);
        };
    }, [isLockNeeded, keepAwake, tag]);
};
