import { screen } from "expo-router/testing-library";

import { createAlarmFixture } from "../support/fixtures";
import { pressButton } from "../support/renderApp";
import { createOwnFileFixture } from "../support/soundFixtures";
import { renderSoundPicker, typeText } from "../support/soundPicker";

const ASSET = { name: "Café 🌅.mp3", size: 200 * 1024 * 1024, uri: "file:///picked.mp3" };

const addOwnFile = async ({ asset, isDiskFull = false, unplayableUris = [] }) => {
    const app = await renderSoundPicker({ tabLabel: "My files" });
    Object.assign(app.services.files, { pickAsset: async () => asset, isDiskFull });
    app.services.alarmAudio.unplayableUris = unplayableUris;
    await pressButton("Add own file");
    return app;
};

const renderStoredFile = () =>
    renderSoundPicker({
        tabLabel: "My files",
        collections: {
            alarms: [createAlarmFixture({ soundId: "file-1", label: "Work" })],
            sounds: [createOwnFileFixture()]
        },
        configureDevice: ({ services }) =>
            services.files.storedUris.set("file-1.mp3", "file:///file-1.mp3")
    });

const deleteStoredFile = async () => {
    const app = await renderStoredFile();
    await pressButton("Edit Garden recording");
    await pressButton("Delete file");
    return app;
};

test("an added file is selected and survives a restart", async () => {
    const { advanceTo, restartApp } = await addOwnFile({ asset: ASSET });
    await advanceTo("2027-01-11T14:00:01");

    await restartApp();
    await pressButton("Sound, Café 🌅");

    expect(screen.getByRole("radio", { name: "Café 🌅" })).toBeChecked();
});

test("a file is checked silently", async () => {
    const { services } = await addOwnFile({ asset: ASSET });

    expect(screen.getByRole("button", { name: "Adding…" })).toBeDisabled();
    expect(services.alarmAudio.getPlayers()).toMatchObject([{ volume: 0 }]);
});

test("an import that ends after the picker closed keeps the selection", async () => {
    const { advanceTo, services } = await addOwnFile({ asset: ASSET });

    await pressButton("Done");
    await advanceTo("2027-01-11T14:00:01");

    expect(services.storage.getCollection("sounds")).toHaveLength(1);
    expect(
        screen.getByRole("button", { name: "Sound, Morning birds" })
    ).toBeOnTheScreen();
});

test("cancelling the system picker changes nothing", async () => {
    await addOwnFile({ asset: undefined });

    expect(screen.getByText("No files yet")).toBeOnTheScreen();
    expect(screen.queryByText("File not added")).toBeNull();
});

test.each([
    [/up to 200 MB/, { asset: { ...ASSET, size: ASSET.size + 1 } }],
    [/Your phone is full/, { asset: ASSET, isDiskFull: true }],
    [/This phone can’t play it/, { asset: ASSET, unplayableUris: [ASSET.uri] }]
])("an import refused with %s leaves nothing behind", async (message, options) => {
    const { services } = await addOwnFile(options);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(services.files.listSoundFiles()).toEqual([]);
    expect(services.storage.getCollection("sounds")).toEqual([]);
});

test("a missing file is flagged", async () => {
    await renderSoundPicker({
        tabLabel: "My files",
        collections: { sounds: [createOwnFileFixture()] }
    });

    expect(screen.getByText("File missing. Add it again.")).toBeOnTheScreen();
});

test("a file can be renamed", async () => {
    const { services } = await renderStoredFile();

    await pressButton("Edit Garden recording");
    await typeText("Name", "  Сад ");
    await pressButton("Save");

    expect(services.storage.getCollection("sounds")).toEqual([
        createOwnFileFixture({ name: "Сад" })
    ]);
});

test("deleting names the alarms that use the sound", async () => {
    await deleteStoredFile();

    expect(
        screen.getByText("Deleted. 07:00 Work will play Morning birds.")
    ).toBeOnTheScreen();
});

test("a deleted file leaves app storage when Undo expires", async () => {
    const { advanceTo, services } = await deleteStoredFile();

    await advanceTo("2027-01-11T14:00:10");

    expect(services.files.listSoundFiles()).toEqual([]);
});

test("Undo restores the sound with its file", async () => {
    const { advanceTo, services } = await deleteStoredFile();

    await pressButton("Undo");
    await advanceTo("2027-01-11T14:00:10");

    expect(screen.getByRole("radio", { name: "Garden recording" })).toBeOnTheScreen();
    expect(services.files.listSoundFiles()).toEqual(["file-1.mp3"]);
});
