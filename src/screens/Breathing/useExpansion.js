import { useEffect } from "react";
import {
    Easing,
    ReduceMotion,
    cancelAnimation,
    useDerivedValue,
    useSharedValue,
    withTiming
} from "react-native-reanimated";
import { useSelector } from "react-redux";

import { getExerciseDurationMs, getExpansion } from "@/domain/breathing";
import { useServices } from "@/hooks/useServices";
import { selectIsAppActive } from "@/state/reducers/deviceReducer";

/** Returns getExpansion as a shared value. The UI thread advances it; each resume resynchronises it. */
export const useExpansion = ({ settings, startedAt }) => {
    const { clock } = useServices();
    const isAppActive = useSelector(selectIsAppActive);
    const elapsedMs = useSharedValue(0);

    useEffect(() => {
        if (!isAppActive) return;

        const durationMs = getExerciseDurationMs(settings);
        const offsetMs = Math.min(clock.getNow() - startedAt, durationMs);
        elapsedMs.set(offsetMs);
        elapsedMs.set(
            withTiming(durationMs, {
                duration: durationMs - offsetMs,
                easing: Easing.linear,
                // This animation is a clock. BreathingCircle applies Reduce Motion.
                reduceMotion: ReduceMotion.Never
            })
        );
        return () => cancelAnimation(elapsedMs);
    }, [clock, elapsedMs, isAppActive, settings, startedAt]);

    return useDerivedValue(() => getExpansion(settings, elapsedMs.get()));
};
