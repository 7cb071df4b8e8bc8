import CloudOff from "lucide-react-native/icons/cloud-off";
import { useSelector } from "react-redux";

import Banner from "@/components/Banner";
import { describeUpdateTime } from "@/domain/weather/weatherText";
import { selectTimeFormat } from "@/state/reducers/settingsReducer";
import { selectWeatherRequest } from "@/state/reducers/weatherReducer";

import { REQUEST_FAILURE_TEXTS } from "./messages";

/** Gives the age of the cached `forecast` after a failed request. Renders nothing otherwise. */
const RefreshFailureBanner = ({ forecast, onRetry }) => {
    const timeFormat = useSelector(selectTimeFormat);
    const { failure } = useSelector(selectWeatherRequest);
    if (!failure) return null;

    return (
        <Banner
            tone="notice"
            icon={CloudOff}
            title={REQUEST_FAILURE_TEXTS[failure].title}
            message={describeUpdateTime(forecast, timeFormat)}
            action={{ label: "Retry", onPress: onRetry }}
        />
    );
};

export default RefreshFailureBanner;
