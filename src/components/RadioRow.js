import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";

import { colors } from "@/theme/tokens";

import Icon from "./Icon";
import Row from "./Row";
import Touchable from "./Touchable";

const RadioRow = ({ isSelected, onPress, ...rowProps }) => {
    const color = isSelected ? colors.accent : colors.textSecondary;

    return (
        <Touchable
            role="radio"
            aria-label={rowProps.label}
            accessibilityHint={rowProps.description}
            aria-checked={isSelected}
            onPress={onPress}
        >
            <Row iconColor={color} {...rowProps}>
                <Icon glyph={isSelected ? CircleCheck : Circle} size={22} color={color} />
            </Row>
        </Touchable>
    );
};

export default RadioRow;
