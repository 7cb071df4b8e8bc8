import { useState } from "react";
import { shallowEqual, useDispatch, useSelector } from "react-redux";

import { validateInput } from "@/domain/schemas/fields";
import { soundSchema } from "@/domain/schemas/soundSchema";
import { soundSaved } from "@/state/reducers/soundsReducer";
import { selectSound } from "@/state/selectors/soundSelectors";

import Button from "../Button";
import DiscardSheet from "../DiscardSheet";
import Sheet from "../Sheet";
import TextField from "../TextField";
import DeleteSoundButton from "./DeleteSoundButton";
import StationTest from "./StationTest";
import { useSoundPreview } from "./useSoundPreview";
import { USER_SOUND_KINDS } from "./userSoundKinds";

/** Edits an own file or a station. Saving a new `sound` also calls `onAdded(soundId)`. */
const SoundEditorSheet = ({ sound, previewOptions, onAdded, onClose }) => {
    const dispatch = useDispatch();
    const isNew = useSelector((state) => selectSound(state, sound.id) === null);
    const preview = useSoundPreview(previewOptions);
    const [draft, setDraft] = useState(sound);
    const [errors, setErrors] = useState({});
    const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
    const { addLabel, editTitle } = USER_SOUND_KINDS[sound.kind];

    const changeField = (fieldName, text) => {
        setDraft({ ...draft, [fieldName]: text });
        setErrors({ ...errors, [fieldName]: null });
    };

    const changeStreamUrl = (text) => {
        preview.stopPreview();
        changeField("streamUrl", text);
    };

    const saveDraft = () => {
        const result = validateInput(soundSchema, draft);
        if (result.errors) {
            setErrors(result.errors);
            return;
        }
        dispatch(soundSaved(result.output));
        if (isNew) onAdded(sound.id);
        onClose();
    };

    const requestClose = () => {
        preview.stopPreview();
        if (shallowEqual(draft, sound)) onClose();
        else setIsConfirmingDiscard(true);
    };

    if (isConfirmingDiscard)
        return (
            <DiscardSheet
                onDiscard={onClose}
                onClose={() => setIsConfirmingDiscard(false)}
            />
        );

    return (
        <Sheet title={isNew ? addLabel : editTitle} onClose={requestClose}>
            <TextField
                label="Name"
                value={draft.name}
                error={errors.name}
                onChangeText={(text) => changeField("name", text)}
            />
            {sound.kind === "radio" && (
                <>
                    <TextField
                        label="Stream address"
                        placeholder="https://"
                        inputMode="url"
                        autoCapitalize="none"
                        autoCorrect={false}
                        value={draft.streamUrl}
                        error={errors.streamUrl}
                        onChangeText={changeStreamUrl}
                    />
                    <StationTest
                        station={draft}
                        preview={preview}
                        onInvalid={setErrors}
                    />
                </>
            )}
            <Button label="Save" onPress={saveDraft} />
            {!isNew && <DeleteSoundButton sound={sound} onDeleted={onClose} />}
        </Sheet>
    );
};

export default SoundEditorSheet;
