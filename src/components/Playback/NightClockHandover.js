import { usePathname, useRouter } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";
import { shallowEqual, useDispatch, useSelector } from "react-redux";

import { useIdleTimeout } from "@/hooks/useIdleTimeout";
import { useKeepAwake } from "@/hooks/useKeepAwake";
import { useMustStayInForeground } from "@/hooks/useMustStayInForeground";
import { selectIsAppActive } from "@/state/reducers/deviceReducer";
import { selectNightClock, sleepAidFinished } from "@/state/reducers/nightClockReducer";
import { selectPlayback } from "@/state/reducers/playbackReducer";
import { SECOND_MS } from "@/utils/time";

const IDLE_TIMEOUT_MS = 30 * SECOND_MS;

const selectHandoverFields = (state) => {
    const { status, route, endsOnNightClock, track, sunsetBrightness } =
        selectPlayback(state);
    const needsScreen = track !== null || sunsetBrightness !== null;
    return { status, route, endsOnNightClock, needsScreen };
};

/**
 * Wraps the routes. Moves from a playback's screen to the dimmed night clock when the
 * playback finishes with `endsOnNightClock`. While the app must stay in the foreground,
 * every playback keeps the screen on and ends there, and one that shows neither a sunset
 * nor captions moves there as soon as the user is idle.
 */
const NightClockHandover = ({ children }) => {
    const dispatch = useDispatch();
    const router = useRouter();
    const pathname = usePathname();
    const { status, route, endsOnNightClock, needsScreen } = useSelector(
        selectHandoverFields,
        shallowEqual
    );
    const { isDimmed } = useSelector(selectNightClock);
    const mustStayInForeground = useMustStayInForeground();
    // On any other route the user may have unsaved input.
    const canHandOver = useSelector(selectIsAppActive) && [route, "/"].includes(pathname);
    const isKeptAwake = canHandOver && mustStayInForeground && status === "playing";
    const { isIdle, resetIdle } = useIdleTimeout({
        timeoutMs: IDLE_TIMEOUT_MS,
        isEnabled: isKeptAwake && !needsScreen && !isDimmed
    });
    useKeepAwake(isKeptAwake);

    const showNightClockIfNeeded = useEffectEvent(() => {
        if (!canHandOver || !(endsOnNightClock || mustStayInForeground)) return;

        dispatch(sleepAidFinished());
        if (pathname !== "/") router.dismissTo("/");
    });

    const isHandoverDue = status === "finished" || isIdle;
    useEffect(() => {
        if (isHandoverDue) showNightClockIfNeeded();
    }, [isHandoverDue]);

    return (
        <View
            collapsable={false}
            style={styles.fill}
            onTouchStart={isKeptAwake ? resetIdle : undefined}
        >
            {children}
        </View>
    );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default NightClockHandover;
