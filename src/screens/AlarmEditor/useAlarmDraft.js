import isEqual from "fast-deep-equal";
import { useState } from "react";
import { useSelector } from "react-redux";

import { evaluateDraft, getPulsedLightChanges } from "@/domain/edits/alarmDraft";
import { findAlarm } from "@/domain/edits/alarmEdits";
import { findAdjustPlan } from "@/domain/planShift";
import { selectClock } from "@/state/selectors/alarmSelectors";
import { selectSchedule } from "@/state/selectors/ringSelectors";

/**
 * Returns evaluateDraft's result and the functions that edit it. Only the user's changes
 * are kept here; all else follows the store, which changes when the alarm rings.
 */
export const useAlarmDraft = (initialAlarm) => {
    const schedule = useSelector(selectSchedule);
    const clock = useSelector(selectClock);
    const [changes, setChanges] = useState({});

    const storedAlarm = findAlarm(schedule, initialAlarm.id) ?? initialAlarm;
    const storedPlan = findAdjustPlan(schedule.adjustPlans, storedAlarm);
    const { adjustPlan = storedPlan, ...alarmChanges } = changes;
    const alarm = { ...storedAlarm, ...alarmChanges };

    const changeFields = (fields) =>
        setChanges((previous) => ({ ...previous, ...fields }));
    const evaluateWithPlan = (plan) =>
        evaluateDraft(schedule, { alarm, adjustPlan: plan }, clock);

    return {
        ...evaluateWithPlan(adjustPlan),
        hasChanges: !isEqual([alarm, adjustPlan], [storedAlarm, storedPlan]),
        evaluateWithPlan,
        changeFields,
        changePlan: (plan) => changeFields({ adjustPlan: plan }),
        changePulsedLight: (pulsedLight) =>
            changeFields(getPulsedLightChanges({ alarm, initialAlarm, pulsedLight }))
    };
};
