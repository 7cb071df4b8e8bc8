import SoundPicker from "@/components/SoundPicker/SoundPicker";
import { getVolumeLimit } from "@/domain/alarm";

const AlarmSoundPicker = ({ draft: { alarm, changeFields }, onClose }) => (
    <SoundPicker
        purpose="wake"
        previewVolume={getVolumeLimit(alarm)}
        selectedSoundId={alarm.soundId}
        onSelect={(soundId) => changeFields({ soundId })}
        onClose={onClose}
    />
);

export default AlarmSoundPicker;
