import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { selectForecast } from "@/state/selectors/weatherSelectors";
import { refreshWeatherIfDue } from "@/state/thunks/weatherThunks";

/** Returns today's forecast or null, and refreshes a stale one on mount. */
export const useRefreshedForecast = () => {
    const dispatch = useDispatch();

    useEffect(() => {
        dispatch(refreshWeatherIfDue());
    }, [dispatch]);

    return useSelector(selectForecast);
};
