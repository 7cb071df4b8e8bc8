import { getSoundSource } from "@/state/audio/soundSources";

import { createFakePlaylistClient } from "../support/fakePlaylistClient";
import { createStationFixture } from "../support/soundFixtures";

/** Resolves the station /a.m3u on a server that has `textsByPath`. */
const resolvePlaylist = (textsByPath) => {
    const playlistClient = createFakePlaylistClient({ network: { isOnline: true } });
    for (const [path, text] of Object.entries(textsByPath))
        playlistClient.responses.set(`https://radio.example${path}`, { text });

    const station = createStationFixture({ streamUrl: "https://radio.example/a.m3u" });
    return getSoundSource(station, { playlistClient });
};

test("a playlist that lists a playlist resolves to the inner stream", async () => {
    const source = await resolvePlaylist({
        "/a.m3u": "https://radio.example/b.pls",
        "/b.pls": "[playlist]\nFile1=https://radio.example/live"
    });

    expect(source).toEqual({ uri: "https://radio.example/live" });
});

test("an HLS playlist named .m3u goes to the player whole", async () => {
    const source = await resolvePlaylist({
        "/a.m3u": "#EXTM3U\n#EXT-X-TARGETDURATION:6\n#EXTINF:6,\nsegment1.aac"
    });

    expect(source).toEqual({ uri: "https://radio.example/a.m3u" });
});

test.each([
    ["is empty", { "/a.m3u": "" }, "PLAYLIST_INVALID"],
    ["forms a cycle", { "/a.m3u": "b.m3u", "/b.m3u": "a.m3u" }, "PLAYLIST_INVALID"],
    ["exceeds 64 KB", { "/a.m3u": "#".repeat(65_537) }, "PLAYLIST_TOO_LARGE"]
])("a playlist that %s is rejected", async (title, textsByPath, code) => {
    await expect(resolvePlaylist(textsByPath)).rejects.toMatchObject({ code });
});
