import { storageLoaded } from "../actions";
import { appStateChanged } from "../reducers/deviceReducer";
import {
    selectUserSounds,
    soundDeleted,
    soundFilesChecked
} from "../reducers/soundsReducer";
import { selectDamagedCollections } from "../reducers/storageReducer";
import { selectToast } from "../reducers/toastReducer";
import { selectSound, selectSoundsOfKind } from "../selectors/soundSelectors";

const isLaunchOrResume = (action) =>
    storageLoaded.match(action) || (appStateChanged.match(action) && action.payload);

/** Keeps the stored sounds and the files in app storage consistent. */
export const registerSoundFilesListener = (startListening, { files }) => {
    const flagMissingFiles = (action, { dispatch, getState }) => {
        const storedLocalUris = files.listSoundFiles();
        const missingSoundIds = selectSoundsOfKind(getState(), "userFile")
            .filter(({ localUri }) => !storedLocalUris.includes(localUri))
            .map(({ id }) => id);
        dispatch(soundFilesChecked(missingSoundIds));
    };

    // A process that ends during an import, or before an Undo expires, leaves a file behind.
    const deleteUnreferencedFiles = (action, { getState }) => {
        if (selectDamagedCollections(getState()).includes("sounds")) return;

        const localUris = selectUserSounds(getState()).map(({ localUri }) => localUri);
        for (const localUri of files.listSoundFiles()) {
            if (!localUris.includes(localUri)) files.deleteSoundFile(localUri);
        }
    };

    const deleteFileAfterUndoExpiry = async (
        { payload: sound },
        { condition, getState }
    ) => {
        if (sound.kind !== "userFile") return;

        const undoToast = selectToast(getState());
        await condition((action, state) => selectToast(state) !== undoToast);
        if (!selectSound(getState(), sound.id)) files.deleteSoundFile(sound.localUri);
    };

    startListening({ predicate: isLaunchOrResume, effect: flagMissingFiles });
    startListening({ actionCreator: storageLoaded, effect: deleteUnreferencedFiles });
    startListening({ actionCreator: soundDeleted, effect: deleteFileAfterUndoExpiry });
};
