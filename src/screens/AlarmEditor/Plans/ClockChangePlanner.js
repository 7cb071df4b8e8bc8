import { useState } from "react";
import { useSelector } from "react-redux";

import { createClockChangePlan } from "@/domain/adjustPlans";
import { useServices } from "@/hooks/useServices";
import { selectClock } from "@/state/selectors/alarmSelectors";

import PlanScreen from "./PlanScreen";

const NO_CHANGE_TEXTS = {
    title: "No clock change ahead",
    message: "The clocks stay the same all year where you are."
};

const ClockChangePlanner = ({ draft, onClose }) => {
    const { ids } = useServices();
    const clock = useSelector(selectClock);
    const [planId] = useState(ids.createId);
    const proposedPlan =
        draft.adjustPlan?.kind === "timeChange"
            ? draft.adjustPlan
            : createClockChangePlan({ id: planId, alarmId: draft.alarm.id }, clock);

    return (
        <PlanScreen
            title="Clock change"
            kind="timeChange"
            draft={draft}
            proposedPlan={proposedPlan}
            emptyTexts={NO_CHANGE_TEXTS}
            note="Once the clocks have changed, your alarm is back at its usual time."
            onClose={onClose}
        />
    );
};

export default ClockChangePlanner;
