import { screen } from "expo-router/testing-library";

import { pressButton, runAction } from "../support/renderApp";
import { createStationFixture } from "../support/soundFixtures";
import { renderSoundPicker, typeText } from "../support/soundPicker";

const STREAM_URL = "https://radio.example/live";

const renderStations = (sounds) =>
    renderSoundPicker({ tabLabel: "Radio", collections: { sounds } });

const enterNewStation = async (streamUrl = STREAM_URL) => {
    const app = await renderStations([]);
    await pressButton("Add station");
    await typeText("Stream address", streamUrl);
    return app;
};

test("a new station is saved and selected", async () => {
    const { services } = await enterNewStation(" HTTPS://radio.example/live ");

    await typeText("Name", "Dawn FM");
    await pressButton("Save");

    expect(screen.getByRole("radio", { name: "Dawn FM" })).toBeChecked();
    expect(services.storage.getCollection("sounds")).toMatchObject([
        { streamUrl: STREAM_URL }
    ]);
});

test("each invalid field shows its message", async () => {
    await enterNewStation("rtsp://radio.example/live");

    await pressButton("Save");

    expect(screen.getByText("Enter a name.")).toBeOnTheScreen();
    expect(screen.getByText(/starts with http:\/\/ or https:\/\//)).toBeOnTheScreen();
});

test("Test shows Connecting and then Playing", async () => {
    const { advanceTo } = await enterNewStation();

    await pressButton("Test");
    expect(screen.getByText("Connecting…")).toBeOnTheScreen();

    await advanceTo("2027-01-11T14:00:01");
    expect(screen.getByText("Playing")).toBeOnTheScreen();
});

test.each([
    [{ status: 404 }, "The station isn’t available."],
    [
        { contentType: "text/html; charset=utf-8" },
        "The address is a web page, not a stream."
    ],
    [{ contentType: "audio/x-ms-wma" }, "The sound couldn’t be played."]
])("Test explains the response %j", async (response, expected) => {
    const { services } = await enterNewStation();
    services.alarmAudio.streamSource.isRefusing = true;
    services.playlistClient.responses.set(STREAM_URL, response);

    await pressButton("Test");

    expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("Test times out after 10 s without sound", async () => {
    const { advanceTo, services } = await enterNewStation();
    services.alarmAudio.streamSource.isStalled = true;

    await pressButton("Test");
    await advanceTo("2027-01-11T14:00:10");

    expect(screen.getByText("The sound didn’t start in time.")).toBeOnTheScreen();
    expect(services.alarmAudio.getPlayers()).toEqual([]);
});

test("changing the address stops the test", async () => {
    const { services } = await enterNewStation();
    await pressButton("Test");

    await typeText("Stream address", "https://other.example/");

    expect(services.alarmAudio.getPlayers()).toEqual([]);
});

test("a playlist that arrives after Stop plays nothing", async () => {
    const { services } = await enterNewStation("https://radio.example/a.m3u");
    let resolvePlaylist;
    services.playlistClient.fetchPlaylist = () =>
        new Promise((resolve) => {
            resolvePlaylist = resolve;
        });
    await pressButton("Test");
    await pressButton("Stop");

    await runAction(() =>
        resolvePlaylist({ text: STREAM_URL, url: "https://radio.example/a.m3u" })
    );

    expect(services.alarmAudio.getPlayers()).toEqual([]);
});

test("closing asks before typed text is lost", async () => {
    await enterNewStation();

    await pressButton("Close");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Stream address")).toHaveDisplayValue(STREAM_URL);
});

test("an edited station keeps its id", async () => {
    const { services } = await renderStations([createStationFixture()]);

    await pressButton("Edit Dawn FM");
    await typeText("Stream address", "https://other.example/live");
    await pressButton("Save");

    expect(services.storage.getCollection("sounds")).toMatchObject([
        { id: "station-1", streamUrl: "https://other.example/live" }
    ]);
});

test("deleting the last station shows the empty state", async () => {
    await renderStations([createStationFixture()]);

    await pressButton("Edit Dawn FM");
    await pressButton("Delete station");

    expect(screen.getByText("No stations yet")).toBeOnTheScreen();
});

test("station 101 is refused", async () => {
    await renderStations(
        Array.from({ length: 100 }, (_, index) =>
            createStationFixture({ id: `station-${index}` })
        )
    );

    await pressButton("Add station");

    expect(
        screen.getByText("You can keep 100 stations. Delete one first.")
    ).toBeOnTheScreen();
});
