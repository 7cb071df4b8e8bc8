import CloudOff from "lucide-react-native/icons/cloud-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useDispatch, useSelector } from "react-redux";

import EmptyState from "@/components/EmptyState";
import ScrollContent from "@/components/ScrollContent";
import { selectWeatherRequest } from "@/state/reducers/weatherReducer";
import { refreshWeather } from "@/state/thunks/weatherThunks";

import { REQUEST_FAILURE_TEXTS } from "./messages";

const WeatherUnavailable = () => {
    const dispatch = useDispatch();
    const { failure } = useSelector(selectWeatherRequest);

    return (
        <ScrollContent>
            <EmptyState
                icon={CloudOff}
                title="Weather unavailable"
                message={
                    failure
                        ? REQUEST_FAILURE_TEXTS[failure].advice
                        : "The last forecast is out of date."
                }
                action={{
                    label: "Retry",
                    icon: RefreshCw,
                    onPress: () => dispatch(refreshWeather())
                }}
            />
        </ScrollContent>
    );
};

export default WeatherUnavailable;
