import { getNextTransitionAt } from "@/domain/ring/ringActions";
import { DAY_MS, MINUTE_MS, getNextBoundary } from "@/utils/time";

import { clockTicked } from "../actions";
import { selectNow } from "../reducers/clockReducer";
import { selectIsAppActive } from "../reducers/deviceReducer";
import { selectRings } from "../selectors/ringSelectors";
import { createChangePredicate } from "./createChangePredicate";

const hasDeadlineChanged = createChangePredicate(selectRings, selectIsAppActive);

/** Keeps the idle app's only timeout, for the next ring transition or visible minute. */
export const registerClockListener = (startListening, { clock }) => {
    let timeoutId;

    startListening({
        predicate: (action, state, previousState) =>
            clockTicked.match(action) || hasDeadlineChanged(action, state, previousState),
        effect: (action, { dispatch, getState }) => {
            const state = getState();
            const now = selectNow(state);
            const intervalMs = selectIsAppActive(state) ? MINUTE_MS : DAY_MS;
            const tickAt = Math.min(
                getNextBoundary(now, intervalMs),
                getNextTransitionAt(selectRings(state), now)
            );

            clearTimeout(timeoutId);
            timeoutId = setTimeout(
                () => dispatch(clockTicked()),
                tickAt - clock.getNow()
            );
        }
    });
};
