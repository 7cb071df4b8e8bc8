import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useLayout } from "@/hooks/useLayout";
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
    const { isLandscape } = useLayout();
    const [query, setQuery] = useState("");

    return (
        <OverlayScreen title={title} onClose={onClose}>
            <View style={[styles.fill, isLandscape && styles.columns]}>
                <View
                    style={[
                        listContentStyle,
                        styles.field,
                        isLandscape && styles.fieldColumn
                    ]}
                >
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
                <View style={styles.fill}>
                    <ScrollContent>
                        <CityResults query={query} notice={notice} onSelect={onSelect} />
                    </ScrollContent>
                </View>
            </View>
        </OverlayScreen>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    // In landscape the keyboard leaves no room for results below the field.
    columns: { flexDirection: "row" },
    field: { flexGrow: 0, paddingBottom: spacing.md },
    fieldColumn: { alignSelf: "flex-start", width: "42%", paddingRight: 0 }
});

export default CitySearch;
