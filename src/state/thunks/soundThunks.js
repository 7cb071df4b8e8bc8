import { SOUND_UNPLAYABLE, createCodedError } from "@/domain/errors";
import { FALLBACK_SOUND_NAME } from "@/domain/sounds/fallbackText";
import { MAX_AUDIO_FILE_BYTES } from "@/domain/sounds/soundLimits";
import { getDefaultSoundName } from "@/domain/sounds/userSounds";

import { soundDeleted, soundSaved } from "../reducers/soundsReducer";
import { toastShown } from "../reducers/toastReducer";
import { selectSoundUsage } from "../selectors/soundSelectors";
import { playSoundPreview } from "./playSoundPreview";

/** Resolves to whether the player that rings alarms can play `sound`, by playing it muted. */
const checkIsPlayable = (sound) => (dispatch) =>
    new Promise((resolve) => {
        const onStatus = ({ status }) => {
            stopPreview();
            resolve(status === "playing");
        };
        const stopPreview = dispatch(
            playSoundPreview({ sound, purpose: "wake", volume: 0, onStatus })
        );
    });

/** Resolves to the new sound, or to null if the user cancels. A rejection stores nothing. */
export const importOwnSound =
    () =>
    async (dispatch, getState, { services: { files, ids } }) => {
        const id = ids.createId();
        const importedFile = await files.importSoundFile({
            fileId: id,
            maxBytes: MAX_AUDIO_FILE_BYTES
        });
        if (!importedFile) return null;

        const { fileName, localUri } = importedFile;
        const sound = {
            id,
            kind: "userFile",
            name: getDefaultSoundName(fileName),
            localUri
        };

        if (!(await dispatch(checkIsPlayable(sound)))) {
            files.deleteSoundFile(localUri);
            throw createCodedError(SOUND_UNPLAYABLE, `Cannot play fileName ${fileName}`);
        }
        dispatch(soundSaved(sound));
        return sound;
    };

/** Alarms keep their soundId, so that Undo restores their sound too. */
export const deleteUserSound = (sound) => (dispatch, getState) => {
    const usage = selectSoundUsage(getState(), sound.id);
    const message = usage
        ? `Deleted. ${usage} will play ${FALLBACK_SOUND_NAME}.`
        : `“${sound.name}” deleted`;

    // The toast comes first, because soundFilesListener keeps the file until it is gone.
    dispatch(toastShown({ message, undoAction: soundSaved(sound) }));
    dispatch(soundDeleted(sound));
};
