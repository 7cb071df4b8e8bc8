import ChevronRight from "lucide-react-native/icons/chevron-right";

import { colors } from "@/theme/tokens";

import Icon from "./Icon";
import Row from "./Row";
import Touchable from "./Touchable";

const LinkRow = ({ onPress, ...rowProps }) => (
    <Touchable
        aria-label={[rowProps.label, rowProps.value, rowProps.description]
            .filter(Boolean)
            .join(", ")}
        onPress={onPress}
    >
        <Row {...rowProps}>
            <Icon glyph={ChevronRight} size={18} color={colors.textSecondary} />
        </Row>
    </Touchable>
);

export default LinkRow;
