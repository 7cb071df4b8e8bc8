import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "@/components/AppText";
import Card from "@/components/Card";
import { getPlanDays } from "@/domain/adjustPlans";
import { describePlanOffset, describePlanSteps } from "@/domain/planText";
import { selectTimeZone } from "@/state/reducers/clockReducer";
import { colors, spacing } from "@/theme/tokens";

import PlanDayRow from "./PlanDayRow";

const PlanCard = ({ alarm, adjustPlan }) => {
    const timeZone = useSelector(selectTimeZone);

    return (
        <Card>
            <View style={styles.summary}>
                <AppText role="heading" variant="headline">
                    {describePlanOffset(adjustPlan)}
                </AppText>
                <AppText variant="caption" color={colors.textSecondary}>
                    {describePlanSteps(adjustPlan)}
                </AppText>
            </View>
            {getPlanDays({ alarm, adjustPlan, timeZone }).map((day) => (
                <PlanDayRow key={day.date} day={day} adjustPlan={adjustPlan} />
            ))}
        </Card>
    );
};

const styles = StyleSheet.create({
    summary: { gap: spacing.xs, paddingVertical: spacing.lg }
});

export default PlanCard;
