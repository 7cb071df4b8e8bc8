import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import ChipGroup from "@/components/ChipGroup";
import OverlayScreen from "@/components/OverlayScreen";
import { getCardHeight } from "@/domain/countdowns/cardLayout";
import { DESIGNS, DESIGN_FAMILIES } from "@/domain/countdowns/designs";
import { GRID_GAP, useGridLayout } from "@/hooks/useGridLayout";
import { spacing } from "@/theme/tokens";

import DesignTile from "./DesignTile";

const MAX_TILE_WIDTH = 230;
const ALL_FAMILIES = "All";
const FAMILY_OPTIONS = [ALL_FAMILIES, ...DESIGN_FAMILIES].map((family) => ({
    value: family,
    label: family
}));

const DesignPicker = ({ draft, onChange, onClose }) => {
    const [family, setFamily] = useState(ALL_FAMILIES);
    const { columnCount, cellWidth } = useGridLayout(MAX_TILE_WIDTH);
    const designs = DESIGNS.filter(
        (design) => family === ALL_FAMILIES || design.family === family
    );
    const selectedIndex = DESIGNS.findIndex(({ id }) => id === draft.designId);
    const initialRowIndex =
        family === ALL_FAMILIES ? Math.floor(selectedIndex / columnCount) : 0;
    const rowHeight = getCardHeight(cellWidth) + GRID_GAP;

    const handleSelect = (designId) => {
        onChange({ designId });
        onClose();
    };

    return (
        <OverlayScreen title="Design" onClose={onClose}>
            <View style={styles.filter}>
                <ChipGroup
                    isScrollable
                    label="Theme"
                    options={FAMILY_OPTIONS}
                    selectedValue={family}
                    onSelect={setFamily}
                />
            </View>
            <FlatList
                // A remount resets the scroll position and lets numColumns change.
                key={`${family}/${columnCount}`}
                role="radiogroup"
                aria-label="Designs"
                data={designs}
                numColumns={columnCount}
                windowSize={5}
                initialScrollIndex={initialRowIndex}
                getItemLayout={(data, index) => ({
                    index,
                    length: rowHeight,
                    offset: rowHeight * index
                })}
                indicatorStyle="white"
                columnWrapperStyle={columnCount > 1 && styles.row}
                renderItem={({ item }) => (
                    <DesignTile
                        design={item}
                        width={cellWidth}
                        isSelected={item.id === draft.designId}
                        onSelect={handleSelect}
                    />
                )}
            />
        </OverlayScreen>
    );
};

const styles = StyleSheet.create({
    filter: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
    row: { gap: GRID_GAP, paddingHorizontal: spacing.screen, paddingBottom: GRID_GAP }
});

export default DesignPicker;
