import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { shallowEqual, useDispatch, useSelector } from "react-redux";

import { validateInput } from "@/domain/schemas/fields";
import { soundSchema, stationTestSchema } from "@/domain/schemas/soundSchema";
import { soundSaved } from "@/state/reducers/soundsReducer";
import { selectSound } from "@/state/selectors/soundSelectors";
import { spacing } from "@/theme/tokens";

import Button from "../Button";
import DiscardSheet from "../DiscardSheet";
import Sheet from "../Sheet";
import TextField from "../TextField";
import DeleteSoundButton from "./DeleteSoundButton";
import PreviewStatus from "./PreviewStatus";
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
    const isStation = sound.kind === "radio";

    const changeField = (fieldName, text) => {
        setDraft({ ...draft, [fieldName]: text });
        setErrors({ ...errors, [fieldName]: null });
    };

    const changeStreamUrl = (text) => {
        preview.stopPreview();
        changeField("streamUrl", text);
    };

    const validateDraft = (schema) => {
        const result = validateInput(schema, draft);
        setErrors(result.errors ?? {});
        return result.output;
    };

    const testStation = () => {
        const station = validateDraft(stationTestSchema);
        if (station) preview.startPreview(station);
    };

    const saveDraft = () => {
        const validSound = validateDraft(soundSchema);
        if (!validSound) return;

        dispatch(soundSaved(validSound));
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
            {isStation && (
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
                    <View style={styles.status}>
                        <PreviewStatus
                            preview={preview}
                            idleText="A direct stream, or an .m3u or .pls list"
                        />
                    </View>
                </>
            )}
            <View style={styles.actions}>
                {isStation && (
                    <Button
                        isSmall
                        variant="secondary"
                        label={preview.isRunning ? "Stop" : "Test"}
                        onPress={preview.isRunning ? preview.stopPreview : testStation}
                        style={styles.action}
                    />
                )}
                <Button isSmall label="Save" onPress={saveDraft} style={styles.action} />
            </View>
            {!isNew && <DeleteSoundButton sound={sound} onDeleted={onClose} />}
        </Sheet>
    );
};

const styles = StyleSheet.create({
    status: { marginLeft: spacing.xs },
    actions: { flexDirection: "row", gap: spacing.md },
    action: { flex: 1 }
});

export default SoundEditorSheet;
