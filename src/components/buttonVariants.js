import { colors } from "@/theme/tokens";

export const BUTTON_VARIANTS = {
    primary: { backgroundColor: colors.accent, color: colors.onAccent },
    secondary: { backgroundColor: colors.control, color: colors.text },
    danger: { backgroundColor: colors.control, color: colors.errorText },
    plain: { backgroundColor: "transparent", color: colors.text },
    onError: { backgroundColor: colors.white, color: colors.errorBanner }
};
