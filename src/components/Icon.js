import { View } from "react-native";

import { colors, sizes } from "@/theme/tokens";

/** A decorative icon; `glyph` is a Lucide component. */
const Icon = ({
    glyph: Glyph,
    size = sizes.icon,
    color = colors.text,
    isFilled = false
}) => (
    <View aria-hidden>
        <Glyph
            size={size}
            color={color}
            fill={isFilled ? color : "none"}
            strokeWidth={size > 40 ? 1.3 : 1.75}
        />
    </View>
);

export default Icon;
