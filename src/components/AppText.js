import { Text } from "react-native";

import { colors, typography } from "@/theme/tokens";

// Text that is already large grows less with the system font size.
const MAX_FONT_SCALES = { display: 1, numeral: 1.2, headline: 1.3, title: 1.4 };

const AppText = ({
    variant = "body",
    color = colors.text,
    align,
    style,
    ...textProps
}) => (
    <Text
        maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
        style={[typography[variant], { color, textAlign: align }, style]}
        {...textProps}
    />
);

export default AppText;
