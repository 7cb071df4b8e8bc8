import { MAX_COUNTDOWN_COUNT } from "@/domain/countdowns/countdownDraft";

import {
    countdownDeleted,
    countdownSaved,
    selectCountdowns
} from "../reducers/countdownsReducer";
import { toastShown } from "../reducers/toastReducer";

/** Returns whether one more countdown fits, and tells the user when it does not. */
export const checkCountdownLimit = () => (dispatch, getState) => {
    if (selectCountdowns(getState()).length < MAX_COUNTDOWN_COUNT) return true;

    const message = `You can have up to ${MAX_COUNTDOWN_COUNT} countdowns. Delete one to add another.`;
    dispatch(toastShown({ message }));
    return false;
};

/** Adds or replaces `countdown`. Returns false when the limit refuses it. */
export const saveCountdown = (countdown) => (dispatch, getState) => {
    const isNew = !selectCountdowns(getState()).some(({ id }) => id === countdown.id);
    if (isNew && !dispatch(checkCountdownLimit())) return false;

    dispatch(countdownSaved(countdown));
    // This toast also replaces a pending Undo, which could otherwise exceed the limit.
    dispatch(toastShown({ message: "Countdown saved" }));
    return true;
};

export const deleteCountdown = (countdown) => (dispatch) => {
    dispatch(countdownDeleted(countdown.id));
    dispatch(
        toastShown({
            message: "Countdown deleted",
            undoAction: countdownSaved(countdown)
        })
    );
};
