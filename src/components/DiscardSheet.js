import Button from "./Button";
import Sheet from "./Sheet";

const DiscardSheet = ({ onDiscard, onClose }) => (
    <Sheet title="Discard your changes?" onClose={onClose}>
        <Button label="Keep editing" onPress={onClose} />
        <Button label="Discard" variant="danger" onPress={onDiscard} />
    </Sheet>
);

export default DiscardSheet;
