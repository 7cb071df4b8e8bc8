import { delayPlanStart } from "../adjustPlans";
import { hasSound, hasVibration } from "../alarm";
import { getNextOccurrences } from "../occurrences";
import { createNextRingEvent } from "../ring/pendingRingEvent";
import { getDismissedIds } from "../ring/ringEvent";
import { alarmSchema } from "../schemas/alarmSchema";
import { validateInput } from "../schemas/fields";
import { FALLBACK_SOUND_ID, NO_SOUND_ID } from "../sounds/builtinSounds";
import { resolveDraft } from "./alarmEdits";
import { hasRepeatField } from "./repeatEdits";

export const MAX_ALARM_COUNT = 200;

const PREVIEW_OCCURRENCE_COUNT = 3;

const getUnansweredOccurrences = ({ alarm, adjustPlan, ringEvents }, clock) => {
    const nextEvent = createNextRingEvent({
        alarm,
        adjustPlan,
        dismissedIds: getDismissedIds(ringEvents),
        ...clock
    });
    if (!nextEvent) return [];

    return getNextOccurrences({
        alarm,
        adjustPlan,
        now: nextEvent.scheduledAt - 1,
        timeZone: clock.timeZone,
        occurrenceCount: PREVIEW_OCCURRENCE_COUNT
    });
};

/** Returns resolveDraft's result and the next `occurrences`. A new plan gets its actual start. */
export const evaluateDraft = (schedule, draft, clock) => {
    const isPlanNew =
        draft.adjustPlan &&
        !schedule.adjustPlans.some(({ id }) => id === draft.adjustPlan.id);
    const adjustPlan = isPlanNew
        ? delayPlanStart({ ...draft, ringEvents: schedule.ringEvents }, clock)
        : draft.adjustPlan;
    const resolvedDraft = resolveDraft(schedule, { ...draft, adjustPlan }, clock);

    return {
        ...resolvedDraft,
        occurrences: getUnansweredOccurrences(resolvedDraft, clock)
    };
};

/** Takes evaluateDraft's result. Returns `{ output }` or `{ errors }`, as validateInput does. */
export const validateDraft = ({ alarm, occurrences }) => {
    const { output, errors = {} } = validateInput(alarmSchema, alarm);
    const isAudible = hasSound(alarm) && alarm.maxVolume > 0;

    if (occurrences.length === 0) {
        errors.repeat = hasRepeatField(alarm.repeat, "weekdays")
            ? "Choose at least one day."
            : "Choose an upcoming date.";
    }
    if (!isAudible && !hasVibration(alarm))
        errors.vibrate = "A silent alarm needs vibration to wake you.";

    return Object.keys(errors).length > 0 ? { errors } : { output };
};

/** Pulsed light starts with no sound. Switching it off again restores the sound of `initialAlarm`. */
export const getPulsedLightChanges = ({ alarm, initialAlarm, pulsedLight }) => {
    if (pulsedLight) return { pulsedLight, soundId: NO_SOUND_ID };

    const soundId = [alarm, initialAlarm].find(hasSound)?.soundId ?? FALLBACK_SOUND_ID;
    return { pulsedLight, soundId };
};
