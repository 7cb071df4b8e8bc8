import { Pressable, StyleSheet } from "react-native";

/** A Pressable with the app's pressed and disabled looks. Its default role is "button". */
const Touchable = ({ style, disabled, ...pressableProps }) => (
    <Pressable
        role="button"
        disabled={disabled}
        style={({ pressed }) => [
            style,
            pressed && styles.pressed,
            disabled && styles.disabled
        ]}
        {...pressableProps}
    />
);

const styles = StyleSheet.create({
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.35 }
});

export default Touchable;
