import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { DISK_FULL, FILE_TOO_LARGE, createCodedError } from "@/domain/errors";

const getSoundDirectory = () => new Directory(Paths.document, "sounds");

const getSoundFile = (localUri) => new File(getSoundDirectory(), localUri);

const deleteFile = (file) => {
    if (file.exists) file.delete();
};

const assertSizeLimit = (size, maxBytes, errorCode) => {
    if (size > maxBytes) {
        throw createCodedError(
            errorCode,
            `size must be at most ${maxBytes} bytes, received ${size}`
        );
    }
};

const copyAsset = async ({ asset, destination, maxBytes }) => {
    assertSizeLimit(asset.size, maxBytes, FILE_TOO_LARGE);
    assertSizeLimit(asset.size, Paths.availableDiskSpace, DISK_FULL);
    getSoundDirectory().create({ idempotent: true });
    await new File(asset.uri).copy(destination);
    // An Android document provider may report no size.
    assertSizeLimit(destination.size, maxBytes, FILE_TOO_LARGE);
};

/** Stores the user's audio files. A `localUri` is a file name in the sound directory. */
export const files = {
    /**
     * Opens the system picker and copies the choice. Resolves to `{ fileName, localUri }`,
     * or to null if cancelled. A rejection leaves no file behind.
     */
    importSoundFile: async ({ fileId, maxBytes }) => {
        // The picker's cache copy blocks the main thread, whatever the file's size.
        const { canceled, assets } = await getDocumentAsync({
            type: "audio/*",
            copyToCacheDirectory: false
        });
        if (canceled) return null;

        const [asset] = assets;
        // iOS selects the decoder by the extension.
        const [extension] = asset.name.match(/\.\w+$/) ?? [""];
        const localUri = `${fileId}${extension}`;
        const destination = getSoundFile(localUri);

        try {
            await copyAsset({ asset, destination, maxBytes });
            return { fileName: asset.name, localUri };
        } catch (error) {
            deleteFile(destination);
            throw error;
        } finally {
            // On iOS asset.uri is a temporary copy. On Android it is the user's original.
            if (Platform.OS === "ios") deleteFile(new File(asset.uri));
        }
    },

    /** Returns the absolute URI, or null if the file does not exist. */
    findSoundFileUri: (localUri) => {
        const file = getSoundFile(localUri);
        return file.exists ? file.uri : null;
    },

    listSoundFiles: () => {
        const directory = getSoundDirectory();
        return directory.exists ? directory.list().map(({ name }) => name) : [];
    },

    deleteSoundFile: (localUri) => deleteFile(getSoundFile(localUri))
};
