import { BUILTIN_SOUNDS, NO_SOUND_ID } from "@/domain/sounds/builtinSounds";

import Card from "../Card";
import RadioRow from "../RadioRow";
import Sheet from "../Sheet";

const SOUND_OPTIONS = [...BUILTIN_SOUNDS, { id: NO_SOUND_ID, name: "None" }];

/** For Screen's `overlay`. */
const SoundPicker = ({ selectedSoundId, onSelect, onClose }) => (
    <Sheet title="Sound" onClose={onClose}>
        <Card>
            {SOUND_OPTIONS.map(({ id, name }) => (
                <RadioRow
                    key={id}
                    label={name}
                    isSelected={id === selectedSoundId}
                    onPress={() => onSelect(id)}
                />
            ))}
        </Card>
    </Sheet>
);

export default SoundPicker;
