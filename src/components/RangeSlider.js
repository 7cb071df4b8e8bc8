import Slider from "@react-native-community/slider";
import { StyleSheet } from "react-native";

import { colors, sizes } from "@/theme/tokens";

/** An integer slider that fills its row. `range` is `{ minimum, maximum }`. */
const RangeSlider = ({
    label,
    range,
    step = 1,
    value,
    color = colors.accent,
    onChange,
    ...sliderProps
}) => (
    <Slider
        // The native slider announces its own value, and ignores aria-label.
        accessibilityLabel={label}
        aria-valuemin={range.minimum}
        aria-valuemax={range.maximum}
        aria-valuenow={value}
        minimumValue={range.minimum}
        maximumValue={range.maximum}
        step={step}
        value={value}
        onValueChange={(nextValue) => onChange(Math.round(nextValue))}
        tapToSeek
        thumbTintColor={color}
        minimumTrackTintColor={color}
        maximumTrackTintColor="rgba(255, 255, 255, 0.22)"
        style={styles.slider}
        {...sliderProps}
    />
);

const styles = StyleSheet.create({ slider: { flex: 1, height: sizes.touchTarget } });

export default RangeSlider;
