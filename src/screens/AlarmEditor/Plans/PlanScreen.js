import { StyleSheet, View } from "react-native";

import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import OverlayScreen from "@/components/OverlayScreen";
import SceneryBackground from "@/components/Scenery/SceneryBackground";
import ScrollContent, { listContentStyle } from "@/components/ScrollContent";
import { PLAN_ICONS } from "@/components/planIcons";
import { getPlanName } from "@/domain/planText";
import { useLayout } from "@/hooks/useLayout";
import { PALETTES } from "@/theme/palettes";
import { spacing } from "@/theme/tokens";

import Note from "../Note";
import PlanCard from "./PlanCard";

const TOO_LATE_TEXTS = {
    title: "Too late to adjust",
    message: "There is no morning left to move, so your alarm keeps its usual time."
};

/** Shows `proposedPlan` day by day below `children`, or `emptyTexts` if it is null. */
const PlanScreen = ({
    kind,
    draft,
    proposedPlan,
    emptyTexts,
    note,
    onClose,
    children,
    ...screenProps
}) => {
    const { isCompact, isLandscape } = useLayout();
    const { alarm, adjustPlan } = draft.evaluateWithPlan(proposedPlan);
    const isInUse = proposedPlan === draft.adjustPlan;

    const handlePress = () => {
        draft.changePlan(isInUse ? null : proposedPlan);
        onClose();
    };

    const actionButton = adjustPlan && (
        <Button
            isSmall={isCompact || isLandscape}
            label={isInUse ? "Remove plan" : "Use this plan"}
            variant={isInUse ? "danger" : "primary"}
            onPress={handlePress}
        />
    );
    const replacementNote = draft.adjustPlan && !isInUse && (
        <Note>Replaces: {getPlanName(draft.adjustPlan)}</Note>
    );

    return (
        <OverlayScreen
            headerAction={isLandscape && actionButton}
            background={
                !adjustPlan && (
                    <SceneryBackground
                        palette={PALETTES.night}
                        horizon={isCompact ? 0.84 : 0.74}
                    />
                )
            }
            onClose={onClose}
            {...screenProps}
        >
            <ScrollContent tabIndex={0}>
                {children}
                {adjustPlan ? (
                    <>
                        {isLandscape && replacementNote}
                        <PlanCard alarm={alarm} adjustPlan={adjustPlan} />
                        <Note>{note}</Note>
                    </>
                ) : (
                    <EmptyState
                        icon={PLAN_ICONS[kind]}
                        {...(proposedPlan ? TOO_LATE_TEXTS : emptyTexts)}
                    />
                )}
            </ScrollContent>
            {actionButton && !isLandscape && (
                <View style={[listContentStyle, styles.footer]}>
                    {replacementNote}
                    {actionButton}
                </View>
            )}
        </OverlayScreen>
    );
};

const styles = StyleSheet.create({
    footer: {
        flexGrow: 0,
        gap: spacing.sm,
        paddingTop: spacing.sm,
        paddingBottom: spacing.md
    }
});

export default PlanScreen;
