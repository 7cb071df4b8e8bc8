import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { useKeepAwake } from "@/hooks/useKeepAwake";
import {
    selectIsRingActive,
    selectIsRingImminent
} from "@/state/selectors/ringSelectors";

import RingingScreen from "./RingingScreen";

/** Covers `children` with the ringing screen. They stay mounted, so unsaved input survives. */
const RingingOverlay = ({ children }) => {
    const isRingActive = useSelector(selectIsRingActive);
    const isRingImminent = useSelector(selectIsRingImminent);
    // On iOS the light and the ramp need the app in the foreground.
    useKeepAwake(isRingActive || isRingImminent);

    return (
        <View style={styles.fill}>
            {/* If aria-hidden unflattened this view, Android would rebuild the navigation stack. */}
            <View collapsable={false} aria-hidden={isRingActive} style={styles.fill}>
                {children}
            </View>
            {isRingActive && <RingingScreen />}
        </View>
    );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default RingingOverlay;
