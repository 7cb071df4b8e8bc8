import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

import AppText from "./AppText";
import IconButton from "./IconButton";
import Row from "./Row";

/** Steps an integer `value` by one within `range`, which is `{ minimum, maximum }`. */
const StepperRow = ({ value, range, onChange, ...rowProps }) => (
    <Row {...rowProps}>
        <View style={styles.stepper}>
            <IconButton
                label={`Decrease ${rowProps.label}`}
                icon={Minus}
                disabled={value <= range.minimum}
                onPress={() => onChange(value - 1)}
            />
            <AppText
                aria-live="polite"
                variant="title"
                align="center"
                style={styles.value}
            >
                {value}
            </AppText>
            <IconButton
                label={`Increase ${rowProps.label}`}
                icon={Plus}
                disabled={value >= range.maximum}
                onPress={() => onChange(value + 1)}
            />
        </View>
    </Row>
);

const styles = StyleSheet.create({
    stepper: { flexDirection: "row", alignItems: "center", paddingVertical: spacing.sm },
    value: { minWidth: 42, paddingHorizontal: spacing.sm }
});

export default StepperRow;
