import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { StyleSheet } from "react-native";

import AppText from "@/components/AppText";
import Icon from "@/components/Icon";
import Touchable from "@/components/Touchable";
import { sizes } from "@/theme/tokens";

/** A negative `offsetSeconds` skips back. */
const SkipButton = ({ offsetSeconds, disabled, onSkip }) => {
    const isBackward = offsetSeconds < 0;
    const distanceSeconds = Math.abs(offsetSeconds);

    return (
        <Touchable
            aria-label={`Skip ${isBackward ? "back" : "forward"} ${distanceSeconds} seconds`}
            disabled={disabled}
            onPress={() => onSkip(offsetSeconds)}
            style={styles.button}
        >
            <Icon glyph={isBackward ? RotateCcw : RotateCw} size={42} />
            <AppText variant="label" maxFontSizeMultiplier={1} style={styles.distance}>
                {distanceSeconds}
            </AppText>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        alignItems: "center",
        justifyContent: "center",
        width: sizes.touchTarget,
        height: sizes.touchTarget
    },
    distance: { position: "absolute", fontSize: 12 }
});

export default SkipButton;
