import Card from "./Card";
import RadioRow from "./RadioRow";
import Sheet from "./Sheet";

/** A Sheet that closes after one choice. `options` maps each value to its Row props. */
const OptionSheet = ({ title, options, selectedValue, onSelect, onClose }) => {
    const selectValue = (value) => {
        onSelect(value);
        onClose();
    };

    return (
        <Sheet title={title} onClose={onClose}>
            <Card>
                {Object.entries(options).map(([value, rowProps]) => (
                    <RadioRow
                        key={value}
                        {...rowProps}
                        isSelected={value === selectedValue}
                        onPress={() => selectValue(value)}
                    />
                ))}
            </Card>
        </Sheet>
    );
};

export default OptionSheet;
