import { getDocumentAsync } from "expo-document-picker";

import { DISK_FULL, FILE_TOO_LARGE, createCodedError } from "@/domain/errors";

/** Keeps each picked file's URI in memory, so after a reload the files are missing. */
export const createFakeFiles = () => {
    const files = {
        // Maps a localUri to the URI that plays it.
        storedUris: new Map(),
        isDiskFull: false,

        /** Resolves to `{ name, size, uri }`, or to undefined if cancelled. */
        pickAsset: async () =>
            (await getDocumentAsync({ type: "audio/*", base64: false })).assets?.[0],

        importSoundFile: async ({ fileId, maxBytes }) => {
            const asset = await files.pickAsset();
            if (!asset) return null;

            const message = `Cannot store size ${asset.size}`;
            if (asset.size > maxBytes) throw createCodedError(FILE_TOO_LARGE, message);
            if (files.isDiskFull) throw createCodedError(DISK_FULL, message);

            files.storedUris.set(fileId, asset.uri);
            return { fileName: asset.name, localUri: fileId };
        },

        findSoundFileUri: (localUri) => files.storedUris.get(localUri) ?? null,
        listSoundFiles: () => [...files.storedUris.keys()],
        deleteSoundFile: (localUri) => files.storedUris.delete(localUri)
    };
    return files;
};
