import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

import OverlayScreen from "../OverlayScreen";
import ScrollContent, { listContentStyle } from "../ScrollContent";
import TextField from "../TextField";
import CityResults from "./CityResults";

const MAX_QUERY_LENGTH = 80;

/**
 * For Screen's `overlay`. `onSelect` receives `{ name, region, country, lat, lon, timeZone }`
 * and does not close the search. An optional `notice` replaces the hint for an empty query.
 */
const CitySearch = ({ title, notice, onSelect, onClose }) => {
    const [query, setQuery] = useState("");

    return (
        <OverlayScreen title={title} onClose={onClose}>
            <View style={[listContentStyle, styles.field]}>
                <TextField
                    label="City"
                    placeholder="Search by city or country"
                    value={query}
                    onChangeText={setQuery}
                    maxLength={MAX_QUERY_LENGTH}
                    autoFocus
                    autoCapitalize="words"
                    autoCorrect={false}
                    clearButtonMode="while-editing"
                    returnKeyType="search"
                />
            </View>
            <ScrollContent>
                <CityResults query={query} notice={notice} onSelect={onSelect} />
            </ScrollContent>
        </OverlayScreen>
    );
};

const styles = StyleSheet.create({ field: { flexGrow: 0, paddingBottom: spacing.md } });

export default CitySearch;
