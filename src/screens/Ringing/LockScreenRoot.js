import { useEffect, useRef } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { useServices } from "@/hooks/useServices";
import { selectIsAppActive } from "@/state/reducers/deviceReducer";
import { selectStorage } from "@/state/reducers/storageReducer";
import { selectIsRingActive } from "@/state/selectors/ringSelectors";
import { colors } from "@/theme/tokens";

import RingingScreen from "./RingingScreen";

/** The content of Android's RingActivity: the ringing screen and nothing else. */
const LockScreenRoot = () => {
    const { backButton } = useServices();
    const isRingActive = useSelector(selectIsRingActive);
    const isAppActive = useSelector(selectIsAppActive);
    const isLoading = useSelector(selectStorage).status === "loading";
    // Both roots share the back handler, so a second call would close the main activity.
    const hasClosed = useRef(false);

    useEffect(() => {
        if (isRingActive) {
            hasClosed.current = false;
        } else if (isAppActive && !isLoading && !hasClosed.current) {
            hasClosed.current = true;
            backButton.closeActivity();
        }
    }, [backButton, isAppActive, isLoading, isRingActive]);

    return (
        <View style={styles.root}>
            {isRingActive ? (
                <RingingScreen />
            ) : (
                // Android ignores closeActivity while the activity pauses, which leaves it open.
                <Pressable
                    role="button"
                    aria-label="Close"
                    onPress={backButton.closeActivity}
                    style={styles.root}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.black } });

export default LockScreenRoot;
