import { diagnoseSoundFailure } from "../audio/soundSources";
import { ringSoundFailed } from "../reducers/scheduleReducer";
import { selectRings } from "../selectors/ringSelectors";
import { selectSound } from "../selectors/soundSelectors";

/** Refines a RingEvent's fallbackReason while the fallback sound is already playing. */
export const registerFallbackReasonListener = (startListening, services) => {
    startListening({
        actionCreator: ringSoundFailed,
        effect: async (
            { payload: { ringEventId, fallbackReason } },
            { dispatch, getState }
        ) => {
            const ring = selectRings(getState()).find(
                ({ ringEvent }) => ringEvent.id === ringEventId
            );
            const sound = selectSound(getState(), ring?.alarm.soundId);
            if (!sound) return;

            const errorCode = await diagnoseSoundFailure(sound, fallbackReason, services);
            if (errorCode !== fallbackReason)
                dispatch(ringSoundFailed({ ringEventId, fallbackReason: errorCode }));
        }
    });
};
