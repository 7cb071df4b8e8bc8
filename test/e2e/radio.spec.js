import { createAlarmFixture } from "../support/fixtures";
import { createStationFixture } from "../support/soundFixtures";
import { clickButton, expect, getPlayingAudio, jumpTo, openApp } from "./support/appPage";
import { test } from "./support/streamServer";

const getAudibleSources = async (page) =>
    (await getPlayingAudio(page))
        .filter(({ currentTime }) => currentTime > 1.5)
        .map(({ src }) => src);

const ringRadioAlarm = async (page, streamUrl) => {
    await openApp(page, {
        time: "2027-01-12T06:30",
        collections: {
            alarms: [createAlarmFixture({ soundId: "station-1", rampMin: 0 })],
            sounds: [createStationFixture({ streamUrl })]
        }
    });
    await jumpTo(page, "2027-01-12T07:00");
};

const expectFallback = async (page, reasonText) => {
    await expect(page.getByRole("alert")).toContainText(reasonText, { timeout: 40_000 });
    await expect
        .poll(() => getAudibleSources(page))
        .toEqual([expect.stringContaining("morning-birds")]);
};

const testStation = async (page, streamUrl) => {
    await openApp(page, { route: "/nap" });
    await clickButton(page, /^Sound, /);
    await page.getByRole("radio", { name: "Radio" }).click();
    await clickButton(page, "Add station");
    await page.getByLabel("Stream address").fill(streamUrl);
    await clickButton(page, "Test");
};

test("an alarm plays a playlist's stream and falls back when it stalls", async ({
    page,
    streamServer
}) => {
    await ringRadioAlarm(page, `${streamServer.origin}/listen.pls`);
    await expect
        .poll(() => getAudibleSources(page))
        .toEqual([`${streamServer.origin}/live`]);

    streamServer.isStalled = true;

    await expectFallback(page, "The sound cut out.");
});

test("an alarm falls back when the stream never starts", async ({
    page,
    streamServer
}) => {
    streamServer.isStalled = true;

    await ringRadioAlarm(page, `${streamServer.origin}/live`);

    await expectFallback(page, "The sound didn’t start in time.");
});

test("an alarm falls back when the server is unreachable", async ({
    page,
    streamServer
}) => {
    await ringRadioAlarm(page, `${streamServer.origin}/reset`);

    await expectFallback(page, "No connection to the station.");
});

test("a station test plays the stream", async ({ page, streamServer }) => {
    await testStation(page, `${streamServer.origin}/live`);

    await expect(page.getByText("Playing", { exact: true })).toBeVisible();
    expect(await getPlayingAudio(page)).toMatchObject([
        { src: `${streamServer.origin}/live`, volume: 0.8 }
    ]);
});

test("a station test recognises a web page", async ({ page, streamServer }) => {
    await testStation(page, streamServer.origin);

    await expect(
        page.getByText("The address is a web page, not a stream.")
    ).toBeVisible();
});
