import Card from "@/components/Card";
import RadioRow from "@/components/RadioRow";
import Sheet from "@/components/Sheet";

export const UNIT_OPTIONS = {
    metric: { label: "°C, km/h", description: "Rain in millimetres" },
    imperial: { label: "°F, mph", description: "Rain in inches" }
};

const UnitsSheet = ({ selectedUnits, onSelect, onClose }) => {
    const selectUnits = (units) => {
        onSelect(units);
        onClose();
    };

    return (
        <Sheet title="Units" onClose={onClose}>
            <Card>
                {Object.entries(UNIT_OPTIONS).map(([units, rowProps]) => (
                    <RadioRow
                        key={units}
                        {...rowProps}
                        isSelected={units === selectedUnits}
                        onPress={() => selectUnits(units)}
                    />
                ))}
            </Card>
        </Sheet>
    );
};

export default UnitsSheet;
