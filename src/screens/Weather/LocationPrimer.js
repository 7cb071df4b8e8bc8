import CloudSun from "lucide-react-native/icons/cloud-sun";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Search from "lucide-react-native/icons/search";

import AppText from "@/components/AppText";
import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import HeroLayout from "@/components/HeroLayout";

import { LOCATION_PRIVACY_MESSAGE } from "./messages";

const LocationPrimer = ({ onLocate, onSearch }) => (
    <HeroLayout
        hero={
            <EmptyState
                icon={CloudSun}
                title="Dress for the day"
                message="Wake up knowing what to wear."
            />
        }
    >
        <Button icon={LocateFixed} label="Use my location" onPress={onLocate} />
        <Button
            variant="secondary"
            icon={Search}
            label="Search for a city"
            onPress={onSearch}
        />
        <AppText variant="caption" align="center">
            {LOCATION_PRIVACY_MESSAGE}
        </AppText>
    </HeroLayout>
);

export default LocationPrimer;
