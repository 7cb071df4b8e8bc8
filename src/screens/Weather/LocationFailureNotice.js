import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPinOff from "lucide-react-native/icons/map-pin-off";

import Banner from "@/components/Banner";
import Button from "@/components/Button";
import { useServices } from "@/hooks/useServices";

const FAILURE_TITLES = {
    denied: "Location isn’t allowed",
    disabled: "Your phone’s location is off",
    unavailable: "Couldn’t find your location"
};

const LocationFailureNotice = ({ failure, onRetry }) => {
    const { location } = useServices();

    return (
        <>
            <Banner
                tone="notice"
                icon={MapPinOff}
                title={FAILURE_TITLES[failure]}
                message="Search for your city instead."
                action={
                    failure === "denied" && {
                        label: "Settings",
                        onPress: location.openSettings
                    }
                }
            />
            <Button
                isSmall
                variant="plain"
                icon={LocateFixed}
                label="Try my location again"
                onPress={onRetry}
            />
        </>
    );
};

export default LocationFailureNotice;
