import { StyleSheet } from "react-native";

import { colors, spacing } from "@/theme/tokens";

import AppText from "./AppText";

/** Renders nothing without a `message`. */
const FieldError = ({ message }) =>
    message ? (
        <AppText
            role="alert"
            variant="caption"
            color={colors.errorText}
            style={styles.error}
        >
            {message}
        </AppText>
    ) : null;

const styles = StyleSheet.create({ error: { marginLeft: spacing.xs } });

export default FieldError;
