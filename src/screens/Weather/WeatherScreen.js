import MapPin from "lucide-react-native/icons/map-pin";
import { useSelector } from "react-redux";

import IconButton from "@/components/IconButton";
import Screen from "@/components/Screen";
import ScreenHeader from "@/components/ScreenHeader";
import { useRefreshedForecast } from "@/hooks/useRefreshedForecast";
import { selectSettings } from "@/state/reducers/settingsReducer";
import { selectIsWeatherLoading } from "@/state/reducers/weatherReducer";
import { selectCoordinates } from "@/state/selectors/weatherSelectors";

import ForecastContent from "./ForecastContent";
import LoadingState from "./LoadingState";
import LocationPrimer from "./LocationPrimer";
import WeatherScenery from "./WeatherScenery";
import WeatherUnavailable from "./WeatherUnavailable";
import { useLocationPicker } from "./useLocationPicker";

const WeatherScreen = () => {
    const forecast = useRefreshedForecast();
    const hasLocation = useSelector(selectCoordinates) !== null;
    const isLoading = useSelector(selectIsWeatherLoading);
    const { placeName } = useSelector(selectSettings);
    const { overlay, isLocating, locateDevice, openSearch, openSheet } =
        useLocationPicker();

    const renderContent = () => {
        if (isLocating) return <LoadingState message="Finding your location…" />;
        if (!hasLocation)
            return <LocationPrimer onLocate={locateDevice} onSearch={openSearch} />;
        if (forecast) return <ForecastContent forecast={forecast} />;
        if (isLoading) return <LoadingState message="Getting today’s forecast…" />;
        return <WeatherUnavailable />;
    };

    return (
        <Screen
            background={
                <WeatherScenery condition={isLocating ? null : forecast?.condition} />
            }
            overlay={overlay}
        >
            <ScreenHeader
                title={hasLocation ? (placeName ?? "Your location") : "Weather"}
            >
                {hasLocation && (
                    <IconButton
                        label="Change location"
                        icon={MapPin}
                        disabled={isLocating}
                        onPress={openSheet}
                    />
                )}
            </ScreenHeader>
            {renderContent()}
        </Screen>
    );
};

export default WeatherScreen;
