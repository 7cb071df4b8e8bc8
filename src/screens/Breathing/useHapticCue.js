import { useEffect } from "react";

import { useServices } from "@/hooks/useServices";

const SECOND_TAP_DELAY_MS = 160;

/** Plays one haptic tap at the start of an inhale and two at the start of an exhale. */
export const useHapticCue = ({ stageName, isEnabled }) => {
    const { vibration } = useServices();

    useEffect(() => {
        if (!isEnabled || stageName === "finished") return;

        vibration.playTap();
        if (stageName === "inhale") return;

        const timeoutId = setTimeout(vibration.playTap, SECOND_TAP_DELAY_MS);
        return () => clearTimeout(timeoutId);
    }, [isEnabled, stageName, vibration]);
};
