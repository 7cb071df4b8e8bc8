import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/theme/tokens";

import { useLayout } from "./useLayout";

export const GRID_GAP = spacing.md;

/** Divides the width between the screen margins into columns of at most `maxCellWidth`. */
export const useGridLayout = (maxCellWidth) => {
    const { left, right } = useSafeAreaInsets();
    const contentWidth = useLayout().width - left - right - 2 * spacing.screen;
    const columnCount = Math.ceil(contentWidth / maxCellWidth);
    const cellWidth = (contentWidth - GRID_GAP * (columnCount - 1)) / columnCount;

    return { columnCount, cellWidth };
};
