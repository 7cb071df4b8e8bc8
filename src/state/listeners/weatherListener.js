import { selectIsAppActive } from "../reducers/deviceReducer";
import { selectNightClock } from "../reducers/nightClockReducer";
import { selectIsLoaded } from "../reducers/storageReducer";
import { selectIsRingActive } from "../selectors/ringSelectors";
import { refreshWeatherIfDue } from "../thunks/weatherThunks";

const selectCanShowWeather = (state) =>
    selectIsLoaded(state) &&
    selectIsAppActive(state) &&
    !selectNightClock(state).isDimmed &&
    !selectIsRingActive(state);

/** Refreshes a stale forecast on launch, on resume, when Home is undimmed and when a ring ends. */
export const registerWeatherListener = (startListening) => {
    startListening({
        predicate: (action, state, previousState) =>
            selectCanShowWeather(state) && !selectCanShowWeather(previousState),
        effect: (action, { dispatch }) => dispatch(refreshWeatherIfDue())
    });
};
