import { useEffect, useState } from "react";

/** `isIdle` becomes true `timeoutMs` after enabling or after the latest `resetIdle()`. */
export const useIdleTimeout = ({ timeoutMs, isEnabled }) => {
    const [hasTimedOut, setHasTimedOut] = useState(false);
    const [resetCount, setResetCount] = useState(0);

    useEffect(() => {
        if (!isEnabled) return;

        const timeoutId = setTimeout(() => setHasTimedOut(true), timeoutMs);
        return () => {
            clearTimeout(timeoutId);
            setHasTimedOut(false);
        };
    }, [isEnabled, timeoutMs, resetCount]);

    return {
        isIdle: isEnabled && hasTimedOut,
        resetIdle: () => setResetCount((count) => count + 1)
    };
};
