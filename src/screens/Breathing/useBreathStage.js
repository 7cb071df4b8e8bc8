import { useEffect, useState } from "react";
import { useSelector } from "react-redux";

import { getBreathStage } from "@/domain/breathing";
import { useServices } from "@/hooks/useServices";
import { selectIsAppActive } from "@/state/reducers/deviceReducer";

/** Returns the current stage name, using one timeout per stage while the app is active. */
export const useBreathStage = ({ settings, startedAt }) => {
    const { clock } = useServices();
    const isAppActive = useSelector(selectIsAppActive);
    const [stageName, setStageName] = useState("inhale");

    useEffect(() => {
        if (!isAppActive) return;

        let timeoutId;
        const updateStage = () => {
            const elapsedMs = clock.getNow() - startedAt;
            const { name, endMs } = getBreathStage(settings, elapsedMs);
            setStageName(name);
            if (endMs !== null) timeoutId = setTimeout(updateStage, endMs - elapsedMs);
        };
        updateStage();
        return () => clearTimeout(timeoutId);
    }, [clock, isAppActive, settings, startedAt]);

    return stageName;
};
