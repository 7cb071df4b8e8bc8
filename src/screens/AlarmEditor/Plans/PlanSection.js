import Card from "@/components/Card";
import LinkRow from "@/components/LinkRow";
import SectionTitle from "@/components/SectionTitle";
import { PLAN_ICONS } from "@/components/planIcons";
import { getPlanName } from "@/domain/planText";
import { colors } from "@/theme/tokens";
import { formatDate } from "@/utils/formatDate";

const PLAN_OPTIONS = [
    { kind: "jetLag", label: "Jet lag", hint: "1 hour a day before a trip" },
    { kind: "timeChange", label: "Clock change", hint: "10 minutes a day beforehand" }
];

const PlanSection = ({ adjustPlan, onOpen }) => {
    const renderOption = ({ kind, label, hint }) => {
        const isActive = adjustPlan?.kind === kind;

        return (
            <LinkRow
                key={kind}
                icon={PLAN_ICONS[kind]}
                iconColor={isActive ? colors.accent : colors.textSecondary}
                label={label}
                description={
                    isActive
                        ? `${getPlanName(adjustPlan)} until ${formatDate(adjustPlan.departureDate)}`
                        : hint
                }
                onPress={() => onOpen(kind)}
            />
        );
    };

    return (
        <>
            <SectionTitle>Adjust gradually</SectionTitle>
            <Card>{PLAN_OPTIONS.map(renderOption)}</Card>
        </>
    );
};

export default PlanSection;
