import Earth from "lucide-react-native/icons/earth";
import MapPin from "lucide-react-native/icons/map-pin";
import SearchX from "lucide-react-native/icons/search-x";

import { describeCityArea, searchCities } from "@/domain/cities/searchCities";

import Card from "../Card";
import EmptyState from "../EmptyState";
import LinkRow from "../LinkRow";

const CityResults = ({ query, notice, onSelect }) => {
    if (query.trim() === "") {
        return (
            notice ?? (
                <EmptyState
                    icon={Earth}
                    title="Find a city"
                    message="Type the first letters of its name. The search works offline."
                />
            )
        );
    }

    const cities = searchCities(query);
    if (cities.length === 0) {
        return (
            <EmptyState
                icon={SearchX}
                title="No city found"
                message="Check the spelling, or try the nearest larger city."
            />
        );
    }

    return (
        <Card>
            {cities.map((city) => (
                <LinkRow
                    key={`${city.name}/${city.region}/${city.country}`}
                    icon={MapPin}
                    label={city.name}
                    description={describeCityArea(city)}
                    onPress={() => onSelect(city)}
                />
            ))}
        </Card>
    );
};

export default CityResults;
