import { View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "@/components/AppText";
import TimeWheel from "@/components/TimeWheel";
import { describeTimeUntil } from "@/domain/ring/ringText";
import { selectNow } from "@/state/reducers/clockReducer";
import { selectTimeFormat } from "@/state/reducers/settingsReducer";
import { colors } from "@/theme/tokens";

const TimeSection = ({ draft: { alarm, occurrences, changeFields } }) => {
    const now = useSelector(selectNow);
    const timeFormat = useSelector(selectTimeFormat);
    const [nextOccurrence] = occurrences;

    return (
        <View>
            <TimeWheel
                timeMinutes={alarm.timeMinutes}
                onChange={(timeMinutes) => changeFields({ timeMinutes })}
            />
            <AppText
                align="center"
                color={nextOccurrence ? colors.accent : colors.textSecondary}
            >
                {nextOccurrence
                    ? `Wakes you ${describeTimeUntil(nextOccurrence.fireAt, now, timeFormat)}`
                    : "No upcoming day chosen"}
            </AppText>
        </View>
    );
};

export default TimeSection;
