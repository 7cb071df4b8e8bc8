import { useState } from "react";
import { useDispatch } from "react-redux";

import CitySearch from "@/components/CitySearch/CitySearch";
import { setWeatherLocation, switchToDeviceLocation } from "@/state/thunks/weatherThunks";

import LocationFailureNotice from "./LocationFailureNotice";
import LocationSheet from "./LocationSheet";

/** Chooses the forecast location, and falls back to the city search. Pass `overlay` to Screen. */
export const useLocationPicker = () => {
    const dispatch = useDispatch();
    const [overlayName, setOverlayName] = useState(null);
    const [isLocating, setIsLocating] = useState(false);
    const [locationFailure, setLocationFailure] = useState(null);

    const openSheet = () => setOverlayName("sheet");
    const openSearch = () => setOverlayName("search");

    const closeOverlay = () => {
        setOverlayName(null);
        setLocationFailure(null);
    };

    const locateDevice = async () => {
        closeOverlay();
        setIsLocating(true);
        const { failure } = await dispatch(switchToDeviceLocation());
        setIsLocating(false);
        setLocationFailure(failure);
        if (failure) openSearch();
    };

    const handleCitySelect = (city) => {
        closeOverlay();
        dispatch(setWeatherLocation(city));
    };

    const overlays = {
        sheet: (
            <LocationSheet
                onLocate={locateDevice}
                onSearch={openSearch}
                onClose={closeOverlay}
            />
        ),
        search: (
            <CitySearch
                title="Choose a city"
                notice={
                    locationFailure && (
                        <LocationFailureNotice
                            failure={locationFailure}
                            onRetry={locateDevice}
                        />
                    )
                }
                onSelect={handleCitySelect}
                onClose={closeOverlay}
            />
        )
    };

    return {
        overlay: overlays[overlayName],
        isLocating,
        locateDevice,
        openSearch,
        openSheet
    };
};
