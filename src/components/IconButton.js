import { StyleSheet } from "react-native";

import { radii, sizes } from "@/theme/tokens";

import Icon from "./Icon";
import Touchable from "./Touchable";
import { BUTTON_VARIANTS } from "./buttonVariants";

const ICON_SCALE = 0.45;

const IconButton = ({
    label,
    icon,
    variant = "secondary",
    size = sizes.touchTarget,
    isFilled,
    style,
    ...touchableProps
}) => {
    const { backgroundColor, color } = BUTTON_VARIANTS[variant];

    return (
        <Touchable
            aria-label={label}
            style={[styles.button, { width: size, height: size, backgroundColor }, style]}
            {...touchableProps}
        >
            <Icon
                glyph={icon}
                color={color}
                size={size * ICON_SCALE}
                isFilled={isFilled}
            />
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: { alignItems: "center", justifyContent: "center", borderRadius: radii.round }
});

export default IconButton;
