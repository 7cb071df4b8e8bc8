import { createSerialQueue } from "@/utils/createSerialQueue";

import { selectBrightnessLevel } from "../reducers/brightnessReducer";
import { selectIsAppActive } from "../reducers/deviceReducer";
import { createChangePredicate } from "./createChangePredicate";

// iOS brightness is global, so it is restored whenever the app leaves the foreground.
const selectAppliedLevel = (state) =>
    selectIsAppActive(state) ? selectBrightnessLevel(state) : null;

export const registerBrightnessListener = (startListening, { brightness }) => {
    const queue = createSerialQueue();

    const applyLevel = async (level) => {
        try {
            await (level === null
                ? brightness.restoreLevel()
                : brightness.setLevel(level));
        } catch {
            // Android rejects while no activity exists. The level is applied again on resume.
        }
    };

    startListening({
        predicate: createChangePredicate(selectAppliedLevel),
        // The level is read when the task runs, so a handover between owners skips the restore.
        effect: (action, { getState }) =>
            queue.enqueueTask(() => applyLevel(selectAppliedLevel(getState())))
    });
};
