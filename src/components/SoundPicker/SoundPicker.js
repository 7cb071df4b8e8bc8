import { useState } from "react";
import { useStore } from "react-redux";

import { selectSound } from "@/state/selectors/soundSelectors";
import { PALETTES } from "@/theme/palettes";

import Button from "../Button";
import ChipGroup from "../ChipGroup";
import OverlayScreen from "../OverlayScreen";
import SceneryBackground from "../Scenery/SceneryBackground";
import BuiltinSoundsTab from "./BuiltinSoundsTab";
import OwnFilesTab from "./OwnFilesTab";
import PickerLayout from "./PickerLayout";
import RadioTab from "./RadioTab";
import SelectionCard from "./SelectionCard";
import SoundEditorSheet from "./SoundEditorSheet";
import { useSoundPreview } from "./useSoundPreview";

const TAB_OPTIONS = [
    { value: "builtin", label: "Sounds" },
    { value: "userFile", label: "My files" },
    { value: "radio", label: "Radio" }
];

/**
 * For Screen's `overlay`. `purpose` is "wake" or "sleep". Each choice calls
 * `onSelect(soundId)` and plays at `previewVolume`; the picker stays open until `onClose`.
 */
const SoundPicker = ({ purpose, previewVolume, selectedSoundId, onSelect, onClose }) => {
    const store = useStore();
    const findSound = (soundId) => selectSound(store.getState(), soundId);
    const preview = useSoundPreview({ purpose, previewVolume });
    const [tabName, setTabName] = useState(findSound(selectedSoundId)?.kind ?? "builtin");
    const [editedSound, setEditedSound] = useState(null);

    const changeSelection = (soundId) => {
        preview.stopPreview();
        onSelect(soundId);
    };

    const previewSelection = (soundId) => {
        const sound = findSound(soundId);
        changeSelection(soundId);
        if (sound) preview.startPreview(sound);
    };

    const openEditor = (sound) => {
        preview.stopPreview();
        setEditedSound(sound);
    };

    const tabProps = { selectedSoundId, onSelect: previewSelection };
    const tabs = {
        builtin: <BuiltinSoundsTab purpose={purpose} {...tabProps} />,
        userFile: (
            <OwnFilesTab onAdded={changeSelection} onEdit={openEditor} {...tabProps} />
        ),
        radio: <RadioTab purpose={purpose} onEdit={openEditor} {...tabProps} />
    };

    return (
        <OverlayScreen
            title="Sound"
            background={
                tabName !== "builtin" && (
                    <SceneryBackground palette={PALETTES.night} horizon={0.72} />
                )
            }
            headerAction={
                <Button isSmall variant="secondary" label="Done" onPress={onClose} />
            }
            onClose={onClose}
            overlay={
                editedSound && (
                    <SoundEditorSheet
                        sound={editedSound}
                        previewOptions={{ purpose, previewVolume }}
                        onAdded={changeSelection}
                        onClose={() => setEditedSound(null)}
                    />
                )
            }
        >
            <PickerLayout
                tabs={
                    <ChipGroup
                        label="Source"
                        options={TAB_OPTIONS}
                        selectedValue={tabName}
                        onSelect={setTabName}
                    />
                }
                selection={<SelectionCard soundId={selectedSoundId} preview={preview} />}
            >
                {tabs[tabName]}
            </PickerLayout>
        </OverlayScreen>
    );
};

export default SoundPicker;
