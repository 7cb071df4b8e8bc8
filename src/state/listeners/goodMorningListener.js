import { goodMorningRequested } from "../reducers/goodMorningReducer";
import { ringAnswered } from "../reducers/scheduleReducer";
import { selectRingEvents } from "../selectors/ringSelectors";

/** Requests the good-morning screen when an alarm, but not a nap or test alarm, is dismissed. */
export const registerGoodMorningListener = (startListening) => {
    startListening({
        actionCreator: ringAnswered,
        effect: ({ payload: { ringEventIds } }, { dispatch, getState }) => {
            const isAlarmDismissed = selectRingEvents(getState()).some(
                ({ id, kind, state }) =>
                    ringEventIds.includes(id) && kind === "alarm" && state === "dismissed"
            );
            if (isAlarmDismissed) dispatch(goodMorningRequested());
        }
    });
};
