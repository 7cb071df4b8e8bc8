import { clickButton, expect, getPlayingAudio, openApp, test } from "./support/appPage";

const addOwnFile = async (page, file) => {
    await openApp(page, { route: "/nap" });
    await clickButton(page, /^Sound, /);
    await page.getByRole("radio", { name: "My files" }).click();

    const fileChooser = page.waitForEvent("filechooser");
    await clickButton(page, "Add own file");
    await (await fileChooser).setFiles(file);
};

test("an audio file is added and previewed until the picker closes", async ({ page }) => {
    await addOwnFile(page, "assets/audio/sounds/rain.m4a");

    await page.getByRole("radio", { name: "rain" }).click();
    await expect
        .poll(() => getPlayingAudio(page))
        .toMatchObject([{ src: expect.stringMatching(/^blob:/), volume: 0.8 }]);

    await clickButton(page, "Done");
    await expect.poll(() => getPlayingAudio(page)).toEqual([]);
});

test("a text file named .mp3 is refused", async ({ page }) => {
    await addOwnFile(page, {
        name: "notes.mp3",
        mimeType: "audio/mpeg",
        buffer: Buffer.from("This is not audio.")
    });

    await expect(page.getByRole("alert")).toContainText("This phone can’t play it.");
});
