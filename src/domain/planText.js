import { formatDuration } from "@/utils/format";
import { formatDate } from "@/utils/formatDate";

import { getCoveredMin } from "./adjustPlans";

export const getPlanName = ({ kind, placeName = "Jet-lag" }) =>
    kind === "jetLag" ? `${placeName} plan` : "Clock-change plan";

/** Returns "3 h ahead" or "1 h forward". */
export const describePlanOffset = ({ kind, targetOffsetMin }) => {
    const duration = formatDuration(Math.abs(targetOffsetMin));
    const isAhead = targetOffsetMin > 0;

    if (kind === "jetLag") return `${duration} ${isAhead ? "ahead" : "behind"}`;
    return `${duration} ${isAhead ? "forward" : "back"}`;
};

export const describePlanSteps = (adjustPlan) => {
    const { startDate, stepMin, targetOffsetMin } = adjustPlan;
    const totalMin = Math.abs(targetOffsetMin);
    const coveredMin = getCoveredMin(adjustPlan);
    const step = formatDuration(Math.min(stepMin, totalMin));
    const direction = targetOffsetMin > 0 ? "earlier" : "later";
    const summary = `Wake ${step} ${direction} each day from ${formatDate(startDate)}.`;

    return coveredMin < totalMin
        ? `${summary} There is time for ${formatDuration(coveredMin)} of the ${formatDuration(totalMin)}.`
        : summary;
};
