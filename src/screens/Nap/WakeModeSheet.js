import Card from "@/components/Card";
import RadioRow from "@/components/RadioRow";
import Sheet from "@/components/Sheet";

import { WAKE_MODES } from "./wakeModes";

const WakeModeSheet = ({ selectedMode, onSelect, onClose }) => {
    const selectMode = (wakeMode) => {
        onSelect(wakeMode);
        onClose();
    };

    return (
        <Sheet title="Wake me with" onClose={onClose}>
            <Card>
                {Object.entries(WAKE_MODES).map(([wakeMode, rowProps]) => (
                    <RadioRow
                        key={wakeMode}
                        {...rowProps}
                        isSelected={wakeMode === selectedMode}
                        onPress={() => selectMode(wakeMode)}
                    />
                ))}
            </Card>
        </Sheet>
    );
};

export default WakeModeSheet;
