import WheelPicker, { withVirtualized } from "@quidone/react-native-wheel-picker";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "@/hooks/useServices";
import { clamp } from "@/utils/math";

import WheelItem, { WHEEL_ITEM_HEIGHT } from "./WheelItem";

const VirtualizedWheelPicker = withVirtualized(WheelPicker);

// The labels repeat, so that the wheel turns past its last value in both directions.
const CYCLE_COUNT = 20;
const COLUMN_WIDTH = 92;
const INDEX_STEPS = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(INDEX_STEPS).map((name) => ({ name }));

const renderItemContainer = ({ key, item, index, listRef }) => (
    <WheelItem key={key} label={item.label} index={index} listRef={listRef} />
);

/** A cyclic wheel. `value` is an index into `labels`, and positions the wheel on mount. */
const WheelColumn = ({ name, labels, value, onChange }) => {
    const { vibration } = useServices();
    const middleIndex = (labels.length * CYCLE_COUNT) / 2;
    const [settledIndex, setSettledIndex] = useState(middleIndex + value);
    const items = useMemo(
        () =>
            Array.from({ length: labels.length * CYCLE_COUNT }, (_, index) => ({
                value: index,
                label: labels[index % labels.length]
            })),
        [labels]
    );

    const selectIndex = (index) => {
        setSettledIndex(index);
        onChange(index % labels.length);
    };

    // Each passing value is reported, so a form saved mid-scroll holds the visible one.
    const handleValueChanging = ({ index }) => {
        vibration.playTap();
        onChange(index % labels.length);
    };

    const handleAccessibilityAction = ({ nativeEvent: { actionName } }) =>
        selectIndex(clamp(settledIndex + INDEX_STEPS[actionName], 0, items.length - 1));

    return (
        <View
            accessible
            accessibilityRole="adjustable"
            aria-label={name}
            aria-valuemin={0}
            aria-valuemax={labels.length - 1}
            aria-valuenow={value}
            aria-valuetext={labels[value]}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={handleAccessibilityAction}
        >
            <View aria-hidden style={styles.viewport}>
                <VirtualizedWheelPicker
                    testID={`wheel-${name}`}
                    data={items}
                    value={settledIndex}
                    width={COLUMN_WIDTH}
                    itemHeight={WHEEL_ITEM_HEIGHT}
                    visibleItemCount={3}
                    renderItemContainer={renderItemContainer}
                    renderOverlay={null}
                    onValueChanging={handleValueChanging}
                    onValueChanged={({ index }) => selectIndex(index)}
                />
            </View>
        </View>
    );
};

const styles = StyleSheet.create({ viewport: { overflow: "hidden" } });

export default WheelColumn;
