import { StyleSheet, TextInput, View } from "react-native";

import { colors, radii, sizes, spacing, typography } from "@/theme/tokens";

import AppText from "./AppText";
import FieldError from "./FieldError";

const TextField = ({ label, error, ...inputProps }) => (
    <View style={styles.field}>
        <AppText
            aria-hidden
            variant="label"
            color={colors.textSecondary}
            style={styles.label}
        >
            {label}
        </AppText>
        <TextInput
            aria-label={label}
            keyboardAppearance="dark"
            returnKeyType="done"
            disableFullscreenUI
            maxFontSizeMultiplier={2}
            placeholderTextColor={colors.textSecondary}
            selectionColor={colors.accent}
            style={[styles.input, Boolean(error) && styles.invalid]}
            {...inputProps}
        />
        <FieldError message={error} />
    </View>
);

const styles = StyleSheet.create({
    field: { gap: spacing.sm },
    label: { marginLeft: spacing.xs },
    input: {
        minHeight: sizes.row,
        paddingHorizontal: spacing.lg,
        borderWidth: 1,
        borderColor: colors.divider,
        borderRadius: radii.field,
        backgroundColor: colors.surface,
        color: colors.text,
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize
    },
    invalid: { borderColor: colors.errorText }
});

export default TextField;
