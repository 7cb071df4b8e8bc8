import { clockTicked } from "../actions";
import { COLLECTIONS } from "../persistence/collections";
import {
    selectHasSyncFailed,
    selectIsAppActive,
    selectPermissions,
    selectRingConfirmedAt
} from "../reducers/deviceReducer";
import { selectSettings, selectTimeFormat } from "../reducers/settingsReducer";
import {
    selectDamagedCollections,
    selectIsLoaded,
    selectStorage
} from "../reducers/storageReducer";
import { selectSchedule } from "../selectors/ringSelectors";
import { saveState, syncNotifications } from "../thunks/commitChanges";
import { createChangePredicate } from "./createChangePredicate";

/** Matches a change of any input once storage is loaded, and each tick after a failure. */
const createCommitPredicate = ({ inputSelectors, selectHasFailed }) => {
    const hasInputChanged = createChangePredicate(selectIsLoaded, ...inputSelectors);

    return (action, state, previousState) => {
        const isRetry = clockTicked.match(action) && selectHasFailed(state);
        return (
            selectIsLoaded(state) &&
            (isRetry || hasInputChanged(action, state, previousState))
        );
    };
};

export const registerCommitListeners = (startListening) => {
    startListening({
        predicate: createCommitPredicate({
            inputSelectors: COLLECTIONS.map(({ selectData }) => selectData),
            selectHasFailed: (state) => selectStorage(state).hasWriteFailed
        }),
        effect: (action, { dispatch }) => dispatch(saveState())
    });

    startListening({
        predicate: createCommitPredicate({
            inputSelectors: [
                selectSchedule,
                selectDamagedCollections,
                selectTimeFormat,
                selectPermissions,
                selectRingConfirmedAt,
                selectIsAppActive,
                (state) => selectSettings(state).autostart
            ],
            selectHasFailed: selectHasSyncFailed
        }),
        effect: (action, { dispatch }) => dispatch(syncNotifications())
    });
};
