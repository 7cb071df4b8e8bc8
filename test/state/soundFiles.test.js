import { selectIsSoundMissing } from "@/state/selectors/soundSelectors";

import { createDevice } from "../support/createDevice";
import { createOwnFileFixture } from "../support/soundFixtures";

const createDeviceWithFiles = (localUris, sounds = [createOwnFileFixture()]) => {
    const device = createDevice({ collections: { sounds } });
    for (const localUri of localUris)
        device.services.files.storedUris.set(localUri, `file:///${localUri}`);
    return device;
};

test("a missing file is flagged at launch", async () => {
    const device = createDeviceWithFiles([]);

    await device.launchProcess();

    expect(selectIsSoundMissing(device.store.getState(), "file-1")).toBe(true);
});

test("a file that disappears in the background is flagged on resume", async () => {
    const device = createDeviceWithFiles(["file-1.mp3"]);
    await device.launchProcess();
    expect(selectIsSoundMissing(device.store.getState(), "file-1")).toBe(false);

    device.services.files.storedUris.clear();
    await device.resumeAt("2027-01-11T22:00");

    expect(selectIsSoundMissing(device.store.getState(), "file-1")).toBe(true);
});

test("a file that no sound references is deleted at launch", async () => {
    const device = createDeviceWithFiles(["file-1.mp3", "file-2.mp3"]);

    await device.launchProcess();

    expect(device.services.files.listSoundFiles()).toEqual(["file-1.mp3"]);
});

test("no file is deleted while the sounds collection is damaged", async () => {
    const device = createDeviceWithFiles(
        ["file-1.mp3"],
        [createOwnFileFixture({ name: 7 })]
    );

    await device.launchProcess();

    expect(device.services.files.listSoundFiles()).toEqual(["file-1.mp3"]);
});

test("no file is deleted when storage cannot be read", async () => {
    const device = createDeviceWithFiles(["file-1.mp3"]);
    device.services.storage.isReadFailing = true;

    await device.launchProcess();

    expect(device.services.files.listSoundFiles()).toEqual(["file-1.mp3"]);
});
