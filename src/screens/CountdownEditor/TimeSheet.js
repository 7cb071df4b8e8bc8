import Button from "@/components/Button";
import Sheet from "@/components/Sheet";
import TimeWheel from "@/components/TimeWheel";

const TimeSheet = ({ draft, onChange, onClose }) => (
    <Sheet title="Time" onClose={onClose}>
        <TimeWheel
            timeMinutes={draft.timeMinutes}
            onChange={(timeMinutes) => onChange({ timeMinutes })}
        />
        <Button isSmall label="Done" onPress={onClose} />
    </Sheet>
);

export default TimeSheet;
