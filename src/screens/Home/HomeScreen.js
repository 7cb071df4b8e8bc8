import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { isRinging } from "@/domain/ring/ringActions";
import { useBrightness } from "@/hooks/useBrightness";
import { useIdleTimeout } from "@/hooks/useIdleTimeout";
import { useKeepAwake } from "@/hooks/useKeepAwake";
import { selectIsAppActive } from "@/state/reducers/deviceReducer";
import { nightClockDimmed, selectNightClock } from "@/state/reducers/nightClockReducer";
import { selectActiveRings } from "@/state/selectors/ringSelectors";
import { colors, durations } from "@/theme/tokens";
import { SECOND_MS } from "@/utils/time";

import AwakeHome from "./AwakeHome";
import DimmedHome from "./DimmedHome";
import { useScreenLock } from "./useScreenLock";

const DIM_TIMEOUT_MS = 30 * SECOND_MS;
const DIMMED_BRIGHTNESS = 0.01;

const HomeScreen = () => {
    const dispatch = useDispatch();
    // Home stays mounted below other routes, so each effect on the device requires focus.
    const isFocused = useIsFocused();
    const isAppActive = useSelector(selectIsAppActive);
    const activeRings = useSelector(selectActiveRings);
    const { isDimmed } = useSelector(selectNightClock);
    const { isKeptAwake, hasLockWarning } = useScreenLock();
    const isVisible = isFocused && isAppActive && activeRings.length === 0;

    const { isIdle, resetIdle } = useIdleTimeout({
        timeoutMs: DIM_TIMEOUT_MS,
        isEnabled: isVisible && isKeptAwake && !isDimmed
    });
    const { isIdle: isFadeFinished } = useIdleTimeout({
        timeoutMs: durations.dimming,
        isEnabled: isDimmed
    });

    useEffect(() => {
        if (isIdle) dispatch(nightClockDimmed());
    }, [dispatch, isIdle]);

    // The request outlasts a ramp, so that Pause returns to the dimmed level without a flash.
    const needsLowBrightness = isFocused && isDimmed && !activeRings.some(isRinging);
    useBrightness("nightClock", needsLowBrightness ? DIMMED_BRIGHTNESS : null);
    useKeepAwake(isFocused && isKeptAwake);

    return (
        <View onTouchStart={resetIdle} style={styles.layer}>
            {!isFadeFinished && (
                <View aria-hidden={isDimmed} style={styles.layer}>
                    <AwakeHome hasLockWarning={hasLockWarning} />
                </View>
            )}
            {isDimmed && <DimmedHome isFocused={isFocused} />}
        </View>
    );
};

const styles = StyleSheet.create({ layer: { flex: 1, backgroundColor: colors.black } });

export default HomeScreen;
