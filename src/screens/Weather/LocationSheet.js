import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Search from "lucide-react-native/icons/search";

import Card from "@/components/Card";
import LinkRow from "@/components/LinkRow";
import Sheet from "@/components/Sheet";
import { colors } from "@/theme/tokens";

import { LOCATION_PRIVACY_MESSAGE } from "./messages";

const LocationSheet = ({ onLocate, onSearch, onClose }) => (
    <Sheet title="Change location" onClose={onClose}>
        <Card>
            <LinkRow
                icon={LocateFixed}
                iconColor={colors.accent}
                label="Use my location"
                description={LOCATION_PRIVACY_MESSAGE}
                onPress={onLocate}
            />
            <LinkRow
                icon={Search}
                iconColor={colors.accent}
                label="Search for a city"
                onPress={onSearch}
            />
        </Card>
    </Sheet>
);

export default LocationSheet;
