import { clickButton, jumpTo, openApp } from "../e2e/support/appPage";
import { test } from "../e2e/support/streamServer";
import { createAlarmFixture } from "../support/fixtures";
import { createOwnFileFixture, createStationFixture } from "../support/soundFixtures";
import { captureScreen } from "./captureScreen";

const clickRadio = (page, name) => page.getByRole("radio", { name, exact: true }).click();

test("sound picker without saved sounds", async ({ page, streamServer }) => {
    await openApp(page, {
        route: "/nap",
        configureServices: ({ files }) => {
            files.pickAsset = async () => ({ name: "Concert.wav", size: 1e9 });
        }
    });
    await clickButton(page, /^Sound, /);
    await clickRadio(page, "Rain");
    await captureScreen(page, "picker-sounds");
    await clickRadio(page, "My files");
    await captureScreen(page, "picker-files-empty");
    await clickButton(page, "Add own file");
    await captureScreen(page, "picker-files-error");
    await clickRadio(page, "Radio");
    await captureScreen(page, "picker-radio-empty");
    await clickButton(page, "Add station");
    await page.getByLabel("Stream address").fill(`${streamServer.origin}/live`);
    streamServer.isStalled = true;
    await clickButton(page, "Test");
    await clickButton(page, "Save");
    await captureScreen(page, "picker-station-new");
});

test("sound picker with saved sounds, and the fallback notice", async ({
    page,
    streamServer
}) => {
    await openApp(page, {
        route: "/nap",
        collections: {
            alarms: [createAlarmFixture({ soundId: "station-1", label: "Work" })],
            sounds: [
                createOwnFileFixture(),
                createOwnFileFixture({
                    id: "file-2",
                    name: "Grandmother’s lullaby, recorded at the lake house in summer",
                    localUri: "file-2.mp3"
                }),
                createStationFixture({ streamUrl: `${streamServer.origin}/reset` }),
                createStationFixture({ id: "station-2", name: "Jazz at Night" })
            ]
        },
        configureServices: ({ files }) => files.storedUris.set("file-2.mp3", "blob:")
    });
    await clickButton(page, /^Sound, /);
    await clickRadio(page, "My files");
    await clickRadio(page, "Garden recording");
    await captureScreen(page, "picker-files");
    await clickRadio(page, "Radio");
    await clickRadio(page, "Dawn FM");
    await captureScreen(page, "picker-radio");
    await clickButton(page, "Edit Dawn FM");
    await captureScreen(page, "picker-station-edit");
    await jumpTo(page, "2027-01-12T07:00:10");
    await page.getByText("Playing Morning birds instead.").waitFor();
    await captureScreen(page, "ring-fallback");
});

test("sound picker opened at a sound in the last category", async ({ page }) => {
    await openApp(page, {
        route: "/nap",
        collections: { napSettings: { soundId: "sunrise-piano" } }
    });
    await clickButton(page, /^Sound, /);
    await captureScreen(page, "picker-sounds-scrolled");
});
