import { useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";

import FadeInView from "@/components/FadeInView";
import HiddenSystemBars from "@/components/HiddenSystemBars";
import { nightClockWoken } from "@/state/reducers/nightClockReducer";
import { colors, durations } from "@/theme/tokens";

import DimmedClock from "./DimmedClock";

/** Covers Home with one button, so that the waking tap reaches no other control. */
const DimmedHome = ({ isFocused }) => {
    const dispatch = useDispatch();
    // A sleep aid dims Home from another route, and a fade would then reveal the bright screen.
    const [wasFocusedOnMount] = useState(isFocused);

    const wakeButton = (
        <Pressable
            testID="dimmed-clock"
            role="button"
            accessibilityHint="Brightens the clock"
            onPress={() => dispatch(nightClockWoken())}
            style={styles.wakeButton}
        >
            {isFocused && <HiddenSystemBars />}
            <DimmedClock />
        </Pressable>
    );

    return wasFocusedOnMount ? (
        <FadeInView duration={durations.dimming} style={StyleSheet.absoluteFill}>
            {wakeButton}
        </FadeInView>
    ) : (
        <View style={StyleSheet.absoluteFill}>{wakeButton}</View>
    );
};

const styles = StyleSheet.create({
    wakeButton: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: colors.black
    }
});

export default DimmedHome;
