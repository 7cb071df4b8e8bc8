import { useEffect, useId } from "react";

import { useServices } from "./useServices";

export const useKeepAwake = (isEnabled) => {
    const { keepAwake } = useServices();
    const tag = useId();

    useEffect(() => {
        if (!isEnabled) return;

        keepAwake.acquireLock(tag);
        return () => {
            keepAwake.releaseLock(tag);
        };
    }, [isEnabled, keepAwake, tag]);
};
