import { FlatList, StyleSheet } from "react-native";

import { GRID_GAP, useGridLayout } from "@/hooks/useGridLayout";
import { spacing } from "@/theme/tokens";

import CountdownItem from "./CountdownItem";

const MAX_CARD_WIDTH = 500;

const CountdownGrid = ({ countdowns, onShare }) => {
    const { columnCount, cellWidth } = useGridLayout(MAX_CARD_WIDTH);

    return (
        <FlatList
            // FlatList cannot change numColumns while it is mounted.
            key={columnCount}
            data={countdowns}
            numColumns={columnCount}
            initialNumToRender={4}
            windowSize={5}
            indicatorStyle="white"
            contentContainerStyle={styles.content}
            columnWrapperStyle={columnCount > 1 && styles.row}
            renderItem={({ item }) => (
                <CountdownItem countdown={item} width={cellWidth} onShare={onShare} />
            )}
        />
    );
};

const styles = StyleSheet.create({
    content: {
        gap: GRID_GAP,
        paddingHorizontal: spacing.screen,
        paddingBottom: spacing.screen
    },
    row: { gap: GRID_GAP }
});

export default CountdownGrid;
