import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { files } from "@/services/files";

// expo-file-system runs on the in-memory native mock that it ships.
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const pickedFile = new File(Paths.cache, "picked");

const importFile = ({ maxBytes = 5, ...assetFields } = {}) => {
    const asset = { name: "Café ☀.MP3", size: 5, uri: pickedFile.uri, ...assetFields };
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
    return files.importSoundFile({ fileId: "id-1", maxBytes });
};

const setAvailableDiskSpace = (byteCount) =>
    jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(byteCount);

beforeEach(() => {
    const soundDirectory = new Directory(Paths.document, "sounds");
    if (soundDirectory.exists) soundDirectory.delete();
    pickedFile.create({ overwrite: true });
    pickedFile.write("audio");
    setAvailableDiskSpace(1000);
});

test("a picked file is stored under fileId with its extension", async () => {
    expect(await importFile()).toEqual({ fileName: "Café ☀.MP3", localUri: "id-1.MP3" });
    expect(files.listSoundFiles()).toEqual(["id-1.MP3"]);
    expect(await new File(files.findSoundFileUri("id-1.MP3")).text()).toBe("audio");
});

test("Android's original is kept and iOS's temporary copy is deleted", async () => {
    await importFile();

    expect(pickedFile.exists).toBe(Platform.OS === "android");
});

test("a cancelled picker resolves to null", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.importSoundFile({ fileId: "id-1", maxBytes: 5 })).toBeNull();
});

test.each([5, null])(
    "a file over maxBytes that reports size %s is not kept",
    async (size) => {
        await expect(importFile({ size, maxBytes: 4 })).rejects.toMatchObject({
            code: "FILE_TOO_LARGE"
        });
        expect(files.listSoundFiles()).toEqual([]);
    }
);

test("a file over the available disk space rejects with DISK_FULL", async () => {
    setAvailableDiskSpace(4);

    await expect(importFile()).rejects.toMatchObject({ code: "DISK_FULL" });
});

test("a failed copy leaves no partial file", async () => {
    jest.spyOn(File.prototype, "copy").mockImplementationOnce(async (destination) => {
        destination.create();
        throw new Error("write failed: ENOSPC");
    });

    await expect(importFile()).rejects.toThrow("ENOSPC");
    expect(files.listSoundFiles()).toEqual([]);
});

test("a deleted file has no URI", async () => {
    await importFile();

    files.deleteSoundFile("id-1.MP3");

    expect(files.findSoundFileUri("id-1.MP3")).toBeNull();
});

test("deleting a missing file does not throw", () => {
    expect(() => files.deleteSoundFile("id-2.mp3")).not.toThrow();
});
