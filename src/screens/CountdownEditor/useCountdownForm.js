import isEqual from "fast-deep-equal";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import {
    createDraft,
    toCountdown,
    toDraft,
    validateDraft
} from "@/domain/countdowns/countdownDraft";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useServices } from "@/hooks/useServices";
import { selectNow, selectTimeZone } from "@/state/reducers/clockReducer";
import { deleteCountdown, saveCountdown } from "@/state/thunks/countdownThunks";

/** Holds the draft of `savedCountdown`, or of a new countdown when that is undefined. */
export const useCountdownForm = (savedCountdown) => {
    const dispatch = useDispatch();
    const { ids } = useServices();
    const timeZone = useSelector(selectTimeZone);
    const clock = { now: useSelector(selectNow), timeZone };
    const [initialDraft] = useState(() =>
        savedCountdown
            ? toDraft(savedCountdown, timeZone)
            : createDraft(ids.createId(), clock)
    );
    const [draft, setDraft] = useState(initialDraft);
    const [isSubmitted, setIsSubmitted] = useState(false);
    const { discardSheet, leaveWithoutPrompt } = useDiscardGuard(
        !isEqual(draft, initialDraft)
    );
    const { output, errors = {} } = validateDraft({ draft, initialDraft, clock });

    return {
        draft,
        previewCountdown: toCountdown(
            { ...draft, title: draft.title.trim() || "Your event" },
            timeZone
        ),
        errors: isSubmitted ? errors : {},
        discardSheet,
        updateDraft: (fields) => setDraft((current) => ({ ...current, ...fields })),

        submitForm: ({ onInvalid }) => {
            setIsSubmitted(true);
            if (!output) onInvalid(errors);
            else if (dispatch(saveCountdown(output))) leaveWithoutPrompt();
        },

        deleteSavedCountdown: () => {
            dispatch(deleteCountdown(savedCountdown));
            leaveWithoutPrompt();
        }
    };
};
