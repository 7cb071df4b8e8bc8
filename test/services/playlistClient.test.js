import { fetch } from "expo/fetch";

import { playlistClient } from "@/services/playlistClient";

jest.mock("expo/fetch", () => ({ fetch: jest.fn() }));
jest.useFakeTimers();

const PLAYLIST_URL = "https://radio.example/listen.m3u";

const mockResponse = ({ readChunk, ...fields }) => {
    const read = async () => {
        const chunk = readChunk();
        return { done: !chunk, value: chunk && Uint8Array.from(chunk) };
    };
    fetch.mockResolvedValue({
        ok: true,
        url: PLAYLIST_URL,
        body: { getReader: () => ({ read }) },
        ...fields
    });
};

const fetchPlaylist = () => playlistClient.fetchPlaylist(PLAYLIST_URL, 5);

const isRequestAborted = () => fetch.mock.lastCall[1].signal.aborted;

test("a body of exactly maxBytes is decoded across chunk boundaries", async () => {
    const bytes = Buffer.from("café");
    const chunks = [bytes.subarray(0, 4), bytes.subarray(4)];
    mockResponse({ readChunk: () => chunks.shift() });

    expect((await fetchPlaylist()).text).toBe("café");
});

test("the result has the URL after redirects", async () => {
    mockResponse({ readChunk: () => null, url: "https://cdn.example/a.m3u" });

    expect((await fetchPlaylist()).url).toBe("https://cdn.example/a.m3u");
});

test("an endless body is aborted with PLAYLIST_TOO_LARGE", async () => {
    mockResponse({ readChunk: () => Buffer.from("abc") });

    await expect(fetchPlaylist()).rejects.toMatchObject({ code: "PLAYLIST_TOO_LARGE" });
    expect(isRequestAborted()).toBe(true);
});

test("status 404 rejects with STREAM_HTTP_ERROR", async () => {
    mockResponse({ ok: false, status: 404 });

    await expect(fetchPlaylist()).rejects.toMatchObject({ code: "STREAM_HTTP_ERROR" });
});

test("a connection error rejects with STREAM_OFFLINE", async () => {
    fetch.mockRejectedValue(new Error("fetch failed: Unable to resolve host"));

    await expect(fetchPlaylist()).rejects.toMatchObject({ code: "STREAM_OFFLINE" });
});

test("a connection reset within the body rejects with STREAM_OFFLINE", async () => {
    mockResponse({
        readChunk: () => {
            throw new Error("Connection reset");
        }
    });

    await expect(fetchPlaylist()).rejects.toMatchObject({ code: "STREAM_OFFLINE" });
});

test("no response within 10 s rejects with SOUND_START_TIMEOUT", async () => {
    fetch.mockImplementation(
        (url, { signal }) =>
            new Promise((resolve, reject) =>
                signal.addEventListener("abort", () => reject(new Error("Aborted")))
            )
    );

    const request = fetchPlaylist();
    jest.advanceTimersByTime(10_000);

    await expect(request).rejects.toMatchObject({ code: "SOUND_START_TIMEOUT" });
});

test("fetchContentType closes the connection after the headers", async () => {
    mockResponse({ headers: new Headers({ "Content-Type": "audio/mpeg" }) });

    expect(await playlistClient.fetchContentType(PLAYLIST_URL)).toBe("audio/mpeg");
    expect(isRequestAborted()).toBe(true);
});
