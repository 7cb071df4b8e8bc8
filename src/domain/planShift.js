import { toEpochDay } from "./calendar";

/** Returns the minutes that `adjustPlan` adds to the alarm time on `date`. */
export const getPlanShiftMin = (adjustPlan, date) => {
    if (!adjustPlan) return 0;

    const { kind, startDate, departureDate, stepMin, targetOffsetMin } = adjustPlan;
    if (date < startDate || date > departureDate) return 0;

    const stepCount = toEpochDay(date) - toEpochDay(startDate) + 1;
    const distanceMin = Math.min(stepCount * stepMin, Math.abs(targetOffsetMin));
    const shiftMin = targetOffsetMin > 0 ? -distanceMin : distanceMin;
    if (date < departureDate) return shiftMin;

    // On departureDate a jet-lag plan never rings later than usual, so no flight is missed.
    return kind === "jetLag" ? Math.min(shiftMin, 0) : 0;
};

export const findAdjustPlan = (adjustPlans, alarm) =>
    adjustPlans.find(({ id }) => id === alarm.adjustPlanId) ?? null;
